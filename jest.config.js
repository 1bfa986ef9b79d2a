const alias = { '^@/(.*)$': '<rootDir>/$1' };

module.exports = {
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/{domain,lib,store,scripts,content}/**/*.test.ts'],
      moduleNameMapper: alias,
    },
  ],
};

import { expect, test as base } from '@playwright/test';

export { expect };

/** Every browser test also fails on an uncaught error, a console warning or a request to another origin. */
export const test = base.extend({
  complaints: [
    async ({ context, baseURL }, run) => {
      const complaints = [];
      context.on('weberror', (fault) => complaints.push(fault.error().message));
      context.on('console', (line) => line.type() === 'warning' && complaints.push(line.text()));
      context.on('request', (request) => {
        if (new URL(request.url()).origin !== new URL(baseURL).origin) complaints.push(request.url());
      });
      await run(complaints);
      expect(complaints).toEqual([]);
    },
    { auto: true },
  ],
});

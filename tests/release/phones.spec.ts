import { cpSync, readFileSync, rmSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { expo } from '../../tools/expo';

test('the Android and iOS bundles build, with the list and fonts inside', () => {
  expo(['export', '-p', 'android', '-p', 'ios', '--no-bytecode', '--output-dir', '.build/phones']);
  const { fileMetadata } = JSON.parse(readFileSync('.build/phones/metadata.json', 'utf8'));
  for (const { bundle, assets } of [fileMetadata.android, fileMetadata.ios]) {
    expect(readFileSync(`.build/phones/${bundle}`, 'utf8').includes('istaghfara')).toBe(true);
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(6);
  }
});

test('the Android manifest asks only to vibrate, and allows no backup', () => {
  const project = '.build/prebuild';
  rmSync(project, { recursive: true, force: true });
  // In a copy, since prebuild rewrites package.json.
  for (const name of ['package.json', 'app.config.ts', 'assets/images'])
    cpSync(name, `${project}/${name}`, { recursive: true });
  expo(['prebuild', '--no-install', '-p', 'android'], { cwd: project, env: { EXPO_NO_GIT_STATUS: '1' } });

  const manifest = readFileSync(`${project}/android/app/src/main/AndroidManifest.xml`, 'utf8');
  const permissions = [...manifest.matchAll(/<uses-permission[^>]*permission\.(\w+)[^>]*>/g)];
  const namesOf = (removed) =>
    permissions.filter(([tag]) => tag.includes('tools:node="remove"') === removed).map(([, name]) => name);
  expect(namesOf(false)).toEqual(['VIBRATE']);
  expect(namesOf(true)).toEqual(
    expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
  expect(manifest).toContain('android:allowBackup="false"');
});

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { hostFolder } from '../../tools/static-host';
import { answer, openApp, shown, startSession, tap } from '../browser/learner';

function gzippedSize(listedIn, pattern) {
  const files = [...readFileSync(listedIn, 'utf8').matchAll(pattern)].map(([, file]) => `dist/${file}`);
  expect(files).not.toEqual([]);
  return files.reduce((sum, file) => sum + gzipSync(readFileSync(file)).length, 0);
}

test('the first screen needs at most 330 kB of script, and the offline copy 1.3 MB', () => {
  const firstScreen = gzippedSize('dist/index.html', /<script src="(.+?)"/g);
  const offline = gzippedSize('dist/sw.js', /\{url:"(.+?)"/g) + gzipSync(readFileSync('dist/sw.js')).length;
  console.log(`Gzipped bytes: ${firstScreen} of first-screen script, ${offline} in all`);
  expect(firstScreen).toBeLessThanOrEqual(330_000);
  expect(offline).toBeLessThanOrEqual(1_300_000);
});

test('a build for a sub-path works there, reloaded and offline', async ({ page, context }) => {
  const build = ['tools/build-web.ts', '--base', '/class/verbs', '--out', '.build/host/class/verbs'];
  execFileSync(process.execPath, ['--import', 'tsx', ...build]);
  const home = `${await hostFolder({ root: '.build/host', cache: -1 })}class/verbs/`;
  const strays = [];
  context.on(
    'response',
    (response) =>
      (response.status() >= 400 || !response.url().startsWith(home)) && strays.push(response.url()),
  );

  await openApp(page, `${home}verb?id=kataba`);
  await expect(shown(page, 'verb-detail')).toContainText('يَكْتُبُ');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await tap(page, 'back');
  await context.setOffline(true);
  await page.reload();
  await startSession(page, { format: 'baab' });
  await expect(page).toHaveURL(`${home}session`);
  await page.reload();
  await answer(page, 'wrong');
  expect(strays).toEqual([]);
});

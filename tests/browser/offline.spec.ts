import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { hostFolder } from '../../tools/static-host';
import { answer, expectCounts, openApp, tap } from './learner';
import { test as base, expect } from './test';
import { tour } from './tour';

/** Each test has its own host, with a copy of dist/ that it may change. */
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  site: async ({}, run, testInfo) => {
    cpSync('dist', testInfo.outputPath('site'), { recursive: true });
    await run(testInfo.outputPath('site'));
  },
  baseURL: async ({ site }, run) => run(await hostFolder({ root: site, cache: -1 })),
});

async function visitOnce(page) {
  await openApp(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

test('a walk through every screen requests nothing from another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page);
  await tour(page, () => expect([...origins]).toEqual([new URL(baseURL).origin]));
});

test('after one visit, every screen and font works with no network and no host', async ({
  page,
  context,
  site,
}) => {
  await visitOnce(page);
  await page.close();
  rmSync(site, { recursive: true });
  await context.setOffline(true);

  const offline = await context.newPage();
  const failures = [];
  offline.on('requestfailed', (request) => failures.push(request.url()));
  offline.on('response', (response) => response.ok() || failures.push(response.url()));
  await openApp(offline, 'verb?id=kataba');
  await tap(offline, 'back');
  await tour(offline, () => expect(failures).toEqual([]));
  const fonts = await offline.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(fonts).toEqual(Array(6).fill('loaded'));
});

test('a new version waits for a later launch', async ({ page, site }) => {
  const edit = (name, from, to) =>
    writeFileSync(path.join(site, name), readFileSync(path.join(site, name), 'utf8').replace(from, to));
  await visitOnce(page);
  await tap(page, 'start');
  edit('index.html', '<body>', '<body id="new">');
  edit('sw.js', /(url:"index.html",revision:")/, '$1new');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await page.reload();
  await answer(page, 'wrong');
  await expect(page.locator('#new')).toHaveCount(0);

  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(500);
    await openApp(page);
    expect(await page.locator('#new').count()).toBe(1);
  }).toPass();
  await expectCounts(page, { mistakes: 1 });
});

test('the app is installable, and asks for persistent storage', async ({ page, context }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await visitOnce(page);
  const devtools = await context.newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Arabic Verb Practice', display: 'kStandalone' });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(['192x192', '512x512']);
  for (const { url } of manifest.icons) await expect(await page.request.get(url)).toBeOK();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

for (const file of ['verbs.json', 'gesture-parts-*']) {
  test(`a first visit that loses the network before ${file} says so`, async ({ page }) => {
    await page.route(`**/${file}`, (route) => route.abort());
    await page.goto('./');
    await expect(page.getByText('The app did not load completely')).toBeVisible();
  });
}

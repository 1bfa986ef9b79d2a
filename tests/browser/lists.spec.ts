import { expectRemaining, list, openApp, search, shown, swipeLeft, tap } from './learner';
import { expect, test } from './test';

test.beforeEach(({ page }) => openApp(page));

test('Browse goes by baab, meaning or form, and draws only what is near', async ({ page }) => {
  const rows = shown(page, 'verb-row');
  await tap(page, 'tab-browse');
  await expect(shown(page, 'baab-heading').first()).toContainText('বাবে নাসারা');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(shown(page, 'baab-heading').last()).toContainText('বাবে যারাবা', { timeout: 100 });
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(80);

  await tap(page, 'group-meaning');
  await expect(rows.first()).toContainText(list.verbs.find(({ meaningRank }) => meaningRank === 0).meaningBn);
  await expect(rows.first()).toBeInViewport();
  await tap(page, 'group-form', 'form-nahi');
  await expect(rows.first()).toContainText('لَا تَفْعَلْ');
});

test('Search explains a cap, Latin letters, no match and its limit', async ({ page }) => {
  const statuses = { করা: /^100 of \d{3}$/, kataba: /Arabic or Bengali letters/, '(*': 'No verb matches' };
  for (const [query, status] of Object.entries(statuses)) {
    await search(page, query);
    await expect(shown(page, 'search-status')).toHaveText(status);
  }
  await search(page, 'ك'.repeat(5000));
  await expect(shown(page, 'search-input')).toHaveValue('ك'.repeat(100));
  await expect(page.getByText('at most 100 characters')).toBeVisible();
});

test('Verb detail shows the lessons, and copies the vocalised forms', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, 'verb?id=kataba');
  await expect(shown(page, 'verb-detail')).toContainText('Lesson 2.1.1');
  await tap(page, 'copy');
  await expect(shown(page, 'toast')).toHaveText('Arabic forms copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('كَتَبَ، يَكْتُبُ، الْكِتَابَةُ، اُكْتُبْ، لَا تَكْتُبْ');
});

test('a favorite is unstarred by a swipe or its button', async ({ page }) => {
  await tap(page, 'tab-browse');
  for (const place of [0, 1, 2]) await shown(page, 'row-star').nth(place).click();
  await tap(page, 'tab-favorites');
  await swipeLeft(page, shown(page, 'verb-row').first());
  await expect(shown(page, 'verb-row')).toHaveCount(2);
  await shown(page, 'unstar').first().dblclick();
  await tap(page, 'practice-favorites');
  await expectRemaining(page, 1, 1);
});

test('the font size changes the Arabic in lists, details and cards', async ({ page }) => {
  const arabicIn = (testID) => shown(page, testID).locator('[lang=ar]').first();
  await tap(page, 'tab-browse', 'tab-settings', 'fontSize-l', 'tab-browse');
  await expect(arabicIn('verb-row')).toHaveCSS('font-size', '32px');
  await arabicIn('verb-row').click();
  await expect(arabicIn('verb-detail')).toHaveCSS('font-size', '40px');
  await tap(page, 'back', 'tab-home', 'start');
  await expect(arabicIn('prompt')).toHaveCSS('font-size', '56px');
});

test('each screen has a URL that survives a reload, and Back retraces the way', async ({ page }) => {
  const screens = {
    browse: 'Browse',
    search: 'Search',
    favorites: 'Favorites',
    settings: 'Settings',
    mistakes: 'Mistakes',
    setup: 'Practice setup',
    'book?id=esho': 'Lessons',
  };
  await search(page, 'استغفر');
  await tap(page, 'verb-row');
  await expect(page).toHaveURL('verb?id=istaghfara');
  await page.goBack();
  await expect(shown(page, 'search-input')).toHaveValue('استغفر');
  await page.goBack();
  await expect(shown(page, 'start')).toBeVisible();
  for (const [path, title] of Object.entries(screens)) {
    await openApp(page, path);
    await page.reload();
    await expect(page).toHaveTitle(`${title} · Arabic Verb Practice`);
  }
});

for (const path of ['verb?id=nope', 'verb?id=constructor', 'verb', 'book?id=nope', 'no/such/page']) {
  test(`${path} is not found, and leads Home`, async ({ page }) => {
    await openApp(page, path);
    await expect(page.getByText(/not found/)).toBeVisible();
    await tap(page, 'home');
    await expect(shown(page, 'start')).toBeVisible();
  });
}

for (const path of ['session', 'summary']) {
  test(`${path} with no session opens Home`, async ({ page }) => {
    await openApp(page, path);
    await expect(shown(page, 'start')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}

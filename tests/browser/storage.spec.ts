import { answer, expectCounts, openApp, shown, startSession, storedValues, tap } from './learner';
import { expect, test } from './test';

test.beforeEach(({ page }) => openApp(page));

test('a session resumes on the same card, with the same options, between two picks', async ({ page }) => {
  await startSession(page, { format: 'formMatch' });
  await shown(page, 'option').first().click();
  await expect(shown(page, 'instruction')).toContainText('(2 of 2)');
  const options = await shown(page, 'option-text').allInnerTexts();
  await openApp(page);
  await tap(page, 'resume');
  await expect(shown(page, 'instruction')).toContainText('(2 of 2)');
  await expect(shown(page, 'option-text')).toHaveText(options);
});

test('a star in one tab and a miss in another are both kept', async ({ page, context }) => {
  const other = await context.newPage();
  await openApp(other, 'verb?id=kataba');
  await tap(page, 'start');
  await tap(other, 'star');
  await answer(page, 'wrong');
  await tap(other, 'back');
  await expectCounts(other, { mistakes: 1, favorites: 1 });
  await openApp(page);
  await expectCounts(page, { mistakes: 1, favorites: 1 });
});

test('a full storage is reported, and the answer is saved once there is room', async ({ page }) => {
  await tap(page, 'start');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {}
    }
  });
  await answer(page, 'wrong');
  await expect(shown(page, 'toast')).toHaveText('Progress could not be saved');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await tap(page, 'star');
  await openApp(page);
  await expectCounts(page, { mistakes: 1, favorites: 1 });
});

test('a damaged value is kept aside, and the learner is told', async ({ page }) => {
  await tap(page, 'start');
  await answer(page, 'wrong');
  await page.evaluate(() => localStorage.setItem('arabic-verbs/session', '{"form'));
  await openApp(page);
  await expect(shown(page, 'storage-warning')).toContainText('set aside');
  await expectCounts(page, { mistakes: 1 });
  expect(Object.values(await storedValues(page))).toContain('{"form');
});

import {
  answerAndMoveOn,
  expectCounts,
  expectRemaining,
  keepForLater,
  list,
  openApp,
  shown,
  startLesson,
  tap,
} from './learner';
import { expect, test } from './test';

test.beforeEach(({ page }) => openApp(page));

test('lessons 2.1.5 to 2.1.7 of এসো আরবী শিখি give exactly their 33 verbs', async ({ page }) => {
  const expected = list.verbs.filter(({ lessons }) => lessons.some((id) => /^esho-2\.1\.[567]$/.test(id)));
  await tap(
    page,
    'open-setup',
    'scope-book-esho',
    'range-from',
    'range-esho-2.1.5',
    'range-to',
    'range-esho-2.1.7',
  );
  const inIfal = expected.filter(({ baabId }) => baabId === 'ifal').length;
  await expect(shown(page, 'baab-ifal')).toContainText(`${inIfal} verbs`);
  await tap(page, 'setup-close');
  await expect(shown(page, 'open-setup')).toContainText('Esho Arbi Shikhi 2.1.5 – 2.1.7');
  await expectCounts(page, { verbs: 33 });

  await tap(page, 'start');
  const asked = [];
  while (asked.length < 33) {
    asked.push(await answerAndMoveOn(page, 'correct'));
    if (asked.length === 20) await tap(page, 'continue');
  }
  await expect(shown(page, 'score-correct')).toHaveText('33');
  expect(new Set(asked)).toEqual(new Set(expected));
});

test('lessons with no verb in the enabled baabs say so', async ({ page }) => {
  await tap(page, 'open-setup', 'scope-book-esho', 'range-to', 'range-esho-2.1.1', 'baabs-none', 'baab-ifal');
  await expect(shown(page, 'setup-start')).toBeDisabled();
  await expect(shown(page, 'pool-status')).toContainText('no verbs in the enabled baabs');
});

test('one tap practises a lesson, and its row then shows how it went', async ({ page }) => {
  await startLesson(page, 'esho-2.1.1');
  await expectRemaining(page, 8, 8);
  for (const outcome of ['correct', 'wrong', 'correct']) await answerAndMoveOn(page, outcome);
  await keepForLater(page);
  await expect(shown(page, 'lesson-esho-2.1.1')).toContainText('8 verbs · 2 correct · 1 mistake');
});

import { AxeBuilder } from '@axe-core/playwright';
import { answer, openApp, shown, startSession, tap } from './learner';
import { expect, test } from './test';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious axe finding in ${colorScheme}`, async ({ page }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await openApp(page);
    await tour(page, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

/** Runs in the page. */
function layoutFaults() {
  const faults = [];
  for (const target of document.querySelectorAll('button, input, [role=tab], [aria-checked]')) {
    const { width, height } = target.getBoundingClientRect();
    if (target.checkVisibility() && Math.min(width, height) < 43.9) faults.push(`small: ${target.outerHTML}`);
  }
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const holder = node.parentElement;
    if (!holder.checkVisibility() || holder.closest('[aria-hidden=true]')) continue;
    const language = /\p{Script=Arabic}/u.test(node.data)
      ? 'ar'
      : /\p{Script=Bengali}/u.test(node.data) && 'bn';
    if (language && holder.closest('[lang]').lang !== language) faults.push(`no language: ${node.data}`);
    const range = document.createRange();
    range.selectNode(node);
    const { left, right } = range.getBoundingClientRect();
    const frame = (
      holder.closest('button, [role=tab], [aria-checked]') ?? document.body
    ).getBoundingClientRect();
    if (left < frame.left - 1 || right > frame.right + 1) faults.push(`clipped: ${node.data}`);
    const lines = new Set([...range.getClientRects()].map(({ top }) => top));
    if (!/[\s-]/.test(node.data) && lines.size > 1) faults.push(`broken word: ${node.data}`);
  }
  return faults;
}

for (const language of ['en', 'bn']) {
  test(`at 320 px and size L in ${language}, targets are 44 px and text is whole and marked`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page);
    await tap(page, 'tab-settings', 'fontSize-l', `language-${language}`, 'tab-home');
    await tour(page, async (screen) => expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]));
  });
}

test('the sheet stays in place when a baab is scrolled into view', async ({ page }) => {
  await openApp(page, 'setup');
  await shown(page, 'setup-close').hover();
  await shown(page, 'baab-ifillal').evaluate((toggle) => toggle.scrollIntoView());
  await expect(shown(page, 'setup-close')).toBeInViewport({ ratio: 1 });
});

test('on a short screen a wrong pick still shows all of its teaching', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 560 });
  await openApp(page);
  await startSession(page, { baabs: ['ifillal'] });
  await answer(page, 'wrong');
  await expect(shown(page, 'option')).toHaveCount(2);
  for (const testID of ['answer', 'wrong-pick', 'next'])
    await expect(shown(page, testID)).toBeInViewport({ ratio: 1 });
});

for (const format of ['choice', 'formMatch', 'baab']) {
  test(`${format} feedback is announced, and moves no option at 360 x 640`, async ({ page }) => {
    const boxes = async () =>
      Promise.all((await shown(page, 'option').all()).map((option) => option.boundingBox()));
    await openApp(page);
    await startSession(page, { format });
    await page.evaluate(() => document.fonts.ready);
    const before = await boxes();
    await answer(page, 'wrong');
    expect(await boxes()).toEqual(before);
    await expect(page.locator('[aria-live]').getByTestId('feedback-wrong')).toContainText('Wrong');
    await expect(shown(page, 'next')).toBeInViewport({ ratio: 1 });
  });
}

import { answer, search, shown, startSession, tap } from './learner';

/** Walks from Home through every screen, calling `look` with the name of each. */
export async function tour(page, look) {
  async function visit(name, ...testIDs) {
    await tap(page, ...testIDs);
    // Long enough for the sheet to slide in and the double-tap guard to lift.
    await page.waitForTimeout(500);
    await look(name);
  }

  await visit('fresh home');
  await visit('no favorites', 'tab-favorites');
  await visit('setup', 'tab-home', 'open-setup');
  await visit('lesson range', 'scope-book-esho', 'range-to');
  await tap(page, 'setup-close');
  for (const format of ['choice', 'formMatch', 'baab', 'meaning']) {
    await startSession(page, { format });
    await visit(format, 'star');
    await answer(page, 'wrong');
    await visit(`${format} feedback`);
    await visit('exit dialog', 'exit');
    await visit('summary', 'confirm');
    await tap(page, 'home');
  }
  await visit('home', 'start', 'exit', 'keep');
  await visit('book', 'book-esho');
  await visit('mistakes', 'back', 'count-mistakes');
  await visit('browse', 'back', 'tab-browse');
  await visit('browse by form', 'group-form', 'form-nahi');
  await visit('favorites', 'tab-favorites');
  await visit('settings', 'tab-settings');
  await search(page, 'ستغ');
  await visit('search');
  await shown(page, 'verb-row').first().click();
  await visit('verb');
}

import { verbsInScope, wholeBook } from '@/domain/lessons/scope';
import { selectedVerbs } from '@/domain/pool/pool';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { list } from '@/tests/support/catalog';
import { launchStores } from '@/tests/support/launch-stores';
import { MemoryStorage } from '@/tests/support/memory-storage';

const setClock = (now) => jest.useFakeTimers({ now: new Date(now), doNotFake: ['setImmediate'] });
afterEach(() => jest.useRealTimers());

const without = (...ids) => ({
  ...list,
  dataVersion: list.dataVersion + 1,
  verbs: list.verbs.filter(({ id }) => !ids.includes(id)),
});

async function inSession(format = 'choice') {
  const app = await launchStores();
  app.changeSettings({ format });
  app.startPractice(list.verbs.slice(0, 8), 'all');
  return app;
}

describe('an unfinished session', () => {
  it.each([
    ['before the answer', 'choice', () => {}],
    ['at the feedback', 'choice', (app) => app.answer('wrong')],
    ['with the answer shown', 'meaning', (app) => app.toggleAnswerShown()],
    ['between two picks', 'formMatch', (app) => app.pickOption(app.session().card.verbId)],
  ])('reopens as it was %s', async (_when, format, act) => {
    const app = await inSession(format);
    act(app);
    expect((await app.relaunch()).session()).toEqual(app.session());
  });

  it.each([
    ['2027-01-08T09:59:59Z', 'active'],
    ['2027-01-08T10:00:00Z', 'abandoned'],
  ])('started the day before at ten is, at %s, %s with its progress kept', async (later, state) => {
    setClock('2027-01-07T10:00:00Z');
    const app = await inSession();
    app.answer('wrong');
    jest.setSystemTime(new Date(later));
    const reopened = await app.relaunch();
    expect(reopened.session().state).toBe(state);
    expect(reopened.records()).toEqual(app.records());
  });
});

describe('a new verb list', () => {
  it('takes removed verbs out of progress, favorites and the queue', async () => {
    const app = await inSession();
    const [removed, kept] = ['wrong', 'wrong'].map((outcome) => {
      const verbId = app.answer(outcome);
      app.toggleFavorite(verbId);
      app.nextCard();
      return verbId;
    });
    const { queue, card } = app.session();
    const updated = await app.relaunch(without(removed, card.verbId));
    const session = updated.session();
    expect(updated.records()).toEqual({ progress: { [kept]: app.progressOf(kept) }, favorites: [kept] });
    expect(session.queue).toEqual(queue.filter((id) => id !== removed && id !== card.verbId));
    expect(session).toMatchObject({ results: 'w', card: { verbId: queue[3], outcome: null } });
    expect(JSON.stringify(updated.storage.dump())).not.toMatch(new RegExp(`\\b${removed}\\b`));
  });

  it('ends a session that has no verb left', async () => {
    const app = await inSession();
    expect((await app.relaunch(without(...app.session().queue))).session().state).toBe('abandoned');
  });

  it('opens the progress of a shorter list whole, with new baabs on and switched-off ones off', async () => {
    const verbs = verbsInScope(list, wholeBook('esho'));
    const baabs = list.baabs.filter(({ id }) => verbs.some(({ baabId }) => baabId === id));
    expect(baabs.length).toBeLessThan(list.baabs.length);
    const app = await launchStores(new MemoryStorage(), { ...list, verbs, baabs });
    app.toggleBaab('daraba');
    app.startPractice(verbs, 'all');
    for (let card = 0; card < 19; card++) {
      app.toggleFavorite(app.answer(card % 3 ? 'correct' : 'wrong'));
      app.nextCard();
    }

    const updated = await app.relaunch(without());
    expect(updated.records()).toEqual(app.records());
    expect(updated.session()).toEqual(app.session());
    expect(selectedVerbs(list, updated.useSettings.getState())).toEqual(
      list.verbs.filter(({ baabId }) => baabId !== 'daraba'),
    );
  });

  it('is not undone by an older list that lacks its verbs', async () => {
    const app = await inSession();
    const verbId = app.answer('wrong');
    const older = await app.relaunch({ ...without(verbId), dataVersion: list.dataVersion - 1 });
    expect((await older.relaunch(list)).records()).toEqual(app.records());
  });
});

it('after a reset has only the language and font size left', async () => {
  const app = await inSession('baab');
  const kept = { language: 'bn', fontSize: 'l' };
  app.changeSettings({ ...kept, mode: 'favorites', disabledBaabIds: ['nasara'], scope: wholeBook('esho') });
  app.toggleFavorite(app.answer('wrong'));
  app.resetProgress();
  const reopened = await app.relaunch();
  expect(reopened.records()).toEqual({ progress: {}, favorites: [] });
  expect(reopened.session()).toBeNull();
  expect(reopened.useSettings.getState()).toEqual({
    ...DEFAULT_SETTINGS,
    ...kept,
    dataVersion: list.dataVersion,
  });
});

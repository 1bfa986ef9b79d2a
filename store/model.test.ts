import { pickOne, seededRandom, shuffle } from '@/domain/random/random';
import { FORMATS } from '@/domain/settings/settings';
import { list } from '@/tests/support/catalog';
import { launchStores, writesDone } from '@/tests/support/launch-stores';
import { MemoryStorage } from '@/tests/support/memory-storage';

const SHORT_LIST = { ...list, verbs: list.verbs.slice(0, 12) };
const STEPS_A_SEED = 1000;

/** The rules, stated plainly. Each changes `model` and does the same to `app`, or returns false if it cannot now. */
const ACTIONS = {
  start(model, app, random) {
    if (model.session && random() < 0.8) return false;
    app.startPractice(shuffle(SHORT_LIST.verbs, random).slice(0, 1 + random() * 9), 'all');
    model.session = { queue: [...app.session().queue], index: 0, answered: false };
    Object.assign(model, { repeated: [], undo: null, missed: null });
  },

  answer(model, app, random) {
    const { session } = model;
    if (!session || session.answered) return false;
    const id = session.queue[session.index];
    const correct = random() < 0.65;
    model.undo = copyOf({ id, record: model.progress[id], session, repeated: model.repeated });
    const record = (model.progress[id] ??= { fails: 0, corrects: 0, streak: 0, inMistakes: false });
    record[correct ? 'corrects' : 'fails']++;
    record.streak = correct ? record.streak + 1 : 0;
    record.inMistakes = !correct || (record.inMistakes && record.streak < 3);
    model.missed = correct ? null : id;
    session.index++;
    session.answered = true;
    app.answer(correct ? 'correct' : 'wrong');
  },

  next(model, app) {
    const { session, missed, repeated } = model;
    if (!session?.answered) return false;
    if (missed && !repeated.includes(missed)) {
      session.queue.splice(session.index + 3, 0, missed);
      repeated.push(missed);
    }
    session.answered = false;
    if (session.index === session.queue.length) model.session = null;
    app.nextCard();
  },

  undo(model, app) {
    if (!model.session || !model.undo) return false;
    const { id, record, session, repeated } = model.undo;
    if (record) model.progress[id] = record;
    else delete model.progress[id];
    Object.assign(model, { session, repeated, undo: null });
    app.undoAnswer();
  },

  star(model, app, random) {
    const { id } = pickOne(SHORT_LIST.verbs, random);
    const { favorites } = model;
    model.favorites = favorites.includes(id)
      ? favorites.filter((other) => other !== id)
      : [...favorites, id].sort();
    app.toggleFavorite(id);
  },

  clear(model, app, random) {
    const { id } = pickOne(SHORT_LIST.verbs, random);
    if (!model.progress[id]?.inMistakes) return false;
    model.progress[id].inMistakes = false;
    if (model.undo?.id === id && model.undo.record) model.undo.record.inMistakes = false;
    app.clearMistakes([id]);
  },
};

const WEIGHTED = 'start answer answer answer answer next next next next undo star clear'.split(' ');

const copyOf = (value) => JSON.parse(JSON.stringify(value));

const describeModel = ({ progress, favorites, session }) =>
  JSON.stringify([SHORT_LIST.verbs.map(({ id }) => progress[id]), favorites, session]);

function describeApp(app) {
  const { progress, favorites } = app.records();
  const { state, queue, results, card } = app.session() ?? {};
  for (const [id, { failCount, correctCount, streak, inMistakes }] of Object.entries(progress)) {
    progress[id] = { fails: failCount, corrects: correctCount, streak, inMistakes };
  }
  const session =
    state === 'active' ? { queue, index: results.length, answered: card.outcome !== null } : null;
  return describeModel({ progress, favorites, session });
}

it.each(Array.from({ length: 15 }, (_, seed) => seed))(
  `loses and doubles nothing in ${STEPS_A_SEED} random steps (seed %i)`,
  async (seed) => {
    const random = seededRandom(seed);
    let app = await launchStores(new MemoryStorage(), SHORT_LIST);
    app.changeSettings({ format: FORMATS[seed % FORMATS.length] });
    await writesDone();
    let model = { progress: {}, favorites: [], session: null };
    // The last state known to be saved, and each since. A restart must open on one of them, whole.
    let mayBeStored = [copyOf(model)];

    for (let step = 0; step < STEPS_A_SEED; step++) {
      const fate = pickOne(
        [...Array(16).fill('saved'), 'restart', 'failedWrite', 'failedWrite', 'killed'],
        random,
      );
      const interrupted = fate === 'failedWrite' || fate === 'killed';
      app.storage.writesLeft = interrupted ? Math.floor(random() * 5) : Infinity;
      while (ACTIONS[pickOne(WEIGHTED, random)](model, app, random) === false);
      await writesDone();
      expect(describeApp(app)).toBe(describeModel(model));

      mayBeStored = [...(app.storage.writesLeft < 0 ? mayBeStored : []), copyOf(model)];
      if (fate !== 'restart' && fate !== 'killed') continue;
      app = await app.relaunch();
      expect(mayBeStored.map(describeModel)).toContain(describeApp(app));
      expect(app.notices().warnings).toEqual([]);
      const canUndo = Boolean(app.session()?.lastAnswer);
      model = mayBeStored.findLast(
        (state) =>
          describeModel(state) === describeApp(app) && canUndo === Boolean(state.session && state.undo),
      );
      mayBeStored = [copyOf(model)];
    }
  },
);

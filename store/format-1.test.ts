import { launchStores } from '@/tests/support/launch-stores';
import { MemoryStorage } from '@/tests/support/memory-storage';
import dump from './format-1.dump.json';

it('opens a dump of stored format 1 whole', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z'), doNotFake: ['setImmediate'] });
  const app = await launchStores(new MemoryStorage(dump));
  const known = { failCount: 0, correctCount: 1, streak: 1, lastResult: 'correct', inMistakes: false };
  const missed = { failCount: 1, correctCount: 0, streak: 0, lastResult: 'wrong', inMistakes: true };

  expect(app.notices()).toEqual({ toast: null, warnings: [] });
  expect(app.records()).toEqual({
    favorites: ['kataba'],
    progress: {
      rajaa: { ...known, lastSeenAt: '2027-01-07T02:45:10.525Z' },
      kharaja: { ...known, lastSeenAt: '2027-01-07T02:45:12.470Z' },
      faala: { ...known, lastSeenAt: '2027-01-07T02:45:14.398Z' },
      kataba: { ...known, failCount: 1, inMistakes: true, lastSeenAt: '2027-01-07T02:45:16.256Z' },
      jalasa: { ...missed, lastSeenAt: '2027-01-07T02:45:18.102Z' },
    },
  });
  expect(app.useSettings.getState()).toMatchObject({
    disabledBaabIds: ['samia'],
    scope: { kind: 'book', bookId: 'esho', from: null, to: 'esho-2.1.1' },
    mode: 'all',
    format: 'formMatch',
    hideAnswerDefault: false,
    haptics: false,
    fontSize: 's',
    language: 'bn',
  });
  expect(app.session()).toMatchObject({
    state: 'active',
    queue: ['kataba', 'rajaa', 'kharaja', 'faala', 'kataba', 'jalasa', 'qaraa', 'dhahaba'],
    results: 'wccccw',
    card: { verbId: 'jalasa', picks: ['rajaa', 'rajaa'], outcome: 'wrong' },
  });

  app.undoAnswer();
  expect(app.progressOf('jalasa').failCount).toBe(0);
});

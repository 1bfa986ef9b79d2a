import { catalog, verbOf } from '@/tests/support/catalog';
import { byPriority, weakestBaabs } from './mistakes';
import { afterAnswer, UNSEEN } from './progress';

const NOW = new Date('2027-01-07T10:00:00Z');
const after = (letters) =>
  [...letters].reduce(
    (progress, letter) => afterAnswer(progress, letter === 'c' ? 'correct' : 'wrong', NOW),
    UNSEEN,
  );

it.each([
  ['c', { failCount: 0, correctCount: 1, streak: 1, inMistakes: false, lastResult: 'correct' }],
  ['cccw', { failCount: 1, correctCount: 3, streak: 0, inMistakes: true, lastResult: 'wrong' }],
  ['wcc', { failCount: 1, correctCount: 2, streak: 2, inMistakes: true, lastResult: 'correct' }],
  ['wccwc', { failCount: 2, correctCount: 3, streak: 1, inMistakes: true, lastResult: 'correct' }],
  ['wccc', { failCount: 1, correctCount: 3, streak: 3, inMistakes: false, lastResult: 'correct' }],
])('counts the answers %s', (letters, progress) => {
  expect(after(letters)).toEqual({ ...progress, lastSeenAt: NOW.toISOString() });
});

it('orders mistakes by twice the fails less the streak, then the one seen longest ago', () => {
  const progress = {
    last: after('wc'),
    third: after('w'),
    second: { ...after('wwcc'), lastSeenAt: '2027-01-01T00:00:00.000Z' },
    first: after('wwc'),
  };
  const verbs = Object.keys(progress).map((id) => ({ id }));
  expect(byPriority(verbs, (id) => progress[id]).map(({ id }) => id)).toEqual([
    'first',
    'second',
    'third',
    'last',
  ]);
});

it('lists the baabs that hold mistakes, the weakest first', () => {
  const mistakes = ['نَصَرَ', 'عَلِمَ', 'سَمِعَ'].map((maadi) => verbOf(maadi));
  const weakest = weakestBaabs(catalog.baabs, mistakes).map(({ baab, count }) => `${baab.id} ${count}`);
  expect(weakest).toEqual(['samia 2', 'nasara 1']);
});

import { catalog, verbOf } from '@/tests/support/catalog';
import { UNSEEN } from '../review/progress';
import { lessonsInRange, verbsInScope, wholeBook, withRangeEnd } from './scope';
import { standingOf } from './standing';

const [esho, madinah] = catalog.books;
const range = (book, from, to) => ({
  ...wholeBook(book.id),
  from: from && `${book.id}-${from}`,
  to: `${book.id}-${to}`,
});

it('narrows to a book, a range of its lessons or the Quran', () => {
  expect(verbsInScope(catalog, wholeBook('esho'))).toHaveLength(332);
  expect(verbsInScope(catalog, range(esho, '2.1.5', '2.1.7'))).toHaveLength(33);
  expect(verbsInScope(catalog, { kind: 'quran' })).toContain(verbOf('قَالَ'));
  expect(verbsInScope(catalog, { kind: 'quran' })).not.toContain(verbOf('طَبَخَ'));
});

it('takes lessons in teaching order, not the order of their text', () => {
  expect(lessonsInRange(madinah, range(madinah, '9', '11'))).toEqual([
    'madinah3-9',
    'madinah3-10',
    'madinah3-11',
  ]);
  expect(lessonsInRange(esho, range(esho, null, '2.1.3'))).toEqual(['esho-2.1.1', 'esho-2.1.3']);
});

it('takes the other end along where the ends would cross', () => {
  expect(withRangeEnd(madinah, range(madinah, '2', '4'), 'from', 'madinah3-7')).toEqual(
    range(madinah, '7', '7'),
  );
});

it('counts a verb as correct by its last answer, even while it is a mistake', () => {
  const progress = {
    recovering: { lastResult: 'correct', inMistakes: true },
    missed: { lastResult: 'wrong', inMistakes: true },
    unseen: UNSEEN,
  };
  const verbs = Object.keys(progress).map((id) => ({ id }));
  expect(standingOf(verbs, (id) => progress[id])).toEqual({ total: 3, correct: 1, mistakes: 2 });
});

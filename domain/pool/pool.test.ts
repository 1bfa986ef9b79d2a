import { catalog, verbOf } from '@/tests/support/catalog';
import { WHOLE_LIST } from '../lessons/scope';
import { seededRandom } from '../random/random';
import { UNSEEN } from '../review/progress';
import { inSessionOrder, poolFor } from './pool';

const [nasara, alima] = [verbOf('نَصَرَ'), verbOf('عَلِمَ')];
const records = {
  progressOf: (id) => ({ ...UNSEEN, failCount: 1, inMistakes: id === nasara.id }),
  isFavorite: (id) => id === alima.id,
};
const allBut = (...enabled) => catalog.baabs.map(({ id }) => id).filter((id) => !enabled.includes(id));
const firstLesson = { kind: 'book', bookId: 'esho', from: null, to: 'esho-2.1.1' };
const pool = (mode, disabledBaabIds = [], scope = WHOLE_LIST) =>
  poolFor(catalog, { disabledBaabIds, scope }, mode, records);

it('filters by mode, where a mistake is a verb still in the list and not any once missed', () => {
  expect(pool('all').verbs).toEqual(catalog.verbs);
  expect(pool('mistakes').verbs).toEqual([nasara]);
  expect(pool('favorites').verbs).toEqual([alima]);
});

it('combines lessons with baabs', () => {
  expect(pool('all', allBut('nasara'), firstLesson).verbs).toEqual([verbOf('خَرَجَ'), verbOf('كَتَبَ')]);
});

it.each([
  ['noBaabs', 'mistakes', allBut(), WHOLE_LIST],
  ['noMistakes', 'mistakes', ['nasara'], WHOLE_LIST],
  ['noFavorites', 'favorites', ['samia'], WHOLE_LIST],
  ['noVerbsInScope', 'all', allBut('ifillal'), firstLesson],
  ['noMistakesInScope', 'mistakes', [], firstLesson],
  ['noFavoritesInScope', 'favorites', [], firstLesson],
])('names the cause %s', (emptyCause, ...selection) => {
  expect(pool(...selection)).toMatchObject({ verbs: [], emptyCause });
});

it('keeps mistakes within two places of their priority', () => {
  const verbs = catalog.verbs.slice(0, 30);
  const progressOf = (id) => ({ ...UNSEEN, failCount: verbs.findIndex((verb) => verb.id === id) });
  const order = inSessionOrder(verbs, 'mistakes', progressOf, seededRandom(1));
  const moves = order.map((verb, place) => Math.abs(29 - verbs.indexOf(verb) - place));
  expect([1, 2]).toContain(Math.max(...moves));
});

import * as fc from 'fast-check';
import { catalog, verbOf } from '@/tests/support/catalog';
import { FORMS, sensesOf, stripHarakat } from '../verbs/verb';
import { buildSearchIndex, searchVerbs } from './search';

const index = buildSearchIndex(catalog.verbs);
const found = (query) => searchVerbs(index, query).matches?.map(({ verb }) => verb) ?? [];

it.each([
  ['no harakat', 'استغفر', 'اِسْتَغْفَرَ'],
  ['a masdar without its article', 'خروج', 'خَرَجَ'],
  ['a bare alif for hamza', 'اكل', 'أَكَلَ'],
  ['a hamza on hamzat al-wasl', 'إستغفر', 'اِسْتَغْفَرَ'],
  ['another seat for the hamza', 'يسئل', 'سَأَلَ'],
  ['the Persian kaf', '\u06a9تب', 'كَتَبَ'],
  ['the Urdu ye and he', '\u06ccذ\u06c1ب', 'ذَهَبَ'],
  ['alif maqsura for ya', 'يرمى', 'رَمَى'],
  ['ha for ta marbuta', 'الكتابه', 'كَتَبَ'],
  ['the Quranic hamza and alif', 'ءَامَنَ', 'آمَنَ'],
  ['the Quranic sukun', 'يَع\u06e1لَمُ', 'عَلِمَ'],
  ['the Quranic wasla and dagger alif', 'ٱلصَّلَوٰةَ', 'صَلَّى'],
  ['a dagger alif for a long vowel', 'قَـٰتَلَ', 'قَاتَلَ'],
  ['a dagger alif over alif maqsura', 'يَخْشَىٰ', 'خَشِيَ'],
  ['the Quranic madda', 'جَآءَ', 'جَاءَ'],
  ['presentation forms', '\ufedb\ufe98\ufe90', 'كَتَبَ'],
  ['the lam-alif ligature and no space', '\ufefbتكتب', 'كَتَبَ'],
  ['tatweel', 'نـــصر', 'نَصَرَ'],
  ['a direction mark and a space', '\u200fنصر ', 'نَصَرَ'],
  ['its preposition', 'رغب في', 'رَغِبَ'],
  ['ড় as one code point', 'প\u09dcা', 'قَرَأَ'],
  ['ড় as two code points', 'প\u09a1\u09bcা', 'قَرَأَ'],
  ['ো in two halves', 'খ\u09c7\u09beলা', 'فَتَحَ'],
  ['a joiner', 'সাহা\u200cয্য', 'نَصَرَ'],
  ['আ in two halves', 'অ\u09beসা', 'جَاءَ'],
  ['the chandrabindu before the vowel sign', 'ক\u0981\u09beদা', 'بَكَى'],
  ['the old encoding of ৎ', 'সাক্ষাত্\u200d', 'لَقِيَ'],
  ['stray spaces in Bengali', ' বের \u00a0 হওয়া ', 'خَرَجَ'],
])('finds a verb typed with %s', (_how, query, maadi) => {
  expect(found(query)).toContain(verbOf(maadi));
});

const asUrdu = (word) => word.replace(/ك/g, 'ک').replace(/[يى]/g, 'ی').replace(/ه/g, 'ہ').replace(/ة/g, 'ۃ');

it.each([
  ['each form', (verb) => FORMS.map((form) => verb[form])],
  ['each form on an Urdu keyboard', (verb) => FORMS.map((form) => asUrdu(stripHarakat(verb[form])))],
  [
    'each sense, decomposed',
    (verb) => [verb.meaningBn, ...sensesOf(verb)].map((sense) => sense.normalize('NFD')),
  ],
])('finds every verb by %s', (_how, queriesFor) => {
  const lost = catalog.verbs.flatMap((verb) =>
    queriesFor(verb).filter((query) => !found(query).includes(verb)),
  );
  expect(lost).toEqual([]);
});

it('does not match half of a Bengali letter', () => {
  expect(found('খে')).toContain(verbOf('لَعِبَ'));
  expect(found('খে')).not.toContain(verbOf('فَتَحَ'));
  expect(found('পড')).not.toContain(verbOf('قَرَأَ'));
});

it('puts exact matches first, then prefixes, then the rest', () => {
  const rankOf = (verb) =>
    Math.min(...sensesOf(verb).map((sense) => (sense === 'বলা' ? 0 : sense.startsWith('বলা') ? 1 : 2)));
  const ranks = found('বলা').map(rankOf);
  expect(ranks).toEqual([...ranks].sort());
  expect(found('خرج')[0]).toBe(verbOf('خَرَجَ'));
  expect(found('ستغ')).toContain(verbOf('اِسْتَغْفَرَ'));
  expect(found('سل').indexOf(verbOf('سَلَفَ'))).toBeLessThan(found('سل').indexOf(verbOf('غَسَلَ')));
});

it('lets typed harakat decide between verbs with the same letters', () => {
  for (const maadi of ['عَلِمَ', 'عَلَّمَ']) expect(found(maadi)[0]).toBe(verbOf(maadi));
});

it('shows a hundred matches and counts them all', () => {
  const { matches, total } = searchVerbs(index, 'করা');
  expect(matches).toHaveLength(100);
  expect(total).toBe(catalog.verbs.filter(({ meaningBn }) => meaningBn.includes('করা')).length);
});

it.each([
  ['', 'empty'],
  ['\u064e', 'empty'],
  [' \u200f ', 'empty'],
  ['kataba', 'latin'],
])('takes %j as %s', (query, kind) => {
  expect(searchVerbs(index, query)).toEqual({ kind });
});

it('takes symbols as text', () => {
  expect(found('(')).toEqual(catalog.verbs.filter(({ meaningBn }) => meaningBn.includes('(')));
  for (const query of ['*', '.*', 'ك.ب', '[', '\\']) expect(found(query)).toEqual([]);
});

it('answers any text with each verb at most once', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'الءىٰٓٔ ,\tকরা়্'));
  fc.assert(
    fc.property(
      fc.string({ unit, maxLength: 4 }),
      (query) => new Set(found(query)).size === found(query).length,
    ),
    { seed: 1, numRuns: 1000 },
  );
});

import { catalog, verbOf } from '@/tests/support/catalog';
import { groupByBaab, inMeaningOrder } from './grouping';

it('orders meanings as a Bengali dictionary does', () => {
  const ordered = inMeaningOrder(catalog);
  expect(new Set(ordered)).toEqual(new Set(catalog.verbs));
  // আসা, খাওয়া, পড়া, পথ দেখানো, পরিধান করা, হাসা
  const sample = ['جَاءَ', 'أَكَلَ', 'قَرَأَ', 'هَدَى', 'لَبِسَ', 'ضَحِكَ'].map((maadi) => verbOf(maadi));
  expect(ordered.filter((verb) => sample.includes(verb))).toEqual(sample);
});

it('has enough verbs in every baab to drill it', () => {
  const least = { karuma: 12, ifillal: 4 };
  const groups = groupByBaab(catalog.baabs, catalog.verbs);
  expect(groups).toHaveLength(18);
  expect(groups.filter(({ baab, verbs }) => verbs.length < (least[baab.id] ?? 6))).toEqual([]);
});

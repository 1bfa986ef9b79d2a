import type { Baab, Verb, VerbList } from './verb';

export function groupByBaab(baabs: Baab[], verbs: Verb[]): { baab: Baab; verbs: Verb[] }[] {
  const groups = new Map(baabs.map((baab) => [baab.id, { baab, verbs: [] as Verb[] }]));
  for (const verb of verbs) groups.get(verb.baabId)?.verbs.push(verb);
  return [...groups.values()];
}

export function inMeaningOrder({ verbs }: VerbList): Verb[] {
  const ordered = new Array<Verb>(verbs.length);
  for (const verb of verbs) ordered[verb.meaningRank] = verb;
  return ordered;
}

import type { Catalog } from '../verbs/catalog';
import { sensesOf, type Verb } from '../verbs/verb';
import type { Facet } from './question';

/** Every text that is right for this side of the verb. */
export const spellingsOf = (verb: Verb, facet: Facet): string[] =>
  facet === 'masdar' && verb.otherMasdars ? [verb.masdar, ...verb.otherMasdars] : [verb[facet]];

/** The verb, and any other that a learner who sees only `given` could rightly take it for. */
export function readingsOf({ verbs }: Catalog, verb: Verb, given: Facet): Verb[] {
  const shown = verb[given];
  return verbs.filter(
    (other) => other[given] === shown || (given === 'masdar' && other.otherMasdars?.includes(shown)),
  );
}

/**
 * The verbs that must not lend a wrong option: those that share a sense with a reading, its marked
 * synonyms, and the other simple verbs of its root, whose vowels the dictionaries often let it borrow.
 */
export function kinOf(catalog: Catalog, readings: Verb[]): Verb[] {
  const senses = [...new Set(readings.flatMap(sensesOf))];
  const groups = new Set(readings.flatMap((reading) => reading.synonymGroups ?? []));
  const isOwnGroup = (group: number) => groups.has(group);
  const isSimple = (verb: Verb) => catalog.baab(verb.baabId).mujarrad;
  const simpleRoots = readings.filter(isSimple).map((reading) => reading.root);
  // `includes` rules out nearly every verb before its meaning has to be split.
  const sharesSense = (verb: Verb) =>
    senses.some((sense) => verb.meaningBn.includes(sense) && sensesOf(verb).includes(sense));

  return catalog.verbs.filter(
    (verb) =>
      sharesSense(verb) ||
      verb.synonymGroups?.some(isOwnGroup) ||
      (simpleRoots.includes(verb.root) && isSimple(verb)),
  );
}

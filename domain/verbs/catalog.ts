import type { Baab, Verb, VerbList } from './verb';

export interface Catalog extends VerbList {
  findVerb(id: string): Verb | undefined;
  /** For ids already known to be in the list. */
  verb(id: string): Verb;
  baab(id: string): Baab;
}

function known<T>(item: T | undefined, id: string): T {
  if (!item) throw new Error(`"${id}" is not in the verb list`);
  return item;
}

export function createCatalog(list: VerbList): Catalog {
  const verbs = new Map(list.verbs.map((verb) => [verb.id, verb]));
  const baabs = new Map(list.baabs.map((baab) => [baab.id, baab]));
  return {
    ...list,
    findVerb: (id) => verbs.get(id),
    verb: (id) => known(verbs.get(id), id),
    baab: (id) => known(baabs.get(id), id),
  };
}

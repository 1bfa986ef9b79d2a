import { verbsInScope } from '../lessons/scope';
import { shuffle, shuffleLightly, type Random } from '../random/random';
import { byPriority, mistakesAmong } from '../review/mistakes';
import type { ProgressOf } from '../review/progress';
import type { Mode, Settings } from '../settings/settings';
import type { Verb, VerbList } from '../verbs/verb';

export type Selection = Pick<Settings, 'disabledBaabIds' | 'scope'>;

export interface Records {
  progressOf: ProgressOf;
  isFavorite: (verbId: string) => boolean;
}

export type EmptyCause =
  'noBaabs' | 'noVerbsInScope' | 'noMistakes' | 'noMistakesInScope' | 'noFavorites' | 'noFavoritesInScope';

export function selectedVerbs(list: VerbList, { disabledBaabIds, scope }: Selection): Verb[] {
  const disabled = new Set(disabledBaabIds);
  return verbsInScope(list, scope).filter((verb) => !disabled.has(verb.baabId));
}

export function verbsInMode(verbs: Verb[], mode: Mode, records: Records): Verb[] {
  if (mode === 'mistakes') return mistakesAmong(verbs, records.progressOf);
  return mode === 'favorites' ? verbs.filter((verb) => records.isFavorite(verb.id)) : verbs;
}

export interface Pool {
  verbs: Verb[];
  /** How many verbs the baabs and lessons leave, before the mode. */
  selectedCount: number;
  emptyCause: EmptyCause | null;
}

export function poolFor(list: VerbList, selection: Selection, mode: Mode, records: Records): Pool {
  const selected = selectedVerbs(list, selection);
  const verbs = verbsInMode(selected, mode, records);
  const narrowed = selection.scope.kind !== 'all';

  function emptyCause(): EmptyCause {
    if (selected.length === 0) {
      const allOff = list.baabs.every((baab) => selection.disabledBaabIds.includes(baab.id));
      return allOff ? 'noBaabs' : 'noVerbsInScope';
    }
    if (mode === 'mistakes') return narrowed ? 'noMistakesInScope' : 'noMistakes';
    return narrowed ? 'noFavoritesInScope' : 'noFavorites';
  }

  return { verbs, selectedCount: selected.length, emptyCause: verbs.length > 0 ? null : emptyCause() };
}

export const inSessionOrder = (verbs: Verb[], mode: Mode, progressOf: ProgressOf, random: Random): Verb[] =>
  mode === 'mistakes' ? shuffleLightly(byPriority(verbs, progressOf), random) : shuffle(verbs, random);

import { groupByBaab } from '../verbs/grouping';
import type { Baab, Verb } from '../verbs/verb';
import type { ProgressOf } from './progress';

export const mistakesAmong = (verbs: Verb[], progressOf: ProgressOf): Verb[] =>
  verbs.filter((verb) => progressOf(verb.id).inMistakes);

/** Highest failCount × 2 − streak first; of equals, the one seen longest ago. */
export function byPriority(verbs: Verb[], progressOf: ProgressOf): Verb[] {
  return verbs
    .map((verb) => {
      const { failCount, streak, lastSeenAt } = progressOf(verb.id);
      return { verb, priority: failCount * 2 - streak, seen: lastSeenAt ?? '' };
    })
    .sort((a, b) => b.priority - a.priority || Number(a.seen > b.seen) - Number(a.seen < b.seen))
    .map(({ verb }) => verb);
}

/** The baabs that hold mistakes, the one with most first. */
export function weakestBaabs(baabs: Baab[], mistakes: Verb[]): { baab: Baab; count: number }[] {
  return groupByBaab(baabs, mistakes)
    .map(({ baab, verbs }) => ({ baab, count: verbs.length }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);
}

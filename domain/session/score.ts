import { resultLetter, type Session } from './session';

export interface Score {
  correct: number;
  wrong: number;
  /** Whole percent. */
  accuracy: number;
  missedIds: string[];
}

/** Counts each verb's first attempt only. */
export function scoreOf({ queue, results }: Session): Score {
  const attempted = new Set<string>();
  const missedIds: string[] = [];
  queue.slice(0, results.length).forEach((verbId, place) => {
    if (!attempted.has(verbId) && results[place] === resultLetter('wrong')) missedIds.push(verbId);
    attempted.add(verbId);
  });
  const correct = attempted.size - missedIds.length;
  const rounded = Math.round((100 * correct) / Math.max(attempted.size, 1));
  // One miss in hundreds must not round up to a perfect score.
  const accuracy = missedIds.length > 0 ? Math.min(rounded, 99) : rounded;
  return { correct, wrong: missedIds.length, accuracy, missedIds };
}

import { buildQuestion } from '../questions/build-question';
import { seededRandom } from '../random/random';
import type { ProgressOf } from '../review/progress';
import type { Catalog } from '../verbs/catalog';
import type { Verb } from '../verbs/verb';
import type { Card, Session } from './session';

export interface Deck {
  catalog: Catalog;
  /** The session's verbs, each once. */
  pool: Verb[];
  progressOf: ProgressOf;
  hideAnswer: boolean;
}

export const poolOf = (catalog: Catalog, queue: string[]): Verb[] => [...new Set(queue)].map(catalog.verb);

/** The unanswered card for the queue's next verb. */
export function dealCard(session: Pick<Session, 'id' | 'format' | 'queue' | 'results'>, deck: Deck): Card {
  const { catalog, pool, progressOf, hideAnswer } = deck;
  const place = session.results.length;
  const verb = catalog.verb(session.queue[place] ?? '');
  const answeredBefore = progressOf(verb.id).lastResult !== null;
  const question = buildQuestion(
    { catalog, pool, verb, format: session.format, answeredBefore },
    seededRandom(session.id + place),
  );
  return { verbId: verb.id, question, picks: [], revealed: !hideAnswer, outcome: null };
}

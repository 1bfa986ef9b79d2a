import { inSessionOrder } from '../pool/pool';
import { seededRandom } from '../random/random';
import type { Outcome, VerbProgress } from '../review/progress';
import type { Verb } from '../verbs/verb';
import { dealCard, type Deck } from './deal';
import { indexOf, missesOn, resultLetter, type Card, type Session } from './session';

const CARDS_BEFORE_REPEAT = 3;
const CARDS_BETWEEN_PAUSES = 20;

export function startSession(plan: Pick<Session, 'id' | 'mode' | 'format'>, deck: Deck, now: Date): Session {
  const order = inSessionOrder(deck.pool, plan.mode, deck.progressOf, seededRandom(~plan.id));
  const opening = { ...plan, queue: order.map((verb) => verb.id), results: '' };
  return {
    ...opening,
    startedAt: now.toISOString(),
    state: 'active',
    card: dealCard(opening, deck),
    paused: false,
    lastAnswer: null,
  };
}

/** Null while the card still has a step to pick. */
export function outcomeOfPicks(card: Card, verb: Verb): Outcome | null {
  if (card.picks.length < card.question.steps.length) return null;
  return missesOn(card, verb).length > 0 ? 'wrong' : 'correct';
}

export function withAnswer(session: Session, outcome: Outcome, progressBefore: VerbProgress): Session {
  const { card, queue } = session;
  const queuedOnce = queue.indexOf(card.verbId) === queue.lastIndexOf(card.verbId);
  return {
    ...session,
    results: session.results + resultLetter(outcome),
    card: { ...card, outcome },
    lastAnswer: {
      card: { ...card, picks: [] },
      progressBefore,
      comesBack: outcome === 'wrong' && queuedOnce,
    },
  };
}

/** The queue once the answered card's verb, if it comes back, has joined it. */
export function queueWithRepeat(session: Session): string[] {
  if (!session.card.outcome || !session.lastAnswer?.comesBack) return session.queue;
  const queue = [...session.queue];
  queue.splice(indexOf(session) + CARDS_BEFORE_REPEAT, 0, session.card.verbId);
  return queue;
}

/** "Next": leaves an answered card. */
export function advance(session: Session, deck: Deck): Session {
  const moved = { ...session, queue: queueWithRepeat(session) };
  const index = indexOf(moved);
  if (index === moved.queue.length) return finish(moved);
  return { ...moved, card: dealCard(moved, deck), paused: index % CARDS_BETWEEN_PAUSES === 0 };
}

/** A session with no answer has nothing to sum up. */
export const finish = (session: Session): Session => ({
  ...session,
  state: session.results ? 'finished' : 'abandoned',
  lastAnswer: null,
});

export function withoutLastAnswer(session: Session): Session {
  const { lastAnswer, card } = session;
  if (!lastAnswer) return session;
  const repeatJoined = lastAnswer.comesBack && !card.outcome;
  const repeatAt = repeatJoined ? session.queue.lastIndexOf(lastAnswer.card.verbId) : -1;
  return {
    ...session,
    queue: repeatJoined ? session.queue.filter((_, place) => place !== repeatAt) : session.queue,
    results: session.results.slice(0, -1),
    card: lastAnswer.card,
    paused: false,
    lastAnswer: null,
  };
}

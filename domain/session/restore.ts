import { rightOption } from '../questions/question';
import type { Catalog } from '../verbs/catalog';
import { dealCard, poolOf, type Deck } from './deal';
import { isResumable, type Card, type Session } from './session';
import { finish, queueWithRepeat } from './steps';

function fitsList({ verbId, question }: Card, catalog: Catalog): boolean {
  const verb = catalog.findVerb(verbId);
  const isBaab = (id: string) => catalog.baabs.some((baab) => baab.id === id);
  return question.steps.every(
    (step) =>
      verb &&
      step.options.includes(rightOption(step, verb)) &&
      step.options.every(step.asks === 'baab' ? isBaab : catalog.findVerb),
  );
}

/** Drops the verbs that the list no longer has, and deals again if the open card named one. */
function fitToList(session: Session, deck: Omit<Deck, 'pool'>): Session {
  const { catalog } = deck;
  const { card, lastAnswer } = session;
  const intact = session.queue.every(catalog.findVerb) && fitsList(card, catalog);
  if (intact && (!lastAnswer || fitsList(lastAnswer.card, catalog))) return session;

  const before = queueWithRepeat(session);
  const trimmed = {
    ...session,
    queue: before.filter(catalog.findVerb),
    results: [...session.results].filter((_, place) => catalog.findVerb(before[place] ?? '')).join(''),
    lastAnswer: null,
  };
  if (trimmed.state !== 'active') return trimmed;
  if (trimmed.results.length === trimmed.queue.length) return finish(trimmed);
  const keepsCard = !card.outcome && catalog.findVerb(card.verbId) && fitsList(card, catalog);
  if (keepsCard) return trimmed;
  return { ...trimmed, card: dealCard(trimmed, { ...deck, pool: poolOf(catalog, trimmed.queue) }) };
}

/** A stored session as it stands today. Returns the same object where nothing has changed. */
export function restoreSession(stored: Session, deck: Omit<Deck, 'pool'>, now: Date): Session {
  const session = fitToList(stored, deck);
  const expired = session.state === 'active' && !isResumable({ ...session }, now);
  return expired ? { ...session, state: 'abandoned' } : session;
}

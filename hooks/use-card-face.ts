import { useDeferredValue, useMemo } from 'react';
import type { VerbProgress } from '@/domain/review/progress';
import type { Card } from '@/domain/session/session';
import { useVerbProgress } from './use-records';

/** What the card's face shows. After a pick it lags a frame, so that the options' marks are painted sooner. */
export function useCardFace(card: Card): { card: Card; progress: VerbProgress } {
  const progress = useVerbProgress(card.verbId);
  const current = useMemo(() => ({ card, progress }), [card, progress]);
  const lagging = useDeferredValue(current);
  return card.picks.length > 0 && lagging.card.question === card.question ? lagging : current;
}

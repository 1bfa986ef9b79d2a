import type { Card } from '@/domain/session/session';
import { toggleFavorite } from '@/store/favorites';
import { nextCard, pickOption, rateSelf, toggleAnswerShown } from '@/store/practice';
import { useShortcuts } from './use-shortcuts';

/** In the order of the buttons. */
const SELF_RATINGS = ['wrong', 'correct'] as const;

export function useCardShortcuts({ verbId, question, picks, outcome }: Card, takesAnswer: boolean): void {
  const selfRated = question.format === 'meaning';

  function pick(place: number) {
    const rating = SELF_RATINGS[place];
    const optionId = question.steps[picks.length]?.options[place];
    if (selfRated && rating) rateSelf(rating);
    else if (optionId) pickOption(optionId);
  }

  useShortcuts((shortcut) => {
    if (shortcut.kind === 'star') toggleFavorite(verbId);
    else if (shortcut.kind === 'pick' && takesAnswer) pick(shortcut.place);
    else if (shortcut.kind === 'continue' && outcome) nextCard();
    else if (shortcut.kind === 'continue' && selfRated && takesAnswer) toggleAnswerShown();
    return shortcut.kind !== 'close';
  });
}

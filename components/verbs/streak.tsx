import { Words } from '@/components/ui/words';
import { STREAK_TO_CLEAR } from '@/domain/review/progress';
import { useVerbProgress } from '@/hooks/use-records';
import { useStrings } from '@/hooks/use-strings';

/** How near a mistake is to leaving the list. Nothing for a verb that is not one. */
export function Streak({ verbId }: { verbId: string }) {
  const { review } = useStrings();
  const { inMistakes, streak } = useVerbProgress(verbId);
  if (!inMistakes) return null;
  return (
    <Words variant="tag" color={streak > 0 ? 'good' : 'soft'} testID="streak">
      {review.streak(streak, STREAK_TO_CLEAR)}
    </Words>
  );
}

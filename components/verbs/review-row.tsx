import { memo, useRef } from 'react';
import { useDeferredParts } from '@/components/shell/deferred-parts';
import { IconButton } from '@/components/ui/button';
import { Words } from '@/components/ui/words';
import type { Verb } from '@/domain/verbs/verb';
import { useNavigate } from '@/hooks/use-navigate';
import { useVerbProgress } from '@/hooks/use-records';
import { useStrings } from '@/hooks/use-strings';
import { clearMistakes } from '@/store/clearing';
import { toggleFavorite } from '@/store/favorites';
import { Streak } from './streak';
import { VerbRow } from './verb-row';

export type ReviewMode = 'mistakes' | 'favorites';

/** A mistake or favorite, which a swipe or its button takes off the list. */
export const ReviewRow = memo(function ReviewRow({ verb, mode }: { verb: Verb; mode: ReviewMode }) {
  const { review } = useStrings();
  const { openVerb } = useNavigate();
  const { failCount } = useVerbProgress(verb.id);
  const parts = useDeferredParts();
  // A drag with a mouse ends in a click on the row.
  const dragged = useRef(false);

  const isMistake = mode === 'mistakes';
  const remove = () => (isMistake ? clearMistakes([verb.id]) : toggleFavorite(verb.id));
  const label = isMistake ? review.clear : review.unstar;
  const row = (
    <VerbRow
      verb={verb}
      details={
        <>
          <Words variant="tag" color={failCount > 0 ? 'bad' : 'soft'}>
            {review.failCount(failCount)}
          </Words>
          <Streak verbId={verb.id} />
        </>
      }
      action={
        isMistake ? (
          <IconButton icon="close" color="soft" label={label} testID="clear" onPress={remove} />
        ) : undefined
      }
      onPressIn={() => (dragged.current = false)}
      onOpen={(verbId) => dragged.current || openVerb(verbId)}
    />
  );
  if (!parts) return row;
  return (
    <parts.SwipeAway label={label} onDragStart={() => (dragged.current = true)} onSwiped={remove}>
      {row}
    </parts.SwipeAway>
  );
});

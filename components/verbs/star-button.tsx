import { memo } from 'react';
import { IconButton } from '@/components/ui/button';
import { useIsFavorite } from '@/hooks/use-records';
import { useStrings } from '@/hooks/use-strings';
import { toggleFavorite } from '@/store/favorites';

export const StarButton = memo(function StarButton({ verbId, testID }: { verbId: string; testID: string }) {
  const { review } = useStrings();
  const starred = useIsFavorite(verbId);
  return (
    <IconButton
      icon={starred ? 'star' : 'star-outline'}
      color={starred ? 'star' : 'soft'}
      label={starred ? review.unstar : review.star}
      testID={testID}
      onPress={() => toggleFavorite(verbId)}
    />
  );
});

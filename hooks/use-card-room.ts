import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SESSION_HEIGHTS } from '@/constants/sizes';
import { useSettings } from '@/store/settings';

/**
 * What gives way to the teaching after a wrong pick. Roomy: nothing. Snug: the prompt.
 * Tight: the two options that played no part as well.
 */
export type CardRoom = 'roomy' | 'snug' | 'tight';

export function useCardRoom(): CardRoom {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const { snug, roomy } = useSettings(({ fontSize }) => SESSION_HEIGHTS[fontSize]);
  return height >= roomy ? 'roomy' : height >= snug ? 'snug' : 'tight';
}

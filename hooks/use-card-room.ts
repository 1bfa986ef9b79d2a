import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SESSION_HEIGHTS } from '@/constants/sizes';
import { useSettings } from '@/store/settings';

/** What the screen is high enough for. */
export type CardRoom = Record<keyof (typeof SESSION_HEIGHTS)['m'], boolean>;

export function useCardRoom(): CardRoom {
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom;
  const needed = useSettings(({ fontSize }) => SESSION_HEIGHTS[fontSize]);
  return useMemo(
    () => ({
      fullSizePrompt: height >= needed.fullSizePrompt,
      teachingAndOptions: height >= needed.teachingAndOptions,
      teachingAndPrompt: height >= needed.teachingAndPrompt,
    }),
    [height, needed],
  );
}

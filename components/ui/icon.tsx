import createIconSet from '@expo/vector-icons/build/createIconSet';
import { memo } from 'react';
import glyphs from '@/assets/fonts/icons.json';
import font from '@/assets/fonts/icons.ttf';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/lib/theme';

const Ionicon = createIconSet<IconName, 'ionicons'>(glyphs, 'ionicons', font);

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: Props) {
  const { colors } = useTheme();
  return <Ionicon aria-hidden name={name} size={size} color={colors[color]} />;
});

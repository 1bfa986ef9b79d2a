import { createContext, useContext } from 'react';
import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from '@/constants/colors';
import { ARABIC_SIZES, COLUMN_WIDTH, type ArabicSizes } from '@/constants/sizes';

export interface Theme {
  /** Tailwind classes, with the palette's names as colours: `bg-card border-line`. */
  tw: TailwindFn;
  colors: Palette;
  arabicSizes: ArabicSizes;
}

export function createTheme(scheme: keyof typeof PALETTES, fontSize: keyof typeof ARABIC_SIZES): Theme {
  const colors = PALETTES[scheme];
  const tw = create({ theme: { colors, extend: { maxWidth: { column: `${COLUMN_WIDTH}px` } } } });
  return { tw, colors, arabicSizes: ARABIC_SIZES[fontSize] };
}

export const ThemeContext = createContext<Theme | null>(null);

export const useTheme = (): Theme => useContext(ThemeContext) as Theme;

import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import bengaliRegular from '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
import bengaliBold from '@expo-google-fonts/noto-sans-bengali/700Bold/NotoSansBengali_700Bold.ttf';
import latinRegular from '@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf';
import latinBold from '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf';
import arabic from '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';

const FILES = {
  latin: latinRegular,
  'latin-bold': latinBold,
  bn: bengaliRegular,
  'bn-bold': bengaliBold,
  ar: arabic,
};

const onWeb = Platform.OS === 'web';

/** For the classes `font-latin`, `font-bn-bold` and so on. */
export const FONT_FAMILIES = Object.fromEntries(
  Object.keys(FILES).map((font) => [font, onWeb ? `${font}, sans-serif` : font]),
);

/** A browser swaps each font in as it arrives, so only a phone has to wait for them. */
export function loadFonts(): Promise<void> {
  const sources = Object.entries(FILES).map(([font, uri]) => [
    font,
    onWeb ? { uri, display: FontDisplay.SWAP } : uri,
  ]);
  // Without its fonts the app still works, in the system's.
  const loading = loadAsync(Object.fromEntries(sources)).catch(() => {});
  return onWeb ? Promise.resolve() : loading;
}

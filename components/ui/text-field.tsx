import { TextInput, type TextInputProps } from 'react-native';
import { fontFamily } from '@/lib/fonts';
import { scriptRuns } from '@/lib/script-runs';
import { useTheme } from '@/lib/theme';

/** A one-line field for Arabic or Bengali, in the font of whichever is typed. */
export function TextField({ label, ...props }: TextInputProps & { label: string; value: string }) {
  const { tw, colors, arabicSizes } = useTheme();
  const script = scriptRuns(props.value.trim() || label)[0]?.script;
  const font = script === 'ar' ? 'arabic' : script === 'bn' ? 'bengaliRegular' : 'latinRegular';
  return (
    <TextInput
      {...props}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.soft}
      autoCapitalize="none"
      autoCorrect={false}
      // Spelling checks in some browsers send the text to a server.
      spellCheck={false}
      style={{
        ...tw`px-4 py-0 rounded-2xl bg-card border border-edge text-ink`,
        height: arabicSizes.small * 2 + 4,
        fontFamily: fontFamily(font),
        fontSize: script === 'ar' ? arabicSizes.small : 16,
      }}
    />
  );
}

import { memo } from 'react';
import { View } from 'react-native';
import { Arabic, Words } from '@/components/ui/words';
import { shownText, type Question } from '@/domain/questions/question';
import type { Verb } from '@/domain/verbs/verb';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/lib/theme';

interface Props {
  verb: Verb;
  question: Question;
  size: 'large' | 'prompt';
}

export const Prompt = memo(function Prompt({ verb, question, size }: Props) {
  const { tw } = useTheme();
  const { forms } = useStrings();
  const { given, hint, format } = question;
  const centred = tw`text-center`;
  return (
    <View>
      <View testID="prompt">
        {given === 'meaningBn' ? (
          <Words variant="title" style={centred}>
            {verb.meaningBn}
          </Words>
        ) : (
          <Arabic size={size} style={centred}>
            {shownText(verb, given, format)}
          </Arabic>
        )}
        {hint && (
          <Words color="soft" style={centred}>
            {verb[hint]}
          </Words>
        )}
      </View>
      {format === 'formMatch' && given !== 'meaningBn' && (
        <Words variant="caption" color="soft" testID="given-form" style={centred}>
          {forms[given]}
        </Words>
      )}
    </View>
  );
});

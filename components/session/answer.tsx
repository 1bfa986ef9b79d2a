import { View } from 'react-native';
import { Arabic, Words } from '@/components/ui/words';
import { FORMS, withPreposition, type Verb } from '@/domain/verbs/verb';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/lib/theme';

/** The meaning and the five forms, right to left in the order in which they are recited. */
export function Answer({ verb, missed }: { verb: Verb; missed: string[] }) {
  const { tw } = useTheme();
  const { forms } = useStrings();
  return (
    <View testID="answer">
      <Words variant="strong" color="good" style={tw`text-center`}>
        {verb.meaningBn}
      </Words>
      <View style={tw`flex-row-reverse flex-wrap justify-center`}>
        {FORMS.map((form) => (
          <View key={form} style={tw`min-w-[33%] items-center`}>
            <Arabic size="small">{form === 'maadi' ? withPreposition(verb) : verb[form]}</Arabic>
            <Words
              variant={missed.includes(form) ? 'tag' : 'caption'}
              color={missed.includes(form) ? 'bad' : 'soft'}
              style={tw`-mb-1.5`}
            >
              {forms[form]}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

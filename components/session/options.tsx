import { View } from 'react-native';
import { rightOption, shownText, type Question, type Step } from '@/domain/questions/question';
import type { Card } from '@/domain/session/session';
import type { Verb } from '@/domain/verbs/verb';
import { useTheme } from '@/lib/theme';
import { catalog } from '@/store/catalog';
import { pickOption } from '@/store/practice';
import { Option, type OptionLook } from './option';

function textsOf(optionId: string, { asks }: Step, format: Question['format']) {
  if (asks === 'baab') {
    const { labelBn, arabicPattern } = catalog().baab(optionId);
    return { bengali: labelBn, arabic: arabicPattern };
  }
  const text = shownText(catalog().verb(optionId), asks, format);
  return asks === 'meaningBn' ? { bengali: text } : { arabic: text };
}

/** The step being asked; once answered, the last one missed, or else the last one. */
function shownStep({ question: { steps }, picks, outcome }: Card, verb: Verb): number {
  if (!outcome) return picks.length;
  const missed = steps.map((step, place) => picks[place] !== rightOption(step, verb)).lastIndexOf(true);
  return missed < 0 ? steps.length - 1 : missed;
}

export function Options({ card, verb, enabled }: { card: Card; verb: Verb; enabled: boolean }) {
  const { tw } = useTheme();
  const place = shownStep(card, verb);
  const step = card.question.steps[place] as Step;

  function lookOf(optionId: string): OptionLook {
    if (!card.outcome) return 'open';
    if (optionId === rightOption(step, verb)) return 'right';
    return optionId === card.picks[place] ? 'wrong' : 'dimmed';
  }

  return (
    <View style={tw`gap-1.5`}>
      {step.options.map((optionId, at) => (
        <Option
          key={at}
          number={at + 1}
          {...textsOf(optionId, step, card.question.format)}
          look={lookOf(optionId)}
          enabled={enabled}
          onPress={() => pickOption(optionId)}
        />
      ))}
    </View>
  );
}

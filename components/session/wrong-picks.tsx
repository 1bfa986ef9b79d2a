import { Words } from '@/components/ui/words';
import { rightOption, type Step } from '@/domain/questions/question';
import type { Card } from '@/domain/session/session';
import { withPreposition, type Verb } from '@/domain/verbs/verb';
import { useStrings } from '@/hooks/use-strings';
import type { Strings } from '@/lib/strings';
import { useTheme } from '@/lib/theme';
import { catalog } from '@/store/catalog';

function explain({ asks }: Step, optionId: string, { session, forms }: Strings): string {
  if (asks === 'baab') {
    const { labelBn, arabicPattern } = catalog().baab(optionId);
    return session.pickedBaab(labelBn, arabicPattern);
  }
  const other = catalog().verb(optionId);
  if (asks === 'meaningBn') return session.pickedMeaning(withPreposition(other));
  if (asks === 'maadi') return session.pickedMaadi(withPreposition(other), other.meaningBn);
  return session.pickedForm(other[asks], forms[asks], other.maadi);
}

/** One line for each wrong pick, on what it really is. */
export function WrongPicks({ card, verb }: { card: Card; verb: Verb }) {
  const { tw } = useTheme();
  const strings = useStrings();
  return card.question.steps.map((step, place) => {
    const picked = card.picks[place];
    if (!picked || picked === rightOption(step, verb)) return null;
    return (
      <Words key={step.asks} variant="detail" color="bad" testID="wrong-pick" style={tw`text-center -mb-1.5`}>
        {explain(step, picked, strings)}
      </Words>
    );
  });
}

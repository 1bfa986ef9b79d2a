import { Activity, memo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Tag } from '@/components/ui/tag';
import { Streak } from '@/components/verbs/streak';
import { missesOn, type Card } from '@/domain/session/session';
import type { Verb } from '@/domain/verbs/verb';
import { useTheme } from '@/lib/theme';
import { catalog } from '@/store/catalog';
import { Answer } from './answer';
import { Prompt } from './prompt';
import { WrongPick } from './wrong-pick';

/** In a lower window the answer takes the prompt's place, and only the pick on show is explained. */
const ROOMY_HEIGHT = 820;

export const CardFace = memo(function CardFace({ card, verb }: { card: Card; verb: Verb }) {
  const { tw } = useTheme();
  const { height } = useWindowDimensions();
  const { question, outcome, revealed } = card;
  const selfRated = question.format === 'meaning';
  const showsAnswer = outcome === 'wrong' || (selfRated && revealed);
  const roomy = height >= ROOMY_HEIGHT;
  const showsPrompt = !showsAnswer || selfRated || roomy;
  const misses = outcome ? missesOn(card, verb) : [];
  const missedForms = question.format === 'formMatch' ? misses.map(({ step }) => step.asks).join() : '';
  const showsBaab = question.format !== 'baab' || outcome !== null;
  const border = outcome === 'correct' ? 'border-good' : outcome ? 'border-bad' : 'border-line';

  return (
    <ScrollView
      // Reachable by keyboard only when it may have something to scroll.
      tabIndex={showsAnswer ? 0 : undefined}
      style={tw`flex-1 rounded-3xl bg-card border ${border}`}
      contentContainerStyle={tw`grow px-2 pt-2`}
    >
      <View style={tw`min-h-5.5 px-1 flex-row items-center justify-between`}>
        <View>{showsBaab && <Tag testID="card-baab">{catalog().baab(verb.baabId).labelBn}</Tag>}</View>
        <Streak verbId={verb.id} />
      </View>
      <View style={tw`grow justify-center`}>
        <Activity mode={showsPrompt ? 'visible' : 'hidden'}>
          <Prompt verb={verb} question={question} />
        </Activity>
        {/* Built while the learner thinks, so that a wrong pick only has to uncover it. */}
        <Activity mode={showsAnswer ? 'visible' : 'hidden'}>
          {(showsAnswer || !selfRated) && <Answer verb={verb} missed={missedForms} />}
        </Activity>
        {misses.slice(roomy ? 0 : -1).map((miss) => (
          <WrongPick key={miss.step.asks} miss={miss} />
        ))}
      </View>
    </ScrollView>
  );
});

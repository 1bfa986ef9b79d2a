import { View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { Tappable } from './tappable';
import { Words } from './words';

interface Props<Value extends string> {
  /** What is being chosen, for screen readers. */
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
  /** Each pill's testID is this, a hyphen and its value. */
  testID: string;
}

/** One of a few, as a wrapping row of pills. */
export function Choices<Value extends string>({
  label,
  values,
  chosen,
  nameOf,
  onChoose,
  testID,
}: Props<Value>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-2`}>
      {values.map((value) => (
        <Tappable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          testID={`${testID}-${value}`}
          onPress={() => onChoose(value)}
          style={tw`min-h-11 min-w-11 px-3 items-center justify-center rounded-full border ${value === chosen ? 'bg-leaf border-leaf' : 'bg-card border-line'}`}
        >
          <Words variant="label" color={value === chosen ? 'snow' : 'ink'}>
            {nameOf(value)}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

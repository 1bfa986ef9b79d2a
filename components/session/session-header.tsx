import { memo } from 'react';
import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { IconButton } from '@/components/ui/button';
import { Words } from '@/components/ui/words';
import { StarButton } from '@/components/verbs/star-button';
import { useNavigate } from '@/hooks/use-navigate';
import { useStrings } from '@/hooks/use-strings';
import { useTheme } from '@/lib/theme';

interface Props {
  remaining: number;
  total: number;
  /** Null while no card is shown. */
  verbId: string | null;
}

export const SessionHeader = memo(function SessionHeader({ remaining, total, verbId }: Props) {
  const { tw, colors } = useTheme();
  const { session } = useStrings();
  const { navigation } = useNavigate();
  return (
    <View style={tw`min-h-14 pl-4 pr-3 flex-row items-center gap-3`}>
      <IconButton filled icon="close" label={session.exit} testID="exit" onPress={navigation.goBack} />
      <View style={tw`flex-1 gap-1`}>
        <Words variant="label" testID="remaining">
          {session.remaining(remaining, total)}
        </Words>
        <Bar
          progress={1 - remaining / total}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.good}
          unfilledColor={colors.line}
        />
      </View>
      <View style={tw`w-11`}>{verbId && <StarButton verbId={verbId} testID="star" />}</View>
    </View>
  );
});

import { View } from 'react-native';
import { Arabic, Words } from '@/components/ui/words';
import type { Baab } from '@/domain/verbs/verb';
import { useTheme } from '@/lib/theme';

export function BaabHeading({ baab }: { baab: Baab }) {
  const { tw } = useTheme();
  return (
    <View
      role="heading"
      testID="baab-heading"
      style={tw`px-5 flex-row items-center justify-between bg-muted`}
    >
      <Words variant="strong">{baab.labelBn}</Words>
      <Arabic size="small">{baab.arabicPattern}</Arabic>
    </View>
  );
}

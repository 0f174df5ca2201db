import type { Counts } from '@eightcount/contract/schemas/training';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';
import { countAt, eightAt } from './drill/counts';
import { useDrillState } from './useDrill';

const COUNTS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Large enough to read from across a room. */
export function CountDisplay({ counts }: { counts: Counts }): ReactNode {
  const { t } = useTranslation('training');
  const count = useDrillState((state) => countAt(counts, state.positionSec));
  const eight = useDrillState((state) => eightAt(counts, state.positionSec));

  return (
    <View
      accessible
      aria-label={count ? t('counts.spoken', { beat: count, eight }) : t('counts.leadIn')}
      className="items-center gap-1 rounded-2xl bg-scrim px-2.5 pb-2"
    >
      <Text
        variant="display"
        color={count === 1 ? 'accent-text' : 'white'}
        allowFontScaling={false}
        style={{ fontSize: 60, lineHeight: 68 }}
      >
        {count ?? '–'}
      </Text>
      <View className="flex-row gap-0.5">
        {COUNTS.map((each) => (
          <View key={each} className={`h-1.5 w-1.5 rounded-full ${each <= (count ?? 0) ? 'bg-white' : 'bg-glass'}`} />
        ))}
      </View>
      <Text variant="caption" color="white">
        {count ? t('counts.eight', { eight }) : t('counts.leadIn')}
      </Text>
    </View>
  );
}

import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '../../components/charts/Meter';
import { Badge } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';

export function Fullness({ session: { status, capacity, spotsLeft } }: { session: Session }): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const taken = capacity - spotsLeft;
  if (status === 'cancelled') return <Badge tone="cancelled" label={t('common:cancelled')} />;

  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Meter share={taken / capacity} tone={spotsLeft === 0 ? 'accent' : 'done'} />
      </View>
      <Text variant="label" className="min-w-28 text-right">
        {t('booked', { taken, capacity })}
      </Text>
    </View>
  );
}

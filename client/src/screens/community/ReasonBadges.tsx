import type { ReviewCase } from '@eightcount/contract/schemas/community';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/text/Badge';

export function ReasonBadges({ reasons }: Pick<ReviewCase, 'reasons'>): ReactNode {
  const { t } = useTranslation('community');
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {reasons.map(({ reason, count }) => (
        <Badge
          key={reason}
          tone="caution"
          label={t('review.tally', { times: count, reason: t(`reasons.${reason}`) })}
        />
      ))}
    </View>
  );
}

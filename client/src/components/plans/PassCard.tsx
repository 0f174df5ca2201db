import type { Pass } from '@eightcount/contract/schemas/plans';
import type { StudioSummary } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter } from '../charts/Meter';
import { Card } from '../layout/Card';
import { Avatar } from '../pictures/Avatar';
import { Badge } from '../text/Badge';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { usePassWords } from './usePassWords';

const STATUS_TONES = { past_due: 'accent', cancelling: 'caution' } as const;

export function PassCard({
  pass,
  onPress,
}: {
  pass: Pass & { studio?: StudioSummary };
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation('plans');
  const words = usePassWords();
  const { studio, status, credits, creditsLeft } = pass;
  // The studio may have added to what the pass began with.
  const whole = Math.max(credits ?? 0, creditsLeft ?? 0, 1);
  const kind = pass.source === 'return' ? t('returnedCredits') : t(`kind.${pass.kind}`);

  return (
    <Card onPress={onPress} className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {studio && <Avatar name={studio.name} url={studio.pictureUrl} />}
        <View className="flex-1">
          <Text variant="strong">{pass.name}</Text>
          <Text variant="detail">{studio ? `${kind} · ${studio.name}` : kind}</Text>
        </View>
        {onPress && <Icon name="chevron-right" color="ink-faint" />}
      </View>
      {status !== 'ended' && (
        <View className="gap-2">
          <Text variant="heading" role={undefined}>
            {words.balance(pass)}
          </Text>
          {creditsLeft !== null && <Meter tone="done" share={creditsLeft / whole} parts={whole} />}
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail">{words.ending(pass)}</Text>
        {(status === 'past_due' || status === 'cancelling') && (
          <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        )}
      </View>
    </Card>
  );
}

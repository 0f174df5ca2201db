import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../text/Badge';

const FEW_SPOTS = 3;

export function SessionBadges({ session: { status, kind, spotsLeft, isMoved } }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const isOpen = status === 'scheduled';

  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {status === 'cancelled' && <Badge tone="cancelled" label={t('cancelled')} />}
      {isOpen && (
        <Badge
          tone={spotsLeft <= FEW_SPOTS ? 'caution' : 'neutral'}
          label={spotsLeft === 0 ? t('full') : t('spotsLeft', { count: spotsLeft })}
        />
      )}
      {isOpen && isMoved && <Badge tone="moved" label={t('moved')} />}
      {kind !== 'class' && <Badge tone="event" label={t(`kind.${kind}`)} />}
    </View>
  );
}

import type { Plan } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../core/format';
import { Card } from '../layout/Card';
import { Badge } from '../text/Badge';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { usePassWords } from './usePassWords';

interface Props {
  plan: Plan;
  /** Says why the plan can't be bought. */
  caution?: string | null;
  onPress?: () => void;
}

export function PlanCard({ plan, caution, onPress }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const format = useFormat();
  const words = usePassWords();

  return (
    <Card onPress={onPress} className="flex-row items-center gap-2 p-4">
      <View className="flex-1 gap-1">
        <Text variant="caption">{t(`kind.${plan.kind}`)}</Text>
        <View className="flex-row gap-3">
          <Text variant="strong" className="flex-1">
            {plan.name}
          </Text>
          <Text variant="strong">{format.money(plan.priceCents, plan.currency)}</Text>
        </View>
        <Text variant="detail">{words.terms(plan)}</Text>
        {plan.credits !== null && plan.credits > 1 && (
          <Text variant="detail">
            {t('perSession', { price: format.money(Math.round(plan.priceCents / plan.credits), plan.currency) })}
          </Text>
        )}
        {caution ? <Badge tone="caution" label={caution} /> : null}
      </View>
      {onPress && <Icon name="chevron-right" color="ink-faint" />}
    </Card>
  );
}

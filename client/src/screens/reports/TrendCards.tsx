import type { Insights } from '@eightcount/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { Figures } from '../../components/charts/Figures';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';

const AXIS = {
  week: { day: 'numeric', month: 'short' },
  month: { month: 'short', year: 'numeric' },
} as const;

export function TakingsCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const money = (cents: number): string => format.money(cents, insights.currency);

  const bars = insights.periods.map(({ from, netCents }) => {
    const label = format.dateAs(from, AXIS[insights.periodLength]);
    return { label, values: [netCents], description: `${label}: ${money(netCents)}` };
  });

  return (
    <Section title={t('takings.title')}>
      <Card className="gap-3 p-4">
        <View>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {money(insights.netCents)}
          </Text>
          <Text variant="detail">
            {t('takings.sum', { paid: money(insights.paidCents), refunded: money(insights.refundedCents) })}
          </Text>
        </View>
        <BarChart
          bars={bars}
          formatPeak={(cents) => t(`takings.best.${insights.periodLength}`, { amount: money(cents) })}
        />
      </Card>
    </Section>
  );
}

export function DancersCard({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();

  const bars = insights.periods.map(({ from, newDancers, returningDancers }) => {
    const label = format.dateAs(from, AXIS[insights.periodLength]);
    const description = t('dancers.inPeriod', { label, newDancers, returningDancers });
    return { label, values: [newDancers, returningDancers], description };
  });

  return (
    <Section title={t('dancers.title')} note={t('dancers.note')}>
      <Card className="gap-3 p-4">
        <Figures
          figures={[
            { label: t('dancers.new'), value: insights.newDancers },
            { label: t('dancers.returning'), value: insights.returningDancers },
          ]}
        />
        <BarChart bars={bars} legend={[t('dancers.firstVisit'), t('dancers.cameBack')]} />
      </Card>
    </Section>
  );
}

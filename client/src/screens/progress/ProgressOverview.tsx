import type { ProgressSummary } from '@eightcount/contract/schemas/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from '../../components/charts/BarChart';
import { Figures } from '../../components/charts/Figures';
import { Card } from '../../components/layout/Card';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';

function Streak({ streakWeeks, hasEntryThisWeek }: ProgressSummary): ReactNode {
  const { t } = useTranslation('progress');
  const isRunning = streakWeeks > 0;
  const nudge = isRunning ? t('streak.keep') : t('streak.start');

  return (
    <View className="flex-row items-center gap-3 border-b border-line pb-4">
      <View className={`h-14 w-14 items-center justify-center rounded-full ${isRunning ? 'bg-accent' : 'bg-panel'}`}>
        <Icon name="fire" size={34} color={isRunning ? 'on-accent' : 'ink'} />
      </View>
      <View className="flex-1">
        <Text variant="heading">{isRunning ? t('streak.weeks', { count: streakWeeks }) : t('streak.none')}</Text>
        <Text variant="detail">{hasEntryThisWeek ? t('streak.safe') : nudge}</Text>
      </View>
    </View>
  );
}

export function ProgressOverview({ summary }: { summary: ProgressSummary }): ReactNode {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const bars = summary.weeks.map(({ monday, classes }) => {
    const label = format.dateAs(monday, { day: 'numeric', month: 'short' });
    return { label, values: [classes], description: t('classesInWeek', { count: classes, monday: label }) };
  });

  return (
    <>
      <Card className="gap-4 p-4">
        <Streak {...summary} />
        <Figures
          figures={[
            { label: t('classesAttended'), value: summary.classesAttended },
            { label: t('videosPractised'), value: summary.videosPractised },
            { label: t('practiceMinutes'), value: summary.practiceMinutes },
          ]}
        />
      </Card>
      {summary.classesAttended > 0 && (
        <Card>
          <Text variant="strong" role="heading">
            {t('classesAWeek')}
          </Text>
          <BarChart bars={bars} />
        </Card>
      )}
    </>
  );
}

import type { Insights } from '@eightcount/contract/schemas/reports';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { today } from '../../core/wallClock';
import { useInsights } from '../../hooks/reports';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { PeriodPicker } from './PeriodPicker';
import { periodNamed } from './periods';
import { DancersCard, TakingsCard } from './TrendCards';
import { ClassRanking, TurnoutCard } from './TurnoutCards';

function InsightCards({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation('reports');
  const hasMoney = insights.paidCents > 0 || insights.refundedCents > 0;
  const hasSessions = insights.turnout.sessions > 0;
  if (!hasMoney && !hasSessions) return <EmptyState icon="chart-bar" text={t('insights.empty')} />;

  return (
    <>
      {hasMoney && <TakingsCard insights={insights} />}
      {hasSessions && <TurnoutCard turnout={insights.turnout} />}
      {hasSessions && <ClassRanking classes={insights.classes} />}
      {insights.turnout.attended > 0 && <DancersCard insights={insights} />}
    </>
  );
}

function StudioInsights({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('reports');
  const { navigate } = useNavigation();
  const studioToday = today(studio.utcOffsetMin);
  const [period, setPeriod] = useState(periodNamed('twelveWeeks', studioToday));
  const insights = useInsights(studio.id, period.range);

  return (
    <Screen title={t('insights.title')} onRefresh={insights.refetch}>
      <PeriodPicker period={period} today={studioToday} onChange={setPeriod} />
      <Loaded from={insights}>{(loaded) => <InsightCards insights={loaded} />}</Loaded>
      <MenuGroup>
        <LinkRow
          icon="movie-open-star-outline"
          label={t('videos.title')}
          detail={t('videos.teaser')}
          onPress={() => navigate('VideoInsights', { studioId: studio.id })}
        />
      </MenuGroup>
    </Screen>
  );
}

export function InsightsScreen({ route }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation('reports');
  return (
    <LoadedScreen title={t('insights.title')} from={useStudio(route.params.studioId)}>
      {(studio) => <StudioInsights studio={studio} />}
    </LoadedScreen>
  );
}

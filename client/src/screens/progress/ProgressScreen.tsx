import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { useUnsentPracticeCount } from '../../hooks/practice';
import { useProgressSummary, useTimeline } from '../../hooks/progress';
import { useRefreshAll } from '../../hooks/serverData';
import type { ScreenProps } from '../../routes/params';
import { ProgressOverview } from './ProgressOverview';
import { TimelineEntry } from './TimelineEntry';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const format = useFormat();
  const summary = useProgressSummary();
  const timeline = useTimeline();
  const refresh = useRefreshAll();
  const unsent = useUnsentPracticeCount();

  const header = (
    <>
      {unsent > 0 && <Notice text={t('unsent', { count: unsent })} />}
      {/* While neither has loaded, the list's one spinner or error speaks for both. */}
      {(summary.data ?? timeline.data) && (
        <Loaded from={summary}>{(loaded) => <ProgressOverview summary={loaded} />}</Loaded>
      )}
    </>
  );
  const findClass = { label: t('common:findClass'), onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }) };

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('note.add')} onPress={() => navigation.navigate('ProgressNote', {})} />}
    >
      <PagedList
        from={timeline}
        onRefresh={refresh}
        header={header}
        groupOf={(entry) => format.dateAs(wallClock(entry.at), { month: 'long', year: 'numeric' })}
        renderItem={(entry) => <TimelineEntry entry={entry} />}
        empty={{ icon: 'shoe-sneaker', text: t('empty'), action: findClass }}
      />
    </Screen>
  );
}

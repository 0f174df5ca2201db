import type { Roster } from '@eightcount/contract/schemas/door';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { SearchBox } from '../../components/inputs/TextBox';
import { GUTTER } from '../../components/layout/Screen';
import { SessionBadges } from '../../components/sessions/SessionBadges';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { DoorSummary } from './DoorSummary';
import { toRosterLines, type RosterLine } from './rosterLines';
import { RosterRow } from './RosterRow';

const SEARCHABLE_FROM = 8;

export function RosterList({ roster, refresh }: { roster: Roster; refresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation('door');
  const { locale } = useFormat();
  const [typed, setTyped] = useState('');
  const isSearchable = roster.items.length >= SEARCHABLE_FROM || typed !== '';

  function renderLine({ item }: { item: RosterLine }): ReactElement {
    if (item.kind === 'heading') {
      return (
        <Text variant="heading" className="pb-2 pt-4">
          {t(`roster.${item.id}`)} · {item.count}
        </Text>
      );
    }
    // The key keeps a recycled row from taking over another dancer's pending tick.
    return (
      <RosterRow key={item.id} entry={item.entry} place={item.place} isListOpen={roster.whyListIsClosed === null} />
    );
  }

  return (
    <FlashList
      data={toRosterLines(roster.items, typed, locale)}
      keyExtractor={(line) => line.id}
      getItemType={(line) => line.kind}
      renderItem={renderLine}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      refreshControl={<PullToRefresh refresh={refresh} />}
      ListHeaderComponent={
        <View className="gap-3">
          {/* While searching, the matches need the room above the keyboard. */}
          {typed === '' && <DoorSummary roster={roster} badges={<SessionBadges session={roster.session} />} />}
          {roster.whyListIsClosed && roster.items.length > 0 && <Notice text={t(`errors.${roster.whyListIsClosed}`)} />}
          {isSearchable && <SearchBox label={t('roster.search')} value={typed} onChangeText={setTyped} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState icon="account-group-outline" text={t(typed ? 'roster.noMatch' : 'roster.empty')} />
      }
    />
  );
}

import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { Loaded, Spinner } from '../feedback/Loaded';
import { PullToRefresh } from '../feedback/PullToRefresh';
import { Text } from '../text/Text';
import { GUTTER } from './Screen';

const GAP = 12;

interface Props<Item> {
  from: UseInfiniteQueryResult<Item[]>;
  renderItem(item: Item): ReactNode;
  /** Names an item's group, such as its day. The name stands above the group's first item. */
  groupOf?: (item: Item) => string;
  header?: ReactElement;
  empty: EmptyStateProps;
  /** More than one makes a grid, which has no groups. */
  columns?: number;
  /** For a pull that reloads more than the list. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list with all its states. Put it in a `Screen` that doesn't scroll. */
export function PagedList<Item extends { id: string }>({
  from,
  renderItem,
  groupOf,
  header,
  empty,
  columns = 1,
  onRefresh = from.refetch,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const { data: items = [], hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = from;
  const cellPadding = { paddingHorizontal: columns > 1 ? GAP / 2 : 0 };

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const previous = items[index - 1];
    const opensGroup = groupOf && (!previous || groupOf(previous) !== groupOf(item));
    return (
      <View className="gap-2 pb-3" style={cellPadding}>
        {opensGroup && (
          <Text variant="heading" className={previous ? 'pt-2' : ''}>
            {groupOf(item)}
          </Text>
        )}
        {renderItem(item)}
      </View>
    );
  }

  const retry = isFetchNextPageError ? <Button kind="link" label={t('retry')} onPress={fetchNextPage} /> : null;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      numColumns={columns}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      // Otherwise an item that is added at the top would appear out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER - cellPadding.paddingHorizontal, paddingVertical: 8 }}
      refreshControl={<PullToRefresh refresh={onRefresh} />}
      ListHeaderComponent={
        header && (
          <View className="gap-4 pb-4" style={cellPadding}>
            {header}
          </View>
        )
      }
      ListEmptyComponent={<Loaded from={from}>{() => <EmptyState {...empty} />}</Loaded>}
      ListFooterComponent={isFetchingNextPage ? <Spinner /> : retry}
    />
  );
}

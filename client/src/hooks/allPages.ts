import { useEffect } from 'react';
import type { PagedData } from './serverData';

/** Keeps loading until the list is whole, for a view that can't ask for more as it scrolls. */
export function useAllPages<Item>(list: PagedData<Item>): PagedData<Item> {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = list;

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return list;
}

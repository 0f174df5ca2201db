import type { AnyInput, InputOf, ReplyOf, Route } from '@eightcount/contract/route';
import type { Page } from '@eightcount/contract/schemas/common';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showFailure } from '../core/toast';
import { send, type Call } from '../services/api';

export type Data<Value> = UseQueryResult<Value>;
export type PagedData<Item> = UseInfiniteQueryResult<Item[]>;
export type Change<Input = void, Reply = void> = UseMutationResult<Reply, Error, Input>;

interface DataOptions {
  /** Stored on the phone, to open without a connection. */
  keepOffline?: boolean;
  /** Shows the last result while that of a new input loads. */
  keepPrevious?: boolean;
  /** Reloads only when asked to, as a feed that must not jump. */
  isSteady?: boolean;
  /** Something that is always mounted reloads it, so a new reader need not. */
  isKeptFresh?: boolean;
  refreshEveryMs?: number;
}

export function keyOf<R extends Route>({ route }: Call<R>, input?: InputOf<R> | null): QueryKey {
  return input === undefined ? [route.path] : [route.path, input];
}

function toQueryOptions({ keepOffline, keepPrevious, isSteady, isKeptFresh, refreshEveryMs }: DataOptions): object {
  return {
    meta: { keepOffline, isSteady },
    refetchInterval: refreshEveryMs,
    ...(keepOffline && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(isKeptFresh && { refetchOnMount: false }),
    ...(isSteady && { staleTime: Infinity }),
  };
}

/** Loads a route's reply. With a null input, it waits. */
export function useData<R extends Route>(
  call: Call<R>,
  input: InputOf<R> | null,
  options: DataOptions = {},
): Data<ReplyOf<R>> {
  return useQuery({
    ...toQueryOptions(options),
    queryKey: keyOf(call, input),
    queryFn: input ? () => send(call.route, input as AnyInput) : skipToken,
  });
}

/** Loads a route's reply ahead of need, and stores it on the phone for `useData` to find. */
export function keepOffline<R extends Route>(
  client: QueryClient,
  call: Call<R>,
  input: InputOf<R>,
): Promise<ReplyOf<R>> {
  return client.fetchQuery({
    ...toQueryOptions({ keepOffline: true }),
    queryKey: keyOf(call, input),
    queryFn: () => send(call.route, input as AnyInput),
  });
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap((page) => page.items);

/** Loads a list page by page, as one array. */
export function usePagedData<R extends Route>(
  call: Call<R>,
  input: InputOf<R> | null,
  options: DataOptions = {},
): PagedData<ItemOf<R>> {
  function loadPage({ pageParam }: { pageParam: string | null }): Promise<Page<ItemOf<R>>> {
    const { params, query } = input as AnyInput;
    return send(call.route, { params, query: { ...query, cursor: pageParam ?? undefined } }) as Promise<
      Page<ItemOf<R>>
    >;
  }

  return useInfiniteQuery({
    ...toQueryOptions(options),
    queryKey: [...keyOf(call, input), 'pages'],
    queryFn: input ? loadPage : skipToken,
    initialPageParam: null,
    getNextPageParam: (page: Page<ItemOf<R>>) => page.nextCursor,
    select: allItems<ItemOf<R>>,
  });
}

/** Reloads what is on screen, and marks the rest to reload when it is shown. */
export async function refreshData(client: QueryClient): Promise<void> {
  const unsteady: QueryFilters = { predicate: (query) => !query.meta?.isSteady };
  // A first load that is under way wouldn't restart by itself, and its answer may be from before the change.
  await client.cancelQueries(unsteady);
  await client.invalidateQueries(unsteady);
}

export function useRefreshAll(): () => Promise<void> {
  const client = useQueryClient();
  return () => refreshData(client);
}

interface ChangeOptions<Input, Reply> {
  /** For a form, which shows the failure beside its button. Otherwise a toast does. */
  showsOwnFailure?: boolean;
  onSuccess?: (reply: Reply, input: Input) => void;
}

/** Changes something on the server, then refreshes all data, so that no screen can be left stale. */
export function useChange<Input = void, Reply = void>(
  change: (input: Input) => Promise<Reply>,
  { showsOwnFailure, onSuccess }: ChangeOptions<Input, Reply> = {},
): Change<Input, Reply> {
  const client = useQueryClient();
  return useMutation<Reply, Error, Input>({
    mutationFn: (input: Input) => change(input),
    onSuccess,
    onError: showsOwnFailure ? undefined : showFailure,
    onSettled: () => void refreshData(client),
  });
}

import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { ReadContext } from '@/db/context';
import type { PageCursor, ResultPage } from '@/db/paging';

import { LOCAL_QUERY_KEY } from './query-client';
import { useRuntime } from './use-runtime';
import { useShop } from './use-shop';

/** Returns a function that builds the context for reading as the current member. */
export function useReadContext(): () => ReadContext {
  const { database, clock } = useRuntime();
  const { member } = useShop();
  return () => ({ database, actor: member, now: clock.getTime() });
}

/** A screen beneath the top one does not subscribe, and so reruns its queries only when it is shown again. */
function useSharedOptions(key: QueryKey): { queryKey: QueryKey; staleTime: number; subscribed: boolean } {
  const { member } = useShop();
  return {
    queryKey: [LOCAL_QUERY_KEY, member.id, member.role, ...key],
    staleTime: Infinity,
    subscribed: useIsFocused(),
  };
}

/** Runs `read` as the current member. `key` names the query and lists every value that `read` closes over. */
export function useLocalQuery<Result>(
  key: QueryKey,
  read: (context: ReadContext) => Result,
): UseQueryResult<Result> {
  const getContext = useReadContext();
  return useQuery({
    ...useSharedOptions(key),
    queryFn: () => read(getContext()),
    placeholderData: keepPreviousData,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** The paged form of `useLocalQuery`; its data is the items of all loaded pages. */
export function useLocalPages<Item, Cursor = PageCursor>(
  key: QueryKey,
  readPage: (context: ReadContext, cursor: Cursor | null) => ResultPage<Item, Cursor>,
): UseInfiniteQueryResult<Item[]> {
  const getContext = useReadContext();
  return useInfiniteQuery<ResultPage<Item, Cursor>, Error, Item[], QueryKey, { cursor: Cursor | null }>({
    ...useSharedOptions(key),
    queryFn: ({ pageParam }) => readPage(getContext(), pageParam.cursor),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

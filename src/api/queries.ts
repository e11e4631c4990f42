import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryRoots, type QueryRoot } from '../constants/queryRoots';
import { useIsOffline } from '../offline/connectivity';

export interface Page {
  items: unknown[];
  nextCursor?: string | null;
}

interface PagedQueryOptions<P extends Page> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<P>;
  enabled?: boolean;
  /** Shows the previous key's items while a new key loads. Offline nothing loads, so they are not shown. */
  keepsPreviousData?: boolean;
}

/** The first page's fields, such as `totalCount`, with the items of every loaded page. */
function mergePages<P extends Page>({ pages }: InfiniteData<P, unknown>): P {
  return { ...(pages[0] as P), items: pages.flatMap((page) => page.items) };
}

export function usePagedQuery<P extends Page>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousData,
}: PagedQueryOptions<P>) {
  const isOffline = useIsOffline();
  return useInfiniteQuery<P, Error, P, QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    enabled,
    placeholderData: keepsPreviousData && !isOffline ? keepPreviousData : undefined,
  });
}

/** Returns a function that refetches the visible queries of the given resources and marks the others stale. */
export function useInvalidateQueries() {
  const queryClient = useQueryClient();
  return useCallback(
    async (...roots: QueryRoot[]) => {
      await Promise.all(roots.map((root) => queryClient.invalidateQueries({ queryKey: queryRoots[root] })));
    },
    [queryClient],
  );
}

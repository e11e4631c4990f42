import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

interface ListedItem {
  id: string;
}

/** The item's copy in the most recently loaded list under `listKey` that has one. */
export function findListedItem<Item extends ListedItem>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<InfiniteData<{ items: Item[] }>>(queryKey)?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === itemId);
}

/** Replaces the cached detail of each item that has one. Offline, it would otherwise be older than its list row. */
export function updateCachedDetails<Item extends ListedItem>(
  queryClient: QueryClient,
  items: Item[],
  buildDetailKey: (itemId: string) => QueryKey,
): void {
  for (const item of items) {
    queryClient.setQueryData<Item>(buildDetailKey(item.id), (cachedItem) => cachedItem && item);
  }
}

import { useEffect } from 'react';

import { useRecordList } from '../../api/records';
import { useIsOffline } from '../../hooks';
import { matchesQuery } from '../../utils';

/** The list loads this many clients without being scrolled, so that a note can be written for them offline. */
const PRELOADED_CLIENT_COUNT = 300;

/** Searches on the server, or in the cached copy of the list while offline. */
export function useClientSearch(nameQuery: string) {
  const isOffline = useIsOffline();
  const records = useRecordList(isOffline ? '' : nameQuery);
  const { data, hasNextPage, fetchNextPage, fetchStatus, isError } = records;
  const loadedCount = data?.items.length ?? 0;
  const canPreload = !nameQuery && hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canPreload && loadedCount < PRELOADED_CLIENT_COUNT) {
      void fetchNextPage();
    }
  }, [canPreload, loadedCount, fetchNextPage]);

  if (!isOffline || !data) {
    return records;
  }
  const items = data.items.filter(({ client }) => matchesQuery(client.fullName, nameQuery));
  return { ...records, data: { ...data, items } };
}

import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

/**
 * Calls `sync` with each response of `query`, one call at a time, and never with data restored from the cache.
 * `signal` aborts when a newer response arrives or the session ends. The next response repeats a failed call.
 */
export function useSyncOnFetch<Data>(
  { data, dataUpdatedAt }: UseQueryResult<Data>,
  sync: (data: Data, signal: AbortSignal) => Promise<void>,
): void {
  const [mountedAt] = useState(Date.now);
  const { mutate } = useMutation({
    scope: { id: useId() },
    mutationFn: (parameters: Parameters<typeof sync>) => sync(...parameters),
  });

  useEffect(() => {
    const abortController = new AbortController();
    if (data !== undefined && dataUpdatedAt >= mountedAt) {
      mutate([data, abortController.signal]);
    }
    return () => abortController.abort();
  }, [data, dataUpdatedAt, mountedAt, mutate]);
}

import { focusManager, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, queryRoots, resolveApiUrl, type QueryRoot } from '../api';
import { useSession } from '../auth';
import { useIsOffline } from '../hooks';
import { openEventSocket, type Resource } from './eventSocket';

const AFFECTED_ROOTS: Record<Resource, QueryRoot[]> = {
  appointment: ['appointments', 'calendar', 'dashboard', 'ledger', 'records', 'reminders', 'reports', 'slots'],
  notification: ['notifications'],
  program: ['programs'],
  ticket: ['tickets'],
};

function refetchRoots(queryClient: QueryClient, roots: QueryRoot[] = []): void {
  roots.forEach(async (root) => {
    const queryKey = queryRoots[root];
    // Invalidation joins a query's first fetch instead of restarting it, and that response can predate the change.
    if (queryClient.isFetching({ queryKey, predicate: (query) => query.state.data === undefined }) > 0) {
      await queryClient.invalidateQueries({ queryKey });
    }
    await queryClient.invalidateQueries({ queryKey });
  });
}

/** Keeps one WebSocket open while the app is online, and refetches whatever its events affect. */
export function useEventSocket(): void {
  const queryClient = useQueryClient();
  const token = useSession().session?.token;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!token || isOffline) {
      return;
    }
    const socket = openEventSocket({
      url: resolveApiUrl('/ws').replace(/^http/, 'ws'),
      token,
      onReady: () => refetchRoots(queryClient, Object.values(AFFECTED_ROOTS).flat()),
      onChange: (resource) => refetchRoots(queryClient, AFFECTED_ROOTS[resource]),
      // The 401 of any request ends the session.
      onUnauthenticated: () => api.get('/users/me').catch(() => undefined),
    });
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        socket.checkConnection();
      }
    });
    return () => {
      unsubscribeFromFocus();
      socket.close();
    };
  }, [queryClient, token, isOffline]);
}

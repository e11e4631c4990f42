import { useQuery } from '@tanstack/react-query';

import { api, queryRoots, type Schema } from '.';

export type Dashboard = Schema<'DashboardRead'>;

/** Appointments end and days change without any event from the server. */
const REFETCH_INTERVAL_MS = 60_000;

export function useDashboard() {
  return useQuery({
    queryKey: queryRoots.dashboard,
    queryFn: ({ signal }) => api.get('/dashboard', { signal }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

import { useQuery } from '@tanstack/react-query';

import { api, getServerNow, queryRoots } from '.';
import { toDateKey } from '../utils/dates';

/** Appointments end and days change without any event from the server. */
const REFETCH_INTERVAL_MS = 60_000;

/** `date` is the day that `today` and `monthIncome` refer to. A cached copy can be from an earlier day. */
export function useDashboard() {
  return useQuery({
    queryKey: queryRoots.dashboard,
    queryFn: async ({ signal }) => ({ ...(await api.get('/dashboard', { signal })), date: toDateKey(getServerNow()) }),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

import { useQuery } from '@tanstack/react-query';

import { api, queryRoots, type Schema } from '.';

export type Report = Schema<'ReportRead'>;

export function useReport(month: string) {
  return useQuery({
    queryKey: [...queryRoots.reports, month],
    queryFn: ({ signal }) => api.get('/reports/{month}', { path: { month }, signal }),
  });
}

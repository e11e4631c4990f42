import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, type Schema } from '.';

export type WeeklyHours = Schema<'WeeklyHours'>;
export type WorkingRange = Schema<'WorkingRange'>;
export type RangePreview = Schema<'RangePreview'>;

export function useWorkingHours() {
  return useQuery({
    queryKey: queryRoots.workingHours,
    queryFn: ({ signal }) => api.get('/working-hours', { signal }),
  });
}

export function useWorkingHoursPreview(hours: WeeklyHours) {
  return useQuery({
    queryKey: [...queryRoots.workingHours, 'preview', hours],
    queryFn: ({ signal }) => api.post('/working-hours/preview', { body: hours, signal }),
    placeholderData: keepPreviousData,
    // Every edit makes a new key, which would otherwise stay in the persisted cache.
    gcTime: 0,
  });
}

export function useSaveWorkingHours() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: WeeklyHours) => api.put('/working-hours', { body }),
    onSuccess: (_, hours) => {
      queryClient.setQueryData(queryRoots.workingHours, hours);
      void invalidate('calendar', 'slots', 'profile', 'dietitians', 'dashboard');
    },
  });
}

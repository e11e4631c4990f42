import { useMutation, useQuery } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, type Schema } from '.';

export type CalendarWeek = Schema<'CalendarWeekRead'>;
export type Block = Schema<'BlockRead'>;

/** `weekStart` is a Monday, as "yyyy-MM-dd". */
export function useCalendarWeek(weekStart: string) {
  return useQuery({
    queryKey: [...queryRoots.calendar, weekStart],
    queryFn: ({ signal }) => api.get('/calendar', { query: { weekStart }, signal }),
  });
}

/** Also runs after a failure, because a request that timed out may still have been applied. */
function useInvalidateSchedule() {
  const invalidate = useInvalidateQueries();
  return () => {
    void invalidate('calendar', 'slots', 'dietitians');
  };
}

export function useCreateBlock() {
  return useMutation({
    mutationFn: (body: Schema<'BlockCreate'>) => api.post('/blocks', { body }),
    onSettled: useInvalidateSchedule(),
  });
}

export function useDeleteBlock() {
  return useMutation({
    mutationFn: (blockId: string) => api.delete('/blocks/{block_id}', { path: { block_id: blockId } }),
    onSettled: useInvalidateSchedule(),
  });
}

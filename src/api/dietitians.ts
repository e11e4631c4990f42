import { useQuery } from '@tanstack/react-query';

import { api, queryRoots, usePagedQuery, type QueryParameters } from '.';

export type DietitianSearch = Omit<NonNullable<QueryParameters<'/dietitians'>>, 'cursor' | 'limit'>;

export function useDietitianSearch(search: DietitianSearch) {
  return usePagedQuery({
    queryKey: [...queryRoots.dietitians, 'search', search],
    fetchPage: (cursor, signal) => api.get('/dietitians', { query: { ...search, cursor }, signal }),
    keepsPreviousData: true,
  });
}

export function useDietitian(dietitianId: string) {
  return useQuery({
    queryKey: [...queryRoots.dietitians, dietitianId],
    queryFn: ({ signal }) => api.get('/dietitians/{dietitian_id}', { path: { dietitian_id: dietitianId }, signal }),
  });
}

export function useDietitianReviews(dietitianId: string) {
  return usePagedQuery({
    queryKey: [...queryRoots.dietitians, dietitianId, 'reviews'],
    fetchPage: (cursor, signal) =>
      api.get('/dietitians/{dietitian_id}/reviews', { path: { dietitian_id: dietitianId }, query: { cursor }, signal }),
  });
}

export function useSlots(dietitianId: string, ignoredAppointmentId?: string) {
  return useQuery({
    queryKey: [...queryRoots.slots, dietitianId, { ignoredAppointmentId }],
    queryFn: ({ signal }) =>
      api.get('/dietitians/{dietitian_id}/slots', {
        path: { dietitian_id: dietitianId },
        query: { ignoredAppointmentId },
        signal,
      }),
  });
}

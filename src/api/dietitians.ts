import { useMutation, useQuery } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type QueryParameters, type Schema } from '.';
import { useIsOffline } from '../offline/connectivity';

export type DietitianSearch = Omit<NonNullable<QueryParameters<'/dietitians'>>, 'cursor' | 'limit'>;

export function useDietitianSearch(search: DietitianSearch) {
  const isOffline = useIsOffline();
  return usePagedQuery({
    queryKey: [...queryRoots.dietitians, 'search', search],
    fetchPage: (cursor, signal) => api.get('/dietitians', { query: { ...search, cursor }, signal }),
    // Offline, the previous filters' results would stay on screen indefinitely.
    keepsPreviousData: !isOffline,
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

export function useBookAppointment() {
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'AppointmentCreate'>) => api.post('/appointments', { body }),
    // A refusal also means that the slots or the profile on screen are out of date.
    onSettled() {
      void invalidate('appointments', 'slots', 'dietitians');
    },
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, queryRoots, useInvalidateQueries, usePagedQuery, type QueryParameters, type Schema } from '.';
import { findListedItem, updateCachedDetails } from './listedItems';

export type Appointment = Schema<'AppointmentRead'>;
export type AppointmentAction = Schema<'AppointmentAction'>;
export type AppointmentFilter = Omit<QueryParameters<'/appointments'>, 'cursor'>;

const STATUS_ACTION_PATHS = {
  confirm: '/appointments/{appointment_id}/confirm',
  decline: '/appointments/{appointment_id}/decline',
  complete: '/appointments/{appointment_id}/complete',
  no_show: '/appointments/{appointment_id}/no-show',
} as const;

/** The dietitian's actions that take no input. */
export type StatusAction = keyof typeof STATUS_ACTION_PATHS;

const LIST_KEY = [...queryRoots.appointments, 'list'];

const buildDetailKey = (appointmentId: string) => [...queryRoots.appointments, appointmentId];

export function useAppointments(filter: AppointmentFilter) {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: [...LIST_KEY, filter],
    async fetchPage(cursor, signal) {
      const page = await api.get('/appointments', { query: { ...filter, cursor }, signal });
      updateCachedDetails(queryClient, page.items, buildDetailKey);
      return page;
    },
  });
}

export function useAppointment(appointmentId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildDetailKey(appointmentId),
    queryFn: ({ signal }) =>
      api.get('/appointments/{appointment_id}', { path: { appointment_id: appointmentId }, signal }),
    initialData: () => findListedItem<Appointment>(queryClient, LIST_KEY, appointmentId),
  });
}

function useAppointmentMutation<Variables>(mutationFn: (variables: Variables) => Promise<Appointment>) {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  const refreshViews = () =>
    invalidate(
      'appointments',
      'calendar',
      'dashboard',
      'dietitians',
      'ledger',
      'records',
      'reminders',
      'reports',
      'slots',
    );

  return useMutation({
    mutationFn,
    // Staying pending until the lists are fresh keeps an outdated row's buttons disabled.
    onSuccess: (appointment) => {
      queryClient.setQueryData(buildDetailKey(appointment.id), appointment);
      return refreshViews();
    },
    // A refusal usually means that the screen is out of date.
    onError: () => {
      void refreshViews();
    },
  });
}

export function useBookAppointment() {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateQueries();
  return useMutation({
    mutationFn: (body: Schema<'AppointmentCreate'>) => api.post('/appointments', { body }),
    onSuccess: (appointment) => queryClient.setQueryData(buildDetailKey(appointment.id), appointment),
    // A refusal also means that the slots or the profile on screen are out of date.
    onSettled() {
      void invalidate('appointments', 'slots', 'dietitians');
    },
  });
}

export function useChangeStatus({ id, start }: Appointment) {
  const path = { appointment_id: id };
  return useAppointmentMutation((action: StatusAction) =>
    action === 'confirm'
      ? api.post(STATUS_ACTION_PATHS.confirm, { path, body: { start } })
      : api.post(STATUS_ACTION_PATHS[action], { path }),
  );
}

export function useCancelAppointment(appointmentId: string) {
  return useAppointmentMutation((body: Schema<'CancelRequest'>) =>
    api.post('/appointments/{appointment_id}/cancel', { path: { appointment_id: appointmentId }, body }),
  );
}

export function useRescheduleAppointment(appointmentId: string) {
  return useAppointmentMutation((body: Schema<'RescheduleRequest'>) =>
    api.post('/appointments/{appointment_id}/reschedule', { path: { appointment_id: appointmentId }, body }),
  );
}

export function useBookFollowUp(recordId: string) {
  return useAppointmentMutation((body: Schema<'FollowUpCreate'>) =>
    api.post('/records/{record_id}/appointments', { path: { record_id: recordId }, body }),
  );
}

export function useSaveReview(appointmentId: string) {
  return useAppointmentMutation((body: Schema<'ReviewUpdate'>) =>
    api.put('/appointments/{appointment_id}/review', { path: { appointment_id: appointmentId }, body }),
  );
}

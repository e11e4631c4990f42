import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkNotificationsRead, type Notification } from '../api/notifications';

export type NotificationTarget = Partial<Pick<Notification, 'id' | 'appointmentId' | 'programId' | 'ticketId'>>;

/** The form of a target that a system notification can carry: strings only. */
export function serializeTarget({
  id,
  appointmentId,
  programId,
  ticketId,
}: NotificationTarget): Record<string, string> {
  const entries = Object.entries({ id, appointmentId, programId, ticketId });
  return Object.fromEntries(entries.filter((entry): entry is [string, string] => Boolean(entry[1])));
}

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    ({ id, appointmentId, programId, ticketId }) => {
      if (id) {
        markRead({ id });
      }
      if (appointmentId) {
        navigation.navigate('AppointmentDetail', { appointmentId });
      } else if (programId) {
        navigation.navigate('Program', { programId });
      } else if (ticketId) {
        navigation.navigate('Ticket', { ticketId });
      } else {
        navigation.navigate('Inbox');
      }
    },
    [navigation, markRead],
  );
}

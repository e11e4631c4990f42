import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schema } from '../../api';
import { formatDateTime, formatPersonName } from '../../utils';
import { Avatar, BottomSheet, Button, ListGroup, ListRow, Notice } from '..';

export type ConflictingAppointment = Schema<'ConflictingAppointment'>;

interface ConflictsSheetProps {
  title: string;
  appointments: ConflictingAppointment[];
  onDismiss(): void;
}

/** Hides while one of its appointments is open, and returns so that the user can go on to the next. */
export function ConflictsSheet({ title, appointments, onDismiss }: ConflictsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <BottomSheet
      isVisible={isFocused && appointments.length > 0}
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.done')} onPress={onDismiss} />}
    >
      <Notice tone="warning" message={t('calendar.conflicts', { count: appointments.length })} />
      <ListGroup>
        {appointments.map(({ id, start, client }) => (
          <ListRow
            key={id}
            leading={<Avatar name={client.fullName} photoUrl={client.photoUrl} size={40} />}
            title={formatPersonName(client)}
            subtitle={formatDateTime(start)}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

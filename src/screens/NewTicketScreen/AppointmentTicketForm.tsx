import { useTranslation } from 'react-i18next';

import { useAppointment } from '../../api/appointments';
import { Avatar, ListGroup, ListRow, Notice, QueryView, Screen } from '../../components';
import { formatDateTime, formatDietitianName } from '../../utils';
import { TicketForm } from './TicketForm';

/** A client's request to cancel after the cancellation deadline. */
export function AppointmentTicketForm({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);

  if (!query.data) {
    return (
      <Screen title={t('support.newTicket')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { dietitian, start, mode } = query.data;
  const time = formatDateTime(start);
  return (
    <TicketForm
      appointmentId={appointmentId}
      initialValues={{
        subject: t('support.form.cancellationSubject'),
        message: t('support.form.cancellationMessage', { time }),
      }}
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} size={40} />}
          title={formatDietitianName(dietitian)}
          subtitle={`${time} · ${t(`common.mode.${mode}`)}`}
        />
      </ListGroup>
      <Notice tone="info" message={t('support.form.cancellationHint')} />
    </TicketForm>
  );
}

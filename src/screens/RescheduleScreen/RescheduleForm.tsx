import { useTranslation } from 'react-i18next';

import { useRescheduleAppointment, type Appointment } from '../../api/appointments';
import { useVerifiedAction } from '../../auth';
import { Avatar, Button, ListRow, Notice, Screen, useSnackbar } from '../../components';
import { SlotFooter, useSlotSubmission } from '../../components/appointments';
import { SlotPicker } from '../../components/SlotPicker';
import { formatDateTime } from '../../utils';
import { formatOtherPartyName } from '../../utils/appointments';

interface RescheduleFormProps {
  appointment: Appointment;
  onDone(): void;
}

export function RescheduleForm({ appointment, onDone }: RescheduleFormProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const runVerified = useVerifiedAction();
  const mutation = useRescheduleAppointment(appointment.id);
  const { start, selectStart, submit, isSubmitting, errorMessage } = useSlotSubmission(async (newStart) => {
    const result = await runVerified('cancel_appointment', () => mutation.mutateAsync({ start: newStart }));
    if (result.isCompleted) {
      showMessage(t('appointments.results.reschedule'));
      onDone();
    }
  });

  const { dietitian } = appointment;
  const shiftMs = start === null ? null : Date.parse(start) - Date.parse(appointment.start);
  const isCurrentTime = shiftMs === 0 && !isSubmitting;

  const footer = (
    <SlotFooter
      start={start}
      price={appointment.price}
      cancelDeadline={shiftMs === null ? null : new Date(Date.parse(appointment.cancelDeadline) + shiftMs)}
      errorMessage={errorMessage}
    >
      <Button
        label={t(isCurrentTime ? 'appointments.reschedule.sameTime' : 'appointments.reschedule.submit')}
        isLoading={isSubmitting}
        isDisabled={start === null || isCurrentTime}
        requiresNetwork
        onPress={submit}
      />
    </SlotFooter>
  );

  return (
    <Screen title={t('appointments.reschedule.title')} footer={footer}>
      <ListRow
        leading={<Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} />}
        title={formatOtherPartyName(appointment, 'client')}
        subtitle={t('appointments.reschedule.currentTime', { time: formatDateTime(appointment.start) })}
      />
      <Notice tone="warning" message={t('appointments.reschedule.notice')} />
      <SlotPicker dietitianId={dietitian.id} movedAppointment={appointment} value={start} onChange={selectStart} />
    </Screen>
  );
}

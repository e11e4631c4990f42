import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCancelAppointment, type Appointment } from '../../api/appointments';
import { useCurrentUser, useVerifiedAction } from '../../auth';
import { useConfirmDiscard, useForm } from '../../hooks';
import { createTextSchema, formatDateTime } from '../../utils';
import { formatOtherPartyName } from '../../utils/appointments';
import { BottomSheet } from '../BottomSheet';
import { useSnackbar } from '../SnackbarProvider';
import { SubmitButton } from '../SubmitButton';
import { Text } from '../Text';
import { TextField } from '../TextField';

const MAX_REASON_LENGTH = 500;

interface CancelSheetProps {
  appointment: Appointment;
  onDismiss(): void;
}

export function CancelSheet({ appointment, onDismiss }: CancelSheetProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { showMessage } = useSnackbar();
  const runVerified = useVerifiedAction();
  const mutation = useCancelAppointment(appointment.id);
  const isReasonRequired = role === 'dietitian';

  const form = useForm({
    initialValues: { reason: '' },
    schema: z.object({
      reason: createTextSchema(MAX_REASON_LENGTH).min(
        isReasonRequired ? 1 : 0,
        t('appointments.cancel.reasonRequired'),
      ),
    }),
    async onSubmit(body) {
      const result = await runVerified('cancel_appointment', () => mutation.mutateAsync(body));
      if (result.isCompleted) {
        showMessage(t('appointments.results.cancel'));
        onDismiss();
      }
    },
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);

  return (
    <BottomSheet
      title={t('appointments.cancel.title')}
      subtitle={formatDateTime(appointment.start)}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('appointments.cancel.submit')} variant="danger" />}
    >
      <Text variant="bodySmall" color="textBody">
        {t('appointments.cancel.message', { name: formatOtherPartyName(appointment, role) })}
      </Text>
      <TextField
        label={t(isReasonRequired ? 'appointments.cancel.reason' : 'appointments.cancel.optionalReason')}
        characterLimit={MAX_REASON_LENGTH}
        multiline
        minHeight={76}
        {...form.bindText('reason')}
      />
    </BottomSheet>
  );
}

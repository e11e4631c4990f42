import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateTicket } from '../../api/tickets';
import { Button, Notice, Screen, TextField, useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard } from '../../hooks';

const MAX_SUBJECT_LENGTH = 120;
const MAX_MESSAGE_LENGTH = 5000;

interface TicketFormProps {
  initialValues?: { subject: string; message: string };
  appointmentId?: string;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function TicketForm({ initialValues = { subject: '', message: '' }, appointmentId, children }: TicketFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMessage } = useSnackbar();
  const mutation = useCreateTicket();

  const createTextSchema = (max: number) =>
    z.string().trim().min(1, t('common.validation.required')).max(max, t('common.validation.tooLong', { max }));

  const form = useForm({
    initialValues,
    schema: z.object({ subject: createTextSchema(MAX_SUBJECT_LENGTH), message: createTextSchema(MAX_MESSAGE_LENGTH) }),
    async onSubmit(values) {
      const ticket = await mutation.mutateAsync({ ...values, appointmentId });
      showMessage(t('support.form.sent'));
      allowLeaving();
      navigation.dispatch(StackActions.replace('Ticket', { ticketId: ticket.id }));
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen
      title={t('support.newTicket')}
      footer={
        <>
          <Notice message={form.submitError} />
          <Button
            label={t('support.form.submit')}
            onPress={form.submit}
            isLoading={form.isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      {children}
      <TextField
        label={t('support.form.subject')}
        placeholder={t('support.form.subjectPlaceholder')}
        characterLimit={MAX_SUBJECT_LENGTH}
        {...form.bindText('subject')}
      />
      <TextField
        label={t('support.form.message')}
        placeholder={t('support.form.messagePlaceholder')}
        hint={t('support.form.messageHint')}
        characterLimit={MAX_MESSAGE_LENGTH}
        multiline
        minHeight={160}
        {...form.bindText('message')}
      />
    </Screen>
  );
}

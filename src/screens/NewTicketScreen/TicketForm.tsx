import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCreateTicket } from '../../api/tickets';
import { Screen, SubmitButton, TextField, useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard } from '../../hooks';
import { createTextSchema } from '../../utils';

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

  const form = useForm({
    initialValues,
    schema: z.object({
      subject: createTextSchema(MAX_SUBJECT_LENGTH).min(1, t('common.validation.required')),
      message: createTextSchema(MAX_MESSAGE_LENGTH).min(1, t('common.validation.required')),
    }),
    async onSubmit(values) {
      const ticket = await mutation.mutateAsync({ ...values, appointmentId });
      showMessage(t('support.form.sent'));
      allowLeaving();
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.replace('Ticket', { ticketId: ticket.id }));
      }
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.dirty);

  return (
    <Screen title={t('support.newTicket')} footer={<SubmitButton form={form} label={t('support.form.submit')} />}>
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

import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSaveReview, type Appointment } from '../../api/appointments';
import { BottomSheet, SubmitButton, TextField, useSnackbar } from '../../components';
import { useConfirmDiscard, useForm } from '../../hooks';
import { createTextSchema } from '../../utils';
import { formatOtherPartyName } from '../../utils/appointments';
import { StarInput } from './StarInput';

const MAX_COMMENT_LENGTH = 500;

interface RateSheetProps {
  appointment: Appointment;
  onDismiss(): void;
}

export function RateSheet({ appointment, onDismiss }: RateSheetProps) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const mutation = useSaveReview(appointment.id);

  const form = useForm({
    initialValues: { stars: appointment.review?.stars ?? 0, comment: appointment.review?.comment ?? '' },
    schema: z.object({
      stars: z.number().min(1, t('reviews.starsRequired')),
      comment: createTextSchema(MAX_COMMENT_LENGTH),
    }),
    async onSubmit(review) {
      await mutation.mutateAsync(review);
      showMessage(t('reviews.saved'));
      onDismiss();
    },
  });
  const confirmDiscard = useConfirmDiscard(form.dirty);

  return (
    <BottomSheet
      title={t('reviews.title')}
      subtitle={formatOtherPartyName(appointment, 'client')}
      onDismiss={async () => (await confirmDiscard()) && onDismiss()}
      footer={<SubmitButton form={form} label={t('reviews.submit')} />}
    >
      <StarInput {...form.bindValue('stars')} />
      <TextField
        label={t('reviews.comment')}
        hint={t('reviews.commentHint')}
        characterLimit={MAX_COMMENT_LENGTH}
        multiline
        minHeight={88}
        {...form.bindText('comment')}
      />
    </BottomSheet>
  );
}

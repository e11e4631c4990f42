import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';

import { hasErrorCode } from '../../api';
import { useBookAppointment } from '../../api/appointments';
import { useDietitian, useSlots } from '../../api/dietitians';
import { useSnackbar } from '../../components';
import { useForm, useUnsavedChangesGuard } from '../../hooks';
import type { StackParamList } from '../../navigation';
import { createTextSchema } from '../../utils';
import { selectOfferedMode } from '../../utils/dietitians';

export const MAX_NOTE_LENGTH = 500;

export type BookingForm = ReturnType<typeof useBookingForm>;

export function useBookingForm(
  { dietitianId, start: initialStart, mode: initialMode }: StackParamList['Booking'],
  onBooked: (appointmentId: string) => void,
) {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const dietitianQuery = useDietitian(dietitianId);
  const slotsQuery = useSlots(dietitianId);
  const booking = useBookAppointment();
  // One id for the whole visit: after a lost response, no retry can create a second appointment.
  const [appointmentId] = useState(() => generateUuid());
  const [chosenStart, setChosenStart] = useState(initialStart ?? null);
  const [chosenMode, setMode] = useState(initialMode);

  const offer = dietitianQuery.data && selectOfferedMode(dietitianQuery.data, chosenMode);
  // Once submitted, the slot may be missing from the list because this very booking holds it.
  const isSlotUnlisted =
    booking.isIdle &&
    chosenStart !== null &&
    slotsQuery.isSuccess &&
    slotsQuery.isFetchedAfterMount &&
    !slotsQuery.data.days.some((day) => day.slots.includes(chosenStart));
  const start = isSlotUnlisted || hasErrorCode(booking.error, 'slot_taken', 'slot_invalid') ? null : chosenStart;

  const form = useForm({
    initialValues: { note: '' },
    schema: z.object({
      note: createTextSchema(MAX_NOTE_LENGTH),
    }),
    async onSubmit({ note }) {
      if (!start || !offer) {
        return;
      }
      try {
        await booking.mutateAsync({ id: appointmentId, dietitianId, start, mode: offer.mode, note });
      } catch (error) {
        // `id_conflict` means that an earlier attempt, with other values, was booked but its response was lost.
        if (!hasErrorCode(error, 'id_conflict')) {
          throw error;
        }
        showMessage(t('booking.alreadyRequested'));
      }
      allowLeaving();
      onBooked(appointmentId);
    },
  });
  const allowLeaving = useUnsavedChangesGuard(form.values.note.trim() !== '');

  function setStart(nextStart: string) {
    if (!form.isSubmitting) {
      booking.reset();
      setChosenStart(nextStart);
    }
  }

  const submitError = booking.isError ? form.submitError : undefined;
  return {
    form,
    dietitianQuery,
    offer,
    setMode,
    start,
    setStart,
    cancelNoticeMinutes: slotsQuery.data?.cancelNoticeMinutes,
    errorMessage: isSlotUnlisted ? t('errors.slot_invalid') : submitError,
  };
}

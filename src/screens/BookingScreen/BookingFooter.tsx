import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { SlotFooter } from '../../components/appointments';
import type { BookingForm } from './useBookingForm';

export function BookingFooter({ booking }: { booking: BookingForm }) {
  const { t } = useTranslation();
  const { form, start, offer, cancelNoticeMinutes, errorMessage } = booking;
  const cancelDeadline =
    start && cancelNoticeMinutes !== undefined ? subMinutes(start, cancelNoticeMinutes) : undefined;

  return (
    <SlotFooter start={start} price={offer?.price} cancelDeadline={cancelDeadline} errorMessage={errorMessage}>
      <Button
        label={t('booking.submit')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        // The client must have seen the slot and its cancellation deadline.
        isDisabled={!cancelDeadline}
        requiresNetwork
      />
    </SlotFooter>
  );
}

import { subMinutes } from 'date-fns/subMinutes';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../api';
import { Button, Notice, Text } from '../../components';
import { SlotSummary } from '../../components/SlotPicker';
import { formatRelativeDateTime } from '../../utils';
import type { BookingForm } from './useBookingForm';

const CLOCK_INTERVAL_MS = 10_000;

export function BookingFooter({ booking }: { booking: BookingForm }) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const { form, start, offer, cancelNoticeMinutes, errorMessage } = booking;
  const cancelDeadline = start && cancelNoticeMinutes !== undefined ? subMinutes(start, cancelNoticeMinutes) : null;

  function describeDeadline(deadline: Date) {
    return deadline < now
      ? ({ caption: t('booking.cancelDeadlinePassed'), captionColor: 'warning' } as const)
      : { caption: t('booking.cancelDeadline', { time: formatRelativeDateTime(deadline, now) }) };
  }

  return (
    <>
      <Notice message={errorMessage} />
      {start && (
        <SlotSummary start={start} price={offer?.price} {...(cancelDeadline && describeDeadline(cancelDeadline))} />
      )}
      {!start && !errorMessage && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('booking.chooseSlot')}
        </Text>
      )}
      <Button
        label={t('booking.submit')}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        // The client must have seen the slot and its cancellation deadline.
        isDisabled={!cancelDeadline}
        requiresNetwork
      />
    </>
  );
}

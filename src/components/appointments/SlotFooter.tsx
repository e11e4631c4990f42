import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '../../api';
import { formatRelativeDateTime } from '../../utils';
import { Notice } from '../Notice';
import { SlotSummary } from '../SlotPicker';
import { Text } from '../Text';

const CLOCK_INTERVAL_MS = 10_000;

interface SlotFooterProps {
  start: string | null;
  /** In kuruş. */
  price?: number;
  cancelDeadline?: Date | null;
  errorMessage?: string;
  /** The submit button. */
  children: ReactNode;
}

/** The footer of a screen with a `SlotPicker`. */
export function SlotFooter({ start, price, cancelDeadline, errorMessage, children }: SlotFooterProps) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);

  function describeDeadline(deadline: Date) {
    return deadline < now
      ? ({ caption: t('booking.cancelDeadlinePassed'), captionColor: 'warning' } as const)
      : { caption: t('booking.cancelDeadline', { time: formatRelativeDateTime(deadline, now) }) };
  }

  return (
    <>
      <Notice message={errorMessage} />
      {start && <SlotSummary start={start} price={price} {...(cancelDeadline && describeDeadline(cancelDeadline))} />}
      {!start && !errorMessage && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t('booking.chooseSlot')}
        </Text>
      )}
      {children}
    </>
  );
}

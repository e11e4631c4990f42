import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../api';
import { BottomSheet, Button, ListGroup, ListRow, Text } from '../../components';
import { AppointmentRow } from '../../components/appointments';
import { formatDate, toDateKey } from '../../utils';
import { formatBlockInterval, getBlockTitle, getDefaultBlockStart } from './blockValues';
import type { OpenSheet } from './CalendarSheets';
import type { CalendarDay } from './weekLayout';

interface DaySheetProps {
  day: CalendarDay;
  onOpenSheet: OpenSheet;
  onDismiss(): void;
}

/** A day as a list, with the full names, status labels and touch targets that the grid has no room for. */
export function DaySheet({ day: { dateKey, appointments, blocks }, onOpenSheet, onDismiss }: DaySheetProps) {
  const { t } = useTranslation();
  const now = getServerNow();

  return (
    <BottomSheet
      title={formatDate(dateKey, 'dayMonthWeekday')}
      subtitle={appointments.length > 0 ? t('calendar.appointmentCount', { count: appointments.length }) : undefined}
      onDismiss={onDismiss}
      footer={
        dateKey >= toDateKey(now) && (
          <Button
            variant="secondary"
            icon="calendar-lock-outline"
            label={t('calendar.block.add')}
            requiresNetwork
            onPress={() => onOpenSheet({ type: 'newBlock', start: getDefaultBlockStart(dateKey, now) })}
          />
        )
      }
    >
      {appointments.length === 0 && <Text color="textSecondary">{t('calendar.emptyDay')}</Text>}
      {appointments.map(({ item: appointment }) => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          isDateHidden
          onPress={() => onOpenSheet({ type: 'appointment', appointmentId: appointment.id })}
        />
      ))}
      {blocks.length > 0 && (
        <ListGroup>
          {blocks.map(({ item: block }) => (
            <ListRow
              key={block.id}
              icon="calendar-lock-outline"
              title={getBlockTitle(block)}
              subtitle={formatBlockInterval(block)}
              onPress={() => onOpenSheet({ type: 'block', block })}
            />
          ))}
        </ListGroup>
      )}
    </BottomSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { ListGroup, ListRow, SectionHeader } from '../../components';
import { AppointmentRow } from '../../components/appointments';
import { layout } from '../../theme';
import { formatRelativeDay, toDateKey } from '../../utils';

interface TodaySectionProps {
  /** The day of `appointments`, which is before `now` in an outdated cached copy. */
  date: string;
  now: Date;
  appointments: Appointment[];
  onSelect(appointmentId: string): void;
  onOpenCalendar(): void;
}

export function TodaySection({ date, now, appointments, onSelect, onOpenCalendar }: TodaySectionProps) {
  const { t } = useTranslation();
  const count = appointments.length;
  if (count === 0 && date < toDateKey(now)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={formatRelativeDay(date, now)}
        trailing={count > 0 && t('calendar.appointmentCount', { count })}
      />
      <View style={layout.stackTight}>
        {appointments.map((appointment) => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            isDateHidden
            onPress={() => onSelect(appointment.id)}
          />
        ))}
        {count === 0 && (
          <ListGroup>
            <ListRow
              icon="calendar-blank-outline"
              title={t('dashboard.emptyToday.title')}
              subtitle={t('dashboard.emptyToday.action')}
              onPress={onOpenCalendar}
            />
          </ListGroup>
        )}
      </View>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { ListGroup, ListRow, SectionHeader } from '../../components';
import { AppointmentRow } from '../../components/appointments';
import { layout } from '../../theme';

interface TodaySectionProps {
  appointments: Appointment[];
  onSelect(appointmentId: string): void;
  onOpenCalendar(): void;
}

export function TodaySection({ appointments, onSelect, onOpenCalendar }: TodaySectionProps) {
  const { t } = useTranslation();
  const count = appointments.length;
  return (
    <>
      <SectionHeader
        title={t('common.time.today')}
        trailing={count > 0 && t('dashboard.appointmentCount', { count })}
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

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { SectionHeader } from '../../components';
import { AppointmentRow } from '../../components/appointments';
import { layout } from '../../theme';

interface AwaitingOutcomeSectionProps {
  /** The oldest few. Each one that gets its outcome makes room for the next. */
  appointments: Appointment[];
  totalCount: number;
  onSelect(appointmentId: string): void;
}

export function AwaitingOutcomeSection({ appointments, totalCount, onSelect }: AwaitingOutcomeSectionProps) {
  const { t } = useTranslation();
  if (totalCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('dashboard.awaitingOutcome')}
        trailing={t('dashboard.appointmentCount', { count: totalCount })}
      />
      <View style={layout.stackTight}>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} onPress={() => onSelect(appointment.id)} />
        ))}
      </View>
    </>
  );
}

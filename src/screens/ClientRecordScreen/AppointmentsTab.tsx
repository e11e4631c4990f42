import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../api';
import { useAppointments } from '../../api/appointments';
import { EmptyState, PagedList, SkeletonRows } from '../../components';
import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { formatCompactDate } from '../../utils/formatCompactDate';
import type { RecordTabProps } from './tabs';

export function AppointmentsTab({ record, header }: RecordTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointments = useAppointments({ recordId: record.id });

  return (
    <PagedList
      query={appointments}
      keyExtractor={(appointment) => appointment.id}
      renderItem={({ item }) => (
        <AppointmentRow
          appointment={item}
          title={formatCompactDate(item.start, getServerNow())}
          isDateHidden
          onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: item.id })}
        />
      )}
      skeleton={<SkeletonRows count={3} />}
      ListHeaderComponent={header}
      emptyState={<EmptyState icon="calendar-blank-outline" title={t('records.appointments.emptyTitle')} />}
    />
  );
}

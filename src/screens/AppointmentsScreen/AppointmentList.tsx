import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow, type Schema } from '../../api';
import { useAppointments, type Appointment } from '../../api/appointments';
import { EmptyState, Icon, PagedList, Text } from '../../components';
import { AppointmentProgress, AppointmentRow } from '../../components/appointments';
import { useRefetchOnFocus } from '../../hooks';
import { useOpenTab } from '../../navigation';
import { layout } from '../../theme';
import { isActionAllowed } from '../../utils/appointments';
import { NextAppointmentCard } from './NextAppointmentCard';

const CLOCK_INTERVAL_MS = 10_000;

export function AppointmentList({ period }: { period: Schema<'AppointmentPeriod'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useNow(CLOCK_INTERVAL_MS);
  // Both lists load at once: switching is instant, and the empty text depends on the other list.
  const queries = { upcoming: useAppointments({ period: 'upcoming' }), past: useAppointments({ period: 'past' }) };
  const query = queries[period];
  useRefetchOnFocus(query.refetch);

  const hasAppointments = Object.values(queries).some(({ data }) => data?.items.length);
  const emptyTitleKey = period === 'upcoming' ? 'emptyUpcoming' : 'emptyPast';
  const latestReviewable = query.data?.items.find((item) => isActionAllowed(item, 'review', now));

  function renderAppointment(appointment: Appointment, index: number) {
    const openDetail = () => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
    if (period === 'upcoming' && index === 0) {
      return <NextAppointmentCard appointment={appointment} now={now} onPress={openDetail} />;
    }
    return (
      <AppointmentRow appointment={appointment} onPress={openDetail}>
        {appointment.status === 'pending' && <AppointmentProgress appointment={appointment} now={now} />}
        {appointment === latestReviewable && appointment.review === null && (
          <View style={layout.rowTight}>
            <Icon name="star-outline" size={16} color="warning" />
            <Text variant="caption" color="warning" style={layout.fill}>
              {t('appointments.list.notRated')}
            </Text>
          </View>
        )}
      </AppointmentRow>
    );
  }

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderAppointment(item, index)}
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t(`appointments.list.${hasAppointments ? emptyTitleKey : 'empty'}`)}
          message={t(period === 'past' ? 'appointments.list.emptyPastMessage' : 'appointments.list.emptyMessage')}
          action={{ label: t('appointments.list.findDietitian'), onPress: () => openTab('Search') }}
        />
      }
    />
  );
}

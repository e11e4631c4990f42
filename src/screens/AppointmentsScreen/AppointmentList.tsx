import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow, type Schema } from '../../api';
import { useAppointments, type Appointment } from '../../api/appointments';
import { EmptyState, Icon, PagedList, SectionHeader, Skeleton, SkeletonRows, Text } from '../../components';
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
  const lastSession = queries.past.data?.items.find(({ status }) => status === 'completed');

  function renderAppointment(appointment: Appointment, isNext = false) {
    const openDetail = () => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id });
    if (isNext) {
      return <NextAppointmentCard appointment={appointment} now={now} onPress={openDetail} />;
    }
    return (
      <AppointmentRow appointment={appointment} onPress={openDetail}>
        {appointment.status === 'pending' && <AppointmentProgress appointment={appointment} now={now} />}
        {appointment === lastSession && appointment.review === null && isActionAllowed(appointment, 'review', now) && (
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

  // With nothing booked, the last session leads to rating it and to booking again.
  const lastSessionSection = query.data?.items.length === 0 && lastSession && (
    <View style={layout.stack}>
      <SectionHeader title={t('appointments.list.lastSession')} />
      {renderAppointment(lastSession)}
    </View>
  );

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderAppointment(item, period === 'upcoming' && index === 0)}
      ListHeaderComponent={lastSessionSection || undefined}
      skeleton={
        <>
          {period === 'upcoming' && <Skeleton height={184} />}
          <SkeletonRows count={3} />
        </>
      }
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

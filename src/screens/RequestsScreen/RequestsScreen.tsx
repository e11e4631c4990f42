import { useTranslation } from 'react-i18next';

import { useNow } from '../../api';
import { useAppointments } from '../../api/appointments';
import { EmptyState, PagedList, Screen, Skeleton, Text } from '../../components';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { RequestCard } from './RequestCard';

const CLOCK_INTERVAL_MS = 5000;

export function RequestsScreen({ navigation }: ScreenProps<'Requests'>) {
  const openTab = useOpenTab();
  const { t } = useTranslation();
  const query = useAppointments({ period: 'upcoming', status: 'pending' });
  const now = useNow(CLOCK_INTERVAL_MS);

  const hint = (
    <Text variant="caption" color="textSecondary" align="center">
      {t('appointments.requests.hint')}
    </Text>
  );

  return (
    <Screen title={t('appointments.requests.title')} isScrollable={false}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RequestCard
            appointment={item}
            now={now}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: item.id })}
          />
        )}
        skeleton={[0, 1, 2].map((index) => (
          <Skeleton key={index} height={190} />
        ))}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title={t('appointments.requests.empty')}
            message={t('appointments.requests.emptyMessage')}
            action={{
              label: t('appointments.requests.openCalendar'),
              onPress: () => openTab('Calendar'),
            }}
          />
        }
        ListFooterComponent={query.data?.items.length ? hint : null}
      />
    </Screen>
  );
}

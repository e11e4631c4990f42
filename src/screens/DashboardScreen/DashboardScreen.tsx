import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../api';
import { useDashboard } from '../../api/dashboard';
import { QueryView, Screen, Skeleton, SkeletonRows, StatTile } from '../../components';
import { AppointmentActionsSheet } from '../../components/appointments';
import { useRefetchOnFocus } from '../../hooks';
import { useOpenTab, type ScreenProps } from '../../navigation';
import { layout } from '../../theme';
import { formatDate, formatMoney } from '../../utils';
import { AwaitingOutcomeSection } from './AwaitingOutcomeSection';
import { DashboardHeader } from './DashboardHeader';
import { NextAppointmentCard } from './NextAppointmentCard';
import { SetupCard } from './SetupCard';
import { TodaySection } from './TodaySection';

function DashboardSkeleton() {
  return (
    <>
      <Skeleton height={170} />
      <View style={layout.columns}>
        <Skeleton height={112} />
        <Skeleton height={112} />
      </View>
      <SkeletonRows count={3} />
    </>
  );
}

export function DashboardScreen({ navigation }: ScreenProps<'Dashboard'>) {
  const openTab = useOpenTab();
  const { t } = useTranslation();
  const now = useNow(10_000);
  const query = useDashboard();
  const [selectedId, setSelectedId] = useState<string>();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen header={<DashboardHeader now={now} />} onRefresh={query.refetch}>
      <SetupCard />
      <QueryView query={query} skeleton={<DashboardSkeleton />}>
        {({ date, nextAppointment, pendingCount, monthIncome, today, awaitingOutcome, awaitingOutcomeCount }) => (
          <>
            {nextAppointment && Date.parse(nextAppointment.end) > now.getTime() && (
              <NextAppointmentCard appointment={nextAppointment} now={now} />
            )}
            <View style={layout.columns}>
              <StatTile
                icon="clock-alert-outline"
                tone={pendingCount > 0 ? 'warning' : 'neutral'}
                label={t('dashboard.pendingRequests')}
                value={String(pendingCount)}
                onPress={() => navigation.navigate('Requests')}
              />
              <StatTile
                icon="trending-up"
                tone="primary"
                label={t('dashboard.monthIncome', { month: formatDate(date, 'month') })}
                value={formatMoney(monthIncome)}
                onPress={() => openTab('Finance')}
              />
            </View>
            <AwaitingOutcomeSection
              appointments={awaitingOutcome}
              totalCount={awaitingOutcomeCount}
              now={now}
              onSelect={setSelectedId}
            />
            <TodaySection
              date={date}
              now={now}
              appointments={today}
              onSelect={setSelectedId}
              onOpenCalendar={() => openTab('Calendar')}
            />
            <AppointmentActionsSheet
              appointment={[...today, ...awaitingOutcome].find(({ id }) => id === selectedId)}
              onDismiss={() => setSelectedId(undefined)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

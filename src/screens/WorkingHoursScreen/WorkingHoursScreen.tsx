import { useTranslation } from 'react-i18next';

import { useWorkingHours } from '../../api/workingHours';
import { QueryView, Screen, Skeleton } from '../../components';
import type { ScreenProps } from '../../navigation';
import { ALL_WEEKDAYS } from './ranges';
import { WorkingHoursForm } from './WorkingHoursForm';

export function WorkingHoursScreen({ route }: ScreenProps<'WorkingHours'>) {
  const { t } = useTranslation();
  const query = useWorkingHours();

  if (query.data) {
    return <WorkingHoursForm savedHours={query.data} isOnboarding={route.params?.isOnboarding ?? false} />;
  }
  const skeleton = (
    <>
      <Skeleton height={150} />
      {ALL_WEEKDAYS.map((weekday) => (
        <Skeleton key={weekday} height={64} />
      ))}
    </>
  );
  return (
    <Screen title={t('workingHours.title')}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

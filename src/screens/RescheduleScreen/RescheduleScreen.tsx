import { useTranslation } from 'react-i18next';

import { useAppointment } from '../../api/appointments';
import { QueryView, Screen } from '../../components';
import { SlotPickerSkeleton } from '../../components/SlotPicker';
import type { ScreenProps } from '../../navigation';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>) {
  const { t } = useTranslation();
  const query = useAppointment(route.params.appointmentId);

  return query.data ? (
    <RescheduleForm appointment={query.data} onDone={() => navigation.isFocused() && navigation.goBack()} />
  ) : (
    <Screen title={t('appointments.reschedule.title')}>
      <QueryView query={query} skeleton={<SlotPickerSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

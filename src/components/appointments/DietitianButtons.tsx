import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '../../api/appointments';
import { isActionAllowed } from '../../utils/appointments';
import { Button } from '../Button';

interface DietitianButtonsProps {
  appointment: Appointment;
  now: Date;
  onCancel(): void;
  onNavigate?(): void;
}

/** Follow-up and cancel, where they are allowed. A request is declined instead of cancelled. */
export function DietitianButtons({ appointment, now, onCancel, onNavigate }: DietitianButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordId, mode, status } = appointment;

  if (status === 'pending') {
    return null;
  }
  return (
    <>
      {recordId !== null && isActionAllowed(appointment, 'follow_up', now) && (
        <Button
          label={t('appointments.actions.follow_up')}
          icon="calendar-plus"
          variant="secondary"
          isCompact
          onPress={() => {
            onNavigate?.();
            navigation.navigate('FollowUp', { recordId, mode });
          }}
        />
      )}
      {isActionAllowed(appointment, 'cancel', now) && (
        <Button label={t('appointments.actions.cancel')} variant="dangerText" requiresNetwork onPress={onCancel} />
      )}
    </>
  );
}

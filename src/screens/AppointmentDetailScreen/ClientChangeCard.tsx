import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Appointment } from '../../api/appointments';
import { Button, Card, Text } from '../../components';
import { useIsOffline } from '../../hooks';
import { layout } from '../../theme';
import { formatDateTime } from '../../utils';
import { hasActionWindow, isActionAllowed } from '../../utils/appointments';
import { styles } from './styles';

interface ClientChangeCardProps {
  appointment: Appointment;
  now: Date;
  onCancel(): void;
}

/** Reschedule and cancel until their deadline. From then until the end, the way to support. */
export function ClientChangeCard({ appointment, now, onCancel }: ClientChangeCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: appointmentId, end, cancelDeadline } = appointment;

  if (!hasActionWindow(appointment, 'cancel') || new Date(end) <= now) {
    return null;
  }
  const canCancel = isActionAllowed(appointment, 'cancel', now);
  const openWindowCaption = isOffline
    ? t('common.offline.actionDisabled')
    : t('appointments.detail.changeDeadline', { time: formatDateTime(cancelDeadline) });

  return (
    <Card style={layout.stackTight}>
      {isActionAllowed(appointment, 'reschedule', now) && (
        <Button
          label={t('appointments.actions.reschedule')}
          icon="calendar-edit"
          variant="secondary"
          isCompact
          requiresNetwork
          onPress={() => navigation.navigate('Reschedule', { appointmentId })}
        />
      )}
      <Button
        label={t('appointments.actions.cancel')}
        variant="danger"
        isCompact
        isDisabled={!canCancel}
        requiresNetwork
        onPress={onCancel}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {canCancel ? openWindowCaption : t('appointments.detail.changeDeadlinePassed')}
      </Text>
      {!canCancel && (
        <Button
          label={t('appointments.detail.contactSupport')}
          variant="text"
          onPress={() => navigation.navigate('NewTicket', { appointmentId })}
          style={styles.trailingTextButton}
        />
      )}
    </Card>
  );
}

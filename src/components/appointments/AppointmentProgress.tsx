import { View } from 'react-native';

import type { Schema } from '../../api';
import type { Appointment } from '../../api/appointments';
import { useCurrentUser } from '../../auth';
import { i18n } from '../../i18n';
import { layout, statusTones, toneTextColors } from '../../theme';
import { formatDuration } from '../../utils';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Progress {
  icon: IconName;
  text: string;
}

function describeProgress(appointment: Appointment, role: Schema<'Role'>, now: Date): Progress {
  const { status, start, end, responseDeadline } = appointment;
  const getMsUntil = (instant: string) => Date.parse(instant) - now.getTime();

  if (status === 'pending') {
    const remainingMs = getMsUntil(responseDeadline);
    const text =
      remainingMs > 0
        ? i18n.t(`appointments.progress.${role}.pending`, { duration: formatDuration(remainingMs) })
        : i18n.t('appointments.progress.responseOverdue');
    return { icon: 'timer-sand', text };
  }
  if (status !== 'confirmed') {
    return { icon: 'information-outline', text: i18n.t(`appointments.progress.${role}.${status}`) };
  }
  if (getMsUntil(start) > 0) {
    const duration = formatDuration(getMsUntil(start));
    return { icon: 'timer-outline', text: i18n.t('appointments.progress.startsIn', { duration }) };
  }
  return getMsUntil(end) > 0
    ? { icon: 'record-circle-outline', text: i18n.t('appointments.progress.inProgress') }
    : { icon: 'clock-check-outline', text: i18n.t(`appointments.progress.${role}.ended`) };
}

/** One line on where the appointment stands: a countdown, or what became of it. */
export function AppointmentProgress({ appointment, now }: { appointment: Appointment; now: Date }) {
  const { icon, text } = describeProgress(appointment, useCurrentUser().role, now);
  const color = toneTextColors[statusTones[appointment.status]];
  return (
    <View style={layout.rowTight}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { Card, StatusChip, Text, type IconName } from '../../components';
import { AppointmentProgress } from '../../components/appointments';
import { statusTones } from '../../theme';
import { formatLongDay, formatPhoneLocalTime, formatTimeRange } from '../../utils';
import { styles } from './styles';

const STATUS_ICONS: Record<Appointment['status'], IconName> = {
  pending: 'clock-outline',
  confirmed: 'check-circle',
  completed: 'check-all',
  no_show: 'account-off-outline',
  declined: 'close-circle-outline',
  cancelled_by_client: 'close-circle-outline',
  cancelled_by_dietitian: 'close-circle-outline',
};

export function AppointmentHero({ appointment, now }: { appointment: Appointment; now: Date }) {
  const { start, end, status } = appointment;
  const tone = statusTones[status];
  const phoneLocalTime = formatPhoneLocalTime(start);
  return (
    <Card tone={tone} style={styles.hero}>
      <StatusChip status={status} icon={STATUS_ICONS[status]} />
      <View>
        <Text variant="hero" color={tone === 'neutral' ? 'textSecondary' : 'text'}>
          {formatTimeRange(start, end)}
        </Text>
        <Text color="textBody">{formatLongDay(start, now)}</Text>
        {phoneLocalTime ? (
          <Text variant="caption" color="textSecondary">
            {phoneLocalTime}
          </Text>
        ) : null}
      </View>
      <AppointmentProgress appointment={appointment} now={now} />
    </Card>
  );
}

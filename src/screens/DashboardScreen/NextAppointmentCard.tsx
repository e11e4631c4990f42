import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { Avatar, Badge, Card, Text, Touchable } from '../../components';
import { JoinCallButton } from '../../components/JoinCallButton';
import { layout } from '../../theme';
import { formatDuration, formatPersonName, formatRelativeDay, formatTimeRange } from '../../utils';
import { styles } from './styles';

export function NextAppointmentCard({ appointment, now }: { appointment: Appointment; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, start, end, mode, client } = appointment;
  const name = formatPersonName(client);
  const time = `${formatRelativeDay(start, now)} ${formatTimeRange(start, end)}`;
  const remainingMs = Date.parse(start) - now.getTime();

  return (
    <Card tone="primary" style={layout.stack}>
      <Touchable
        aria-label={t('dashboard.next.open', { name, time })}
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: id })}
        style={styles.nextSummary}
      >
        <Badge
          tone="primary"
          icon="timer-outline"
          label={
            remainingMs > 0
              ? t('dashboard.next.startsIn', { duration: formatDuration(remainingMs) })
              : t('dashboard.next.inProgress')
          }
        />
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="value" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${time} · ${t(`common.mode.${mode}`)}`}
            </Text>
          </View>
          <Avatar name={client.fullName} photoUrl={client.photoUrl} />
        </View>
      </Touchable>
      <JoinCallButton appointment={appointment} />
    </Card>
  );
}

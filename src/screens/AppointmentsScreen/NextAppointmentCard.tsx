import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Appointment } from '../../api/appointments';
import { Avatar, Card, Icon, StatusChip, Text, Touchable } from '../../components';
import { AppointmentProgress } from '../../components/appointments';
import { JoinCallButton } from '../../components/JoinCallButton';
import { layout, statusTones } from '../../theme';
import { countDaysBetween, formatDuration, formatLongDay, formatTime } from '../../utils';
import { formatAppointmentLabel, formatOtherPartyName } from '../../utils/appointments';

interface NextAppointmentCardProps {
  appointment: Appointment;
  now: Date;
  onPress(): void;
}

export function NextAppointmentCard({ appointment, now, onPress }: NextAppointmentCardProps) {
  const { t } = useTranslation();
  const { dietitian, start, end, status, mode, joinOpensAt } = appointment;
  return (
    <Card tone={statusTones[status]} style={layout.stack}>
      <Touchable aria-label={formatAppointmentLabel(appointment, 'client', now)} onPress={onPress} style={layout.stack}>
        <View>
          <View style={layout.rowBetween}>
            <Text variant="title" style={layout.shrink}>
              {formatTime(start)}
            </Text>
            <StatusChip status={status} />
          </View>
          <Text color="textBody">{formatLongDay(start, now)}</Text>
        </View>
        <View style={layout.row}>
          <Avatar name={dietitian.fullName} photoUrl={dietitian.photoUrl} size={44} />
          <View style={layout.fill}>
            <Text variant="bodyStrong">{formatOtherPartyName(appointment, 'client')}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`common.mode.${mode}`)} · {formatDuration(Date.parse(end) - Date.parse(start))}
            </Text>
          </View>
        </View>
        <View style={layout.rowTight}>
          <View style={layout.fill}>
            <AppointmentProgress appointment={appointment} now={now} />
          </View>
          <Icon name="chevron-right" size={22} color="textSecondary" />
        </View>
      </Touchable>
      {joinOpensAt !== null && countDaysBetween(now, joinOpensAt) <= 0 && <JoinCallButton appointment={appointment} />}
    </Card>
  );
}

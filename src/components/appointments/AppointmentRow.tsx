import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getServerNow } from '../../api';
import type { Appointment } from '../../api/appointments';
import { useCurrentUser } from '../../auth';
import { layout, spacing, statusTones } from '../../theme';
import { formatDate, formatTime, toIstanbulDate } from '../../utils';
import { formatAppointmentLabel, formatOtherPartyName } from '../../utils/appointments';
import { StatusChip } from '../Badge';
import { Card } from '../Card';
import { Text } from '../Text';

interface AppointmentRowProps {
  appointment: Appointment;
  onPress(): void;
  /** Leads with the time instead of the date, for a list of one day. */
  isDateHidden?: boolean;
  /** Replaces the other party's name, for a list of one person's appointments. */
  title?: string;
  /** An extra line under the row. */
  children?: ReactNode;
}

export function AppointmentRow({ appointment, onPress, isDateHidden, title, children }: AppointmentRowProps) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { start, status } = appointment;
  const heading = title ?? formatOtherPartyName(appointment, role);
  const mode = t(`common.mode.${appointment.mode}`);
  const time = formatTime(start);
  const now = getServerNow();
  const label = formatAppointmentLabel(appointment, role, now);
  const year = toIstanbulDate(start).getFullYear();

  return (
    <Card stripeTone={statusTones[status]} onPress={onPress} accessibilityLabel={label} style={layout.row}>
      <View style={[layout.center, styles.leading]}>
        <Text variant={isDateHidden ? 'bodyStrong' : 'value'} style={styles.digits}>
          {isDateHidden ? time : formatDate(start, 'day')}
        </Text>
        {!isDateHidden && (
          <Text variant="small" color="textSecondary" align="center">
            {formatDate(start, 'monthShort')}
            {year !== toIstanbulDate(now).getFullYear() && `\n${year}`}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {heading}
            </Text>
            <Text variant="caption" color="textSecondary">
              {isDateHidden ? mode : `${formatDate(start, 'weekdayShort')} ${time} · ${mode}`}
            </Text>
          </View>
          <StatusChip status={status} />
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  leading: { minWidth: 40 },
  body: { flex: 1, gap: spacing.sm },
  // On a narrow phone the chip wraps under the text.
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 6 },
  text: { flexGrow: 1, flexBasis: 136 },
});

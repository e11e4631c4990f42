import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Schema } from '../../api';
import { Icon, Text, Touchable, type IconName } from '../../components';
import { MODE_ICONS } from '../../constants/modes';
import { statusTones, tones, toneTextColors } from '../../theme';
import { formatDateTime, formatPersonName } from '../../utils';
import { MAX_GRID_FONT_SCALE, styles } from './styles';

/** Tells the statuses apart without color. */
export const STATUS_ICONS: Record<Schema<'AppointmentStatus'>, IconName> = {
  pending: 'clock-outline',
  confirmed: 'check',
  completed: 'check-all',
  no_show: 'account-off-outline',
  declined: 'close',
  cancelled_by_client: 'close',
  cancelled_by_dietitian: 'close',
};

interface AppointmentCellProps {
  appointment: Schema<'AppointmentRead'>;
  frame: ViewStyle;
  onPress(): void;
}

export function AppointmentCell({
  appointment: { client, start, status, mode },
  frame,
  onPress,
}: AppointmentCellProps) {
  const { t } = useTranslation();
  const clientName = formatPersonName(client);
  const toneName = statusTones[status];
  const { color, background } = tones[toneName];

  return (
    <Touchable
      aria-label={[clientName, formatDateTime(start), t(`common.mode.${mode}`), t(`common.status.${status}`)].join(
        ', ',
      )}
      onPress={onPress}
      style={[
        styles.cell,
        styles.appointmentCell,
        status === 'pending' ? styles.dashedCell : styles.stripedCell,
        { backgroundColor: background, borderColor: color },
        frame,
      ]}
    >
      <Text
        variant="badge"
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.cellText}
      >
        {clientName.split(' ')[0]}
      </Text>
      <View style={styles.cellIcons}>
        <Icon name={STATUS_ICONS[status]} size={12} color={toneTextColors[toneName]} />
        {mode === 'online' && <Icon name={MODE_ICONS.online} size={12} color="textSecondary" />}
      </View>
    </Touchable>
  );
}

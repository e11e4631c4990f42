import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, StatusChip, Text } from '../../components';
import { layout } from '../../theme';
import { STATUS_ICONS } from './AppointmentCell';
import { styles } from './styles';

const SHOWN_STATUSES = ['pending', 'confirmed', 'completed', 'no_show'] as const;

export function Legend() {
  const { t } = useTranslation();
  return (
    <View style={[layout.stackTight, styles.legend]}>
      <View style={layout.wrap}>
        {SHOWN_STATUSES.map((status) => (
          <StatusChip key={status} status={status} icon={STATUS_ICONS[status]} />
        ))}
        <Badge label={t('common.mode.online')} icon="video" />
      </View>
      <Text variant="caption" color="textSecondary">
        {t('calendar.longPressHint')}
      </Text>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, BottomSheet, ListGroup, ListRow, StatusChip } from '../../components';
import { MODE_ICONS } from '../../constants/modes';
import { layout } from '../../theme';
import { STATUS_ICONS } from './AppointmentCell';

const SHOWN_STATUSES = ['pending', 'confirmed', 'completed', 'no_show'] as const;

const TIPS = [
  { name: 'block', icon: 'gesture-tap-hold' },
  { name: 'day', icon: 'format-list-bulleted' },
  { name: 'shading', icon: 'circle-half-full' },
] as const;

export function LegendSheet({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('calendar.legend.title')} onDismiss={onDismiss}>
      <View style={layout.wrap}>
        {SHOWN_STATUSES.map((status) => (
          <StatusChip key={status} status={status} icon={STATUS_ICONS[status]} />
        ))}
        <Badge label={t('common.mode.online')} icon={MODE_ICONS.online} />
      </View>
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`calendar.legend.${name}.title`)}
            subtitle={t(`calendar.legend.${name}.hint`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}

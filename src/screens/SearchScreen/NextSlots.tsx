import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow, type Schema } from '../../api';
import { Icon, Text, Touchable } from '../../components';
import { layout } from '../../theme';
import { formatRelativeDay, formatTime } from '../../utils';
import { styles } from './styles';

interface NextSlotsProps {
  dietitian: Schema<'DietitianSummary'>;
  onPress(start: string): void;
}

export function NextSlots({ dietitian: { fullName, nextSlots }, onPress }: NextSlotsProps) {
  const { t } = useTranslation();
  const now = useNow();

  if (nextSlots.length === 0) {
    return (
      <View style={layout.rowTight}>
        <Icon name="calendar-remove-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('dietitian.noSlots')}
        </Text>
      </View>
    );
  }
  // A cached card can be days old.
  const futureSlots = nextSlots.filter((start) => new Date(start) > now);
  return (
    futureSlots.length > 0 && (
      <View style={layout.rowTight}>
        {futureSlots.map((start) => {
          const [day, time] = [formatRelativeDay(start, now), formatTime(start)];
          return (
            <Touchable
              key={start}
              aria-label={t('search.bookSlot', { name: fullName, time: `${day} ${time}` })}
              onPress={() => onPress(start)}
              style={styles.slot}
            >
              <Text variant="small" color="textBody" numberOfLines={1}>
                {day}
              </Text>
              <Text variant="label" color="primary" style={styles.slotTime}>
                {time}
              </Text>
            </Touchable>
          );
        })}
      </View>
    )
  );
}

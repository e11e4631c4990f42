import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../theme';
import { formatTime } from '../../utils';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const DAY_PERIODS = [
  { name: 'morning', start: '00:00', end: '12:00' },
  { name: 'afternoon', start: '12:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: '24:00' },
] as const;

interface SlotGridProps {
  slots: string[];
  value: string | null;
  onChange(start: string): void;
}

/** The slots of one day, grouped by time of day. */
export function SlotGrid({ slots, value, onChange }: SlotGridProps) {
  const { t } = useTranslation();
  const options = slots.map((start) => ({ start, time: formatTime(start) }));
  const groups = DAY_PERIODS.map(({ name, start, end }) => ({
    title: t(`booking.slots.${name}`),
    options: options.filter(({ time }) => start <= time && time < end),
  })).filter((group) => group.options.length > 0);

  return groups.map((group) => (
    <View key={group.title} style={layout.stackTight}>
      <Text variant="label" color="textBody">
        {group.title}
      </Text>
      <View role="radiogroup" aria-label={group.title} style={styles.grid}>
        {group.options.map(({ start, time }) => {
          const isSelected = value !== null && Date.parse(value) === Date.parse(start);
          return (
            <View key={start} style={styles.gridCell}>
              <Touchable
                role="radio"
                aria-label={time}
                aria-checked={isSelected}
                onPress={() => onChange(start)}
                style={[styles.slot, isSelected && styles.selected]}
              >
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {time}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  ));
}

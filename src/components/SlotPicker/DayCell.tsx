import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { formatDate } from '../../utils';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

/** Seven cells share one row, so their text cannot grow as far as other text. */
export const DAY_CELL_FONT_SCALE_LIMIT = 1.3;

interface DayCellProps {
  date?: DateData;
  /** Missing for a day outside the bookable period. */
  marking?: { selected?: boolean; marked?: boolean; accessibilityLabel?: string };
  onPress?(date: DateData): void;
}

export function DayCell({ date, marking, onPress }: DayCellProps) {
  if (!date) {
    return null;
  }
  const { selected: isSelected = false, marked: hasSlots = false, accessibilityLabel: slotCountText } = marking ?? {};
  const dimmedColor = marking ? 'textPlaceholder' : 'textDisabled';
  const selectedColor = isSelected ? 'onPrimary' : undefined;
  const stateColor = hasSlots ? selectedColor : dimmedColor;
  const dayText = formatDate(date.dateString, 'dayMonthWeekday');

  return (
    <Touchable
      role="radio"
      aria-label={slotCountText ? `${dayText}, ${slotCountText}` : dayText}
      aria-checked={isSelected}
      aria-hidden={!marking}
      disabled={!marking}
      onPress={() => onPress?.(date)}
      style={[styles.day, isSelected && (hasSlots ? styles.selected : styles.selectedFullDay)]}
    >
      <Text variant="small" color={stateColor ?? 'textSecondary'} maxFontSizeMultiplier={DAY_CELL_FONT_SCALE_LIMIT}>
        {formatDate(date.dateString, 'weekdayShort')}
      </Text>
      <Text variant="bodyStrong" color={stateColor ?? 'text'} maxFontSizeMultiplier={DAY_CELL_FONT_SCALE_LIMIT}>
        {date.day}
      </Text>
      <View style={[styles.dot, hasSlots && (isSelected ? styles.selectedDot : styles.freeDot)]} />
    </Touchable>
  );
}

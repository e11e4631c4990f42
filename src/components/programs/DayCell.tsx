import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius } from '../../theme';
import { formatDate, shiftDateKey } from '../../utils';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const BASE_WIDTH = 52;
const FONT_SCALE_LIMIT = 1.3;

interface DayCellProps {
  startDate: string;
  dayIndex: number;
  mealCount: number;
  width: number;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isToday?: boolean;
  isDisabled?: boolean;
  onPress(dayIndex: number): void;
}

export function useDayCellWidth(): number {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(BASE_WIDTH * Math.min(Math.max(fontScale, 1), FONT_SCALE_LIMIT));
}

export const DayCell = memo(function DayCellView({
  startDate,
  dayIndex,
  mealCount,
  width,
  role,
  isSelected,
  isToday = false,
  isDisabled = false,
  onPress,
}: DayCellProps) {
  const { t } = useTranslation();
  const date = shiftDateKey(startDate, dayIndex);
  const dayLabel = t('programs.dayNumber', { number: dayIndex + 1 });
  const textProps = { maxFontSizeMultiplier: FONT_SCALE_LIMIT, numberOfLines: 1 };
  const captionColor = isToday ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-label={`${dayLabel}, ${formatDate(date, 'dayMonthWeekday')}, ${t('programs.mealCount', { count: mealCount })}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(dayIndex)}
      style={[styles.cell, { width }, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Text variant="small" color={isSelected ? 'onPrimary' : captionColor} {...textProps}>
        {isToday ? t('common.time.today') : dayLabel}
      </Text>
      <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <View style={[styles.dot, mealCount > 0 && (isSelected ? styles.selectedDot : styles.filledDot)]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingVertical: 6, borderRadius: radius.slot },
  selected: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.raised, opacity: 0.6 },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: radius.full },
  filledDot: { backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
});

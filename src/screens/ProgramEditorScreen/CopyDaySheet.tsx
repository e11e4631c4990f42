import { daysInWeek } from 'date-fns/constants';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BottomSheet, Button, Chip } from '../../components';
import { DayCell, useDayCellWidth } from '../../components/programs';
import { layout, spacing } from '../../theme';
import { formatDate, shiftDateKey } from '../../utils';
import { toggleItem } from '../../utils/toggleItem';
import { type ProgramDraft } from './programDraft';
import { DAY_GRID_GAP, styles } from './styles';

/** The sheet's side padding and border. */
const SHEET_INSET = spacing.screen + 1;
/** Grid cells may be this much narrower than the strip's, so that a week fits in a row on most phones. */
const MIN_WIDTH_RATIO = 0.86;

interface CopyDaySheetProps {
  draft: ProgramDraft;
  sourceIndex: number;
  onCopy(targetIndexes: number[]): void;
  onDismiss(): void;
}

function useGridCellWidth(): number {
  const rowWidth = useWindowDimensions().width - 2 * SHEET_INSET + DAY_GRID_GAP;
  const minWidth = useDayCellWidth() * MIN_WIDTH_RATIO;
  const columnCount = Math.min(daysInWeek, Math.floor(rowWidth / (minWidth + DAY_GRID_GAP)));
  return Math.floor(rowWidth / columnCount) - DAY_GRID_GAP;
}

export function CopyDaySheet({ draft: { days, startDate }, sourceIndex, onCopy, onDismiss }: CopyDaySheetProps) {
  const { t } = useTranslation();
  const cellWidth = useGridCellWidth();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const toggleDay = useCallback((index: number) => setSelectedIndexes((current) => toggleItem(current, index)), []);

  const otherIndexes = days.map((_, index) => index).filter((index) => index !== sourceIndex);
  const emptyIndexes = otherIndexes.filter((index) => days[index].length === 0);
  const shortcuts = [
    { label: t('programs.copy.selectAll'), indexes: otherIndexes },
    {
      label: t('programs.copy.sameWeekday', { weekday: formatDate(shiftDateKey(startDate, sourceIndex), 'weekday') }),
      indexes: otherIndexes.filter((index) => (index - sourceIndex) % daysInWeek === 0),
    },
  ].filter(({ indexes }) => indexes.length > 0);
  const targetsEmptyDays = selectedIndexes.length === 0 && emptyIndexes.length > 0;
  const targetIndexes = targetsEmptyDays ? emptyIndexes : selectedIndexes;
  const count = targetIndexes.length;

  function getButtonLabel(): string {
    if (targetsEmptyDays) {
      return t('programs.copy.toEmptyDays', { dayCount: count });
    }
    return count > 0 ? t('programs.copy.toSelectedDays', { count }) : t('programs.copy.action');
  }

  return (
    <BottomSheet
      title={t('programs.copy.title', { number: sourceIndex + 1 })}
      subtitle={t('programs.copy.subtitle')}
      onDismiss={onDismiss}
      footer={<Button label={getButtonLabel()} isDisabled={count === 0} onPress={() => onCopy(targetIndexes)} />}
    >
      <View style={layout.wrap}>
        {shortcuts.map(({ label, indexes }) => {
          const isSelected =
            indexes.length === selectedIndexes.length && indexes.every((index) => selectedIndexes.includes(index));
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => setSelectedIndexes(isSelected ? [] : indexes)}
            />
          );
        })}
      </View>
      <View style={styles.dayGrid}>
        {days.map((meals, index) => (
          <DayCell
            key={index}
            role="checkbox"
            startDate={startDate}
            dayIndex={index}
            mealCount={meals.length}
            width={cellWidth}
            isSelected={selectedIndexes.includes(index)}
            isDisabled={index === sourceIndex}
            onPress={toggleDay}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

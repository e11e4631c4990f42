import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import { DayCell, useDayCellWidth } from './DayCell';

const INITIAL_CELL_COUNT = 14;
/** Cells kept in view before the selected one. */
const LEADING_CELL_COUNT = 3;

interface DayStripProps {
  startDate: string;
  /** One count for each day of the program. */
  mealCounts: number[];
  selectedIndex: number;
  todayIndex?: number;
  /** Must keep its identity, or every cell re-renders with the strip. */
  onSelect(dayIndex: number): void;
}

export function DayStrip({ startDate, mealCounts, selectedIndex, todayIndex, onSelect }: DayStripProps) {
  const listRef = useRef<FlatList<number>>(null);
  const cellWidth = useDayCellWidth();
  const firstVisibleIndex = Math.max(0, selectedIndex - LEADING_CELL_COUNT);
  // FlatList renders nothing before this index at first, so a program that nearly fits on screen starts at 0.
  const [initialIndex] = useState(Math.min(firstVisibleIndex, Math.max(0, mealCounts.length - INITIAL_CELL_COUNT)));
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    if (isLaidOut) {
      listRef.current?.scrollToOffset({ offset: firstVisibleIndex * cellWidth });
    }
  }, [firstVisibleIndex, cellWidth, isLaidOut]);

  return (
    <View role="radiogroup" style={styles.frame}>
      <FlatList
        ref={listRef}
        horizontal
        data={mealCounts}
        initialNumToRender={INITIAL_CELL_COUNT}
        initialScrollIndex={initialIndex}
        getItemLayout={(_data, index) => ({ index, length: cellWidth, offset: index * cellWidth })}
        onContentSizeChange={() => setIsLaidOut(true)}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: mealCount, index }) => (
          <DayCell
            role="radio"
            startDate={startDate}
            dayIndex={index}
            mealCount={mealCount}
            width={cellWidth}
            isSelected={index === selectedIndex}
            isToday={index === todayIndex}
            onPress={onSelect}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
});

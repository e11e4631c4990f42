import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../api';
import type { Program } from '../../api/programs';
import { Button, EmptyState, Text } from '../../components';
import { DayStrip, ProgramHeading, ProgramPhaseBadge } from '../../components/programs';
import { layout } from '../../theme';
import { formatDietitianName, formatLongDay, shiftDateKey } from '../../utils';
import { findNextMeal, findTodayIndex, getProgramPhase } from '../../utils/programs';
import { MealCard } from './MealCard';
import { styles } from './styles';

export function ProgramDays({ program }: { program: Program }) {
  const { t } = useTranslation();
  const now = useNow();
  const [chosenIndex, setChosenIndex] = useState<number>();
  const { startDate, dietitian, days } = program;
  const todayIndex = findTodayIndex(program, now);
  // The dietitian can shorten the program while it is open.
  const dayIndex = Math.min(chosenIndex ?? todayIndex ?? 0, days.length - 1);
  const { meals } = days[dayIndex];
  const nextMeal = dayIndex === todayIndex ? findNextMeal(meals, now) : undefined;

  return (
    <>
      <ProgramHeading
        program={program}
        personName={formatDietitianName(dietitian)}
        badge={<ProgramPhaseBadge phase={getProgramPhase(program, now)} />}
      />
      <DayStrip
        startDate={startDate}
        mealCounts={days.map((day) => day.meals.length)}
        selectedIndex={dayIndex}
        todayIndex={todayIndex}
        onSelect={setChosenIndex}
      />
      <View style={[layout.rowBetween, styles.dayHeading]}>
        <Text role="heading" variant="bodyStrong" style={layout.shrink}>
          {formatLongDay(shiftDateKey(startDate, dayIndex), now)}
        </Text>
        {todayIndex !== undefined && dayIndex !== todayIndex && (
          <Button label={t('programs.goToToday')} variant="text" onPress={() => setChosenIndex(undefined)} />
        )}
      </View>
      {meals.map((meal, index) => (
        <MealCard key={index} meal={meal} isNext={meal === nextMeal} />
      ))}
      {meals.length === 0 && (
        <EmptyState
          icon="silverware-fork-knife"
          tone="neutral"
          title={t('programs.view.emptyDayTitle')}
          message={t('programs.view.emptyDayMessage')}
        />
      )}
    </>
  );
}

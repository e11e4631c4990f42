import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProgram } from '../../api/programs';
import { Text } from '../../components';
import { layout } from '../../theme';
import { findNextMeal } from '../../utils/programs';
import { styles } from './styles';

interface TodayMealsProps {
  programId: string;
  dayIndex: number;
  now: Date;
}

export function TodayMeals({ programId, dayIndex, now }: TodayMealsProps) {
  const { t } = useTranslation();
  const meals = useProgram(programId).data?.days[dayIndex]?.meals ?? [];
  const nextMeal = findNextMeal(meals, now);
  if (meals.length === 0) {
    return null;
  }

  return (
    <View>
      <Text variant="label" color="textSecondary" style={styles.mealsHeading}>
        {t('programs.list.todaysMeals')}
      </Text>
      {meals.map((meal, index) => (
        <View key={index} style={[styles.meal, meal === nextMeal && styles.nextMeal]}>
          <Text variant="label" color={meal === nextMeal ? 'primary' : 'textSecondary'} style={styles.mealTime}>
            {meal.time}
          </Text>
          <View style={layout.fill}>
            <Text variant="label">{meal.name}</Text>
            {meal.items ? (
              <Text variant="caption" color="textBody" numberOfLines={meal === nextMeal ? 3 : 1}>
                {meal.items}
              </Text>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

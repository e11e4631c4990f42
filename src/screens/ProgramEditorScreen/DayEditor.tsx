import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Meal } from '../../api/programs';
import { Button, Card, Chip, Text } from '../../components';
import { layout } from '../../theme';
import { formatDate, shiftDateKey } from '../../utils';
import { MealEditor } from './MealEditor';
import { createCustomMeal, listUnusedPresets, listUsualMeals } from './mealPresets';
import { createDraftMeal, insertMeal } from './programDraft';
import { styles } from './styles';
import type { ProgramEditorState } from './useProgramEditor';
import { MAX_MEAL_COUNT } from './validation';

export function DayEditor({ editor }: { editor: ProgramEditorState }) {
  const { t } = useTranslation();
  const { draft, dayIndex, updateMeals, scrollRequestId } = editor;
  const [expandedKey, setExpandedKey] = useState<string>();
  const meals = draft.days[dayIndex];

  function addPresets(presets: Meal[]) {
    const newMeals = presets.map(createDraftMeal);
    updateMeals((current) => newMeals.reduce(insertMeal, current));
  }

  function addCustomMeal() {
    const meal = createDraftMeal(createCustomMeal(meals));
    updateMeals((current) => [...current, meal]);
    setExpandedKey(meal.key);
  }

  return (
    <>
      <View style={layout.rowBetween}>
        <Text role="heading" variant="label" style={layout.shrink}>
          {formatDate(shiftDateKey(draft.startDate, dayIndex), 'dayMonthWeekday')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('programs.mealCount', { count: meals.length })}
        </Text>
      </View>
      {meals.map((meal, index) => (
        <MealEditor
          key={meal.key}
          meal={meal}
          isFirst={index === 0}
          isLast={index === meals.length - 1}
          isExpanded={meal.key === expandedKey}
          scrollRequestId={scrollRequestId}
          onExpand={setExpandedKey}
          updateMeals={updateMeals}
        />
      ))}
      {meals.length === 0 && (
        <Card style={layout.stack}>
          <View>
            <Text variant="bodyStrong">{t('programs.day.emptyTitle')}</Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('programs.day.emptyMessage')}
            </Text>
          </View>
          <Button
            label={t('programs.day.addUsualMeals')}
            icon="silverware-fork-knife"
            variant="tonal"
            onPress={() => addPresets(listUsualMeals())}
          />
        </Card>
      )}
      {meals.length < MAX_MEAL_COUNT ? (
        <View style={[layout.wrap, styles.presets]}>
          {listUnusedPresets(meals).map((preset) => (
            <Chip
              key={preset.time}
              label={preset.name}
              accessibilityLabel={t('programs.day.addPreset', { name: preset.name })}
              icon="plus"
              onPress={() => addPresets([preset])}
            />
          ))}
          <Button label={t('programs.day.addMeal')} icon="plus" variant="text" onPress={addCustomMeal} />
        </View>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('programs.day.mealLimit', { max: MAX_MEAL_COUNT })}
        </Text>
      )}
    </>
  );
}

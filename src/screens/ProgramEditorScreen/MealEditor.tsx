import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Meal } from '../../api/programs';
import {
  Badge,
  Button,
  Card,
  Field,
  Icon,
  IconButton,
  Input,
  Text,
  TextField,
  TimeField,
  Touchable,
  useConfirm,
} from '../../components';
import { layout } from '../../theme';
import { moveMeal, type DraftMeal } from './programDraft';
import { styles } from './styles';
import type { ProgramEditorState } from './useProgramEditor';
import { findMealErrors } from './validation';

/** Each prop but `meal` keeps its identity while the user types, so only the edited meal re-renders. */
interface MealEditorProps extends Pick<ProgramEditorState, 'updateMeals' | 'scrollRequestId'> {
  meal: DraftMeal;
  isFirst: boolean;
  isLast: boolean;
  isExpanded: boolean;
  onExpand(mealKey: string | undefined): void;
}

export const MealEditor = memo(function MealEditorView({
  meal,
  isFirst,
  isLast,
  isExpanded,
  scrollRequestId,
  onExpand,
  updateMeals,
}: MealEditorProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isFocused, setIsFocused] = useState(false);
  const { key, name, time, items } = meal;
  const errors = findMealErrors(meal);
  const showsDetails = isExpanded || Boolean(errors.name);

  const changeMeal = (change: Partial<Meal>) =>
    updateMeals((meals) => meals.map((other) => (other.key === key ? { ...other, ...change } : other)));

  async function deleteMeal() {
    const isConfirmed =
      !items.trim() ||
      (await confirm({
        title: t('programs.meal.deleteTitle', { name }),
        message: t('programs.meal.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      updateMeals((meals) => meals.filter((other) => other.key !== key));
    }
  }

  return (
    <Card style={[styles.meal, isFocused && styles.focusedMeal, Boolean(errors.items) && styles.invalidMeal]}>
      <Touchable
        aria-label={t('programs.meal.edit', { name, time })}
        aria-expanded={showsDetails}
        onPress={() => onExpand(isExpanded ? undefined : key)}
        style={[layout.rowTight, styles.mealHeader]}
      >
        <Icon
          name={showsDetails ? 'unfold-less-horizontal' : 'unfold-more-horizontal'}
          size={20}
          color="textSecondary"
        />
        <Text variant="bodyStrong" style={layout.fill}>
          {name}
        </Text>
        <Badge label={time} icon="clock-outline" tone="primary" />
      </Touchable>
      <Field
        error={errors.items}
        scrollRequestId={errors.items ? scrollRequestId : 0}
        isFocused={isFocused}
        style={styles.itemsField}
      >
        <Input
          aria-label={t('programs.meal.items', { name })}
          placeholder={t('programs.meal.itemsPlaceholder')}
          value={items}
          onChangeText={(text) => changeMeal({ items: text })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          style={styles.itemsInput}
        />
      </Field>
      {showsDetails && (
        <View style={[layout.stack, styles.mealDetails]}>
          <TextField
            label={t('programs.meal.name')}
            value={name}
            error={errors.name}
            scrollRequestId={errors.name ? scrollRequestId : 0}
            onFocus={() => onExpand(key)}
            onChangeText={(text) => changeMeal({ name: text })}
          />
          <TimeField label={t('programs.meal.time')} value={time} onChange={(value) => changeMeal({ time: value })} />
          <View style={layout.rowTight}>
            <IconButton
              icon="arrow-up"
              label={t('programs.meal.moveUp')}
              background="raised"
              isDisabled={isFirst}
              onPress={() => updateMeals((meals) => moveMeal(meals, key, -1))}
            />
            <IconButton
              icon="arrow-down"
              label={t('programs.meal.moveDown')}
              background="raised"
              isDisabled={isLast}
              onPress={() => updateMeals((meals) => moveMeal(meals, key, 1))}
            />
            <View style={layout.fill} />
            <Button
              label={t('programs.meal.delete')}
              icon="trash-can-outline"
              variant="dangerText"
              onPress={deleteMeal}
            />
          </View>
        </View>
      )}
    </Card>
  );
});

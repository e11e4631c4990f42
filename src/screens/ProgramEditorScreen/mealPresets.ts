import type { Meal } from '../../api/programs';
import { i18n } from '../../i18n';
import { formatTimeOfDay, parseTimeOfDay } from '../../utils/timeOfDay';

const PRESETS = [
  { id: 'breakfast', time: '08:00' },
  { id: 'morningSnack', time: '10:30' },
  { id: 'lunch', time: '13:00' },
  { id: 'afternoonSnack', time: '16:00' },
  { id: 'dinner', time: '19:00' },
  { id: 'eveningSnack', time: '21:30' },
] as const;

const USUAL_MEAL_COUNT = 5;
const CUSTOM_MEAL_INTERVAL_MINUTES = 120;

/** The presets whose name and time no meal of the day has. */
export function listUnusedPresets(meals: Meal[]): Meal[] {
  return PRESETS.map(({ id, time }) => ({ name: i18n.t(`programs.presets.${id}`), time, items: '' })).filter(
    (preset) => !meals.some(({ name, time }) => name === preset.name || time === preset.time),
  );
}

export function listUsualMeals(): Meal[] {
  return listUnusedPresets([]).slice(0, USUAL_MEAL_COUNT);
}

export function createCustomMeal(meals: Meal[]): Meal {
  const lastMeal = meals.at(-1);
  const time = lastMeal ? formatTimeOfDay(parseTimeOfDay(lastMeal.time) + CUSTOM_MEAL_INTERVAL_MINUTES) : '08:00';
  return { name: i18n.t('programs.meal.defaultName'), time, items: '' };
}

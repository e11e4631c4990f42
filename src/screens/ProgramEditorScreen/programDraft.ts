import { daysInWeek } from 'date-fns/constants';
import { v4 as generateUuid } from 'uuid';

import type { Meal, Program } from '../../api/programs';
import { i18n } from '../../i18n';
import { formatDate, shiftDateKey } from '../../utils';
import { countProgramDays } from '../../utils/programs';

const DEFAULT_DAY_COUNT = 14;

/** `key` is unique within a day. A copied day shares its meal objects, which are never mutated. */
export interface DraftMeal extends Meal {
  key: string;
}

export type ProgramDetails = Pick<Program, 'title' | 'startDate' | 'endDate'>;

export interface ProgramDraft extends ProgramDetails {
  /** The meals of each day from `startDate` to `endDate`. */
  days: DraftMeal[][];
}

export function createDraftMeal(meal: Meal): DraftMeal {
  return { ...meal, key: generateUuid() };
}

export function createDraft({ title, startDate, endDate, days }: Program): ProgramDraft {
  const draftDays = days.map(({ meals }) => meals.map((meal, index) => ({ ...meal, key: String(index) })));
  return { title, startDate, endDate, days: draftDays };
}

/** Keeps each day's meals at its index, so moving the start date moves the meals with it. */
export function applyDetails({ days }: Pick<ProgramDraft, 'days'>, details: ProgramDetails): ProgramDraft {
  return { ...details, days: Array.from({ length: countProgramDays(details) }, (_, index) => days[index] ?? []) };
}

export function createEmptyDraft(startDate: string): ProgramDraft {
  const title = i18n.t('programs.defaultTitle', { month: formatDate(startDate, 'month') });
  return applyDetails({ days: [] }, { title, startDate, endDate: shiftDateKey(startDate, DEFAULT_DAY_COUNT - 1) });
}

export function createDuplicateDraft(source: Program, startDate: string): ProgramDraft {
  return { ...createDraft(source), startDate, endDate: shiftDateKey(startDate, source.dayCount - 1) };
}

/** The fields that a save request and the PDF take from a draft. */
export function serializeDraft({ days, ...details }: ProgramDraft) {
  return {
    ...details,
    days: days.map((meals, dayIndex) => ({
      dayIndex,
      meals: meals.map(({ name, time, items }) => ({ name: name.trim(), time, items: items.trim() })),
    })),
  };
}

export function countFilledDays(days: DraftMeal[][]): number {
  return days.filter((meals) => meals.length > 0).length;
}

export function copyDay(days: DraftMeal[][], sourceIndex: number, targetIndexes: number[]): DraftMeal[][] {
  return days.map((meals, index) => (targetIndexes.includes(index) ? days[sourceIndex] : meals));
}

export function repeatFirstWeek(days: DraftMeal[][]): DraftMeal[][] {
  return days.map((_, index) => days[index % daysInWeek]);
}

/** The number of filled days whose content `nextDays` would change. */
export function countOverwrittenDays(days: DraftMeal[][], nextDays: DraftMeal[][]): number {
  const serializeMeals = (meals: DraftMeal[]) => JSON.stringify(meals, ['name', 'time', 'items']);
  return countFilledDays(days.filter((meals, index) => serializeMeals(meals) !== serializeMeals(nextDays[index])));
}

/** Inserts `meal` before the first meal with a later time. */
export function insertMeal(meals: DraftMeal[], meal: DraftMeal): DraftMeal[] {
  const index = meals.findIndex(({ time }) => time > meal.time);
  return index === -1 ? [...meals, meal] : [...meals.slice(0, index), meal, ...meals.slice(index)];
}

export function moveMeal(meals: DraftMeal[], mealKey: string, offset: -1 | 1): DraftMeal[] {
  const index = meals.findIndex(({ key }) => key === mealKey);
  const reorderedMeals = meals.filter(({ key }) => key !== mealKey);
  reorderedMeals.splice(Math.max(0, index + offset), 0, meals[index]);
  return reorderedMeals;
}

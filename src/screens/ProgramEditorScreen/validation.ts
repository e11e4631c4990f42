import { z } from 'zod';

import type { Meal } from '../../api/programs';
import { i18n } from '../../i18n';
import { createTextSchema } from '../../utils';
import { countProgramDays } from '../../utils/programs';
import type { DraftMeal } from './programDraft';

export const MAX_DAY_COUNT = 90;
export const MAX_MEAL_COUNT = 12;
const MAX_TITLE_LENGTH = 100;
const MAX_NAME_LENGTH = 60;
const MAX_ITEMS_LENGTH = 1000;

export function createDetailsSchema() {
  const { t } = i18n;
  return z
    .object({
      title: createTextSchema(MAX_TITLE_LENGTH).min(1, t('common.validation.required')),
      startDate: z.string(),
      endDate: z.string(),
    })
    .superRefine((dates, context) => {
      const dayCount = countProgramDays(dates);
      if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
        const message =
          dayCount < 1
            ? t('programs.details.endBeforeStart')
            : t('programs.details.tooManyDays', { max: MAX_DAY_COUNT, dayCount });
        context.addIssue({ code: 'custom', path: ['endDate'], message });
      }
    });
}

function findLengthError(text: string, max: number): string | undefined {
  return text.trim().length > max ? i18n.t('common.validation.tooLong', { max }) : undefined;
}

export function findMealErrors({ name, items }: Meal) {
  return {
    name: name.trim() ? findLengthError(name, MAX_NAME_LENGTH) : i18n.t('common.validation.required'),
    items: findLengthError(items, MAX_ITEMS_LENGTH),
  };
}

/** -1 when every meal is valid. */
export function findInvalidDayIndex(days: DraftMeal[][]): number {
  return days.findIndex((meals) => meals.some((meal) => Object.values(findMealErrors(meal)).some(Boolean)));
}

import { z } from 'zod';

import { getServerNow } from '../../api';
import { i18n } from '../../i18n';
import { createTextSchema, parseDecimal, toDateKey, toIstanbulDate } from '../../utils';

export const MAX_GOAL_LENGTH = 500;

const UNIT_SUFFIX = /(kg|cm)\s*$/i;

/** Outputs null for a blank field. */
function createNumberSchema(format: 'integer' | 'decimal', min: number, max: number) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseDecimal(text.replace(UNIT_SUFFIX, ''));
    if (value !== null && (value < min || value > max)) {
      context.addIssue(i18n.t('records.validation.range', { min, max }));
    } else if (value === null || (format === 'integer' && !Number.isInteger(value))) {
      context.addIssue(i18n.t(`records.validation.${format}`));
    }
    return value;
  });
}

export function createDetailsSchema() {
  return z.object({
    birthYear: createNumberSchema('integer', 1900, toIstanbulDate(getServerNow()).getFullYear()),
    heightCm: createNumberSchema('integer', 50, 250),
    goal: createTextSchema(MAX_GOAL_LENGTH),
  });
}

export function createMeasurementSchema() {
  return z
    .object({
      weightKg: createNumberSchema('decimal', 2, 400),
      waistCm: createNumberSchema('decimal', 20, 300),
      date: z.string().refine((date) => date <= toDateKey(getServerNow()), i18n.t('records.validation.futureDate')),
    })
    .refine(({ weightKg, waistCm }) => weightKg !== null || waistCm !== null, {
      path: ['weightKg'],
      message: i18n.t('records.validation.valueRequired'),
    });
}

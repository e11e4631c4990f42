import { daysInWeek } from 'date-fns/constants';

import type { Measurement } from '../../api/records';
import { i18n } from '../../i18n';
import { countDaysBetween, formatNumber } from '../../utils';

export const METRICS = ['weightKg', 'waistCm'] as const;

export type Metric = (typeof METRICS)[number];

export const METRIC_UNITS: Record<Metric, string> = { weightKg: 'kg', waistCm: 'cm' };

export const EMPTY_VALUE = '–';

export interface SeriesPoint {
  date: string;
  value: number;
}

/** The metric's values, oldest first. `measurements` are newest first. */
export function getSeries(measurements: Measurement[], metric: Metric): SeriesPoint[] {
  return measurements.flatMap(({ date, [metric]: value }) => (value === null ? [] : [{ date, value }])).reverse();
}

/** Keeps both decimals that the server stores, without trailing zeros: "3,45", "72,5", "86". */
export function formatMetricNumber(value: number): string {
  return formatNumber(value, 2).replace(/[.,]00$|0$/, '');
}

export function formatMetricValue(value: number, metric: Metric): string {
  return `${formatMetricNumber(value)} ${METRIC_UNITS[metric]}`;
}

/** "−5,8 kg · 12 hafta" */
export function formatChange(first: SeriesPoint, last: SeriesPoint, metric: Metric): string {
  const change = last.value - first.value;
  const sign = change === 0 ? '' : change > 0 ? '+' : '−';
  const amount = sign + formatMetricValue(Math.abs(change), metric);
  const dayCount = countDaysBetween(first.date, last.date);
  if (dayCount === 0) {
    return amount;
  }
  const period =
    dayCount < 2 * daysInWeek
      ? i18n.t('common.time.days', { count: dayCount })
      : i18n.t('records.measurements.weeks', { count: Math.round(dayCount / daysInWeek) });
  return `${amount} · ${period}`;
}

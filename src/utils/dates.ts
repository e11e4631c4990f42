import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** An instant, or a "yyyy-MM-dd" or "yyyy-MM" string, which names that day or month in Istanbul. */
export type DateInput = Date | string | number;

// Turkey has no daylight saving time, and Hermes cannot resolve IANA zone names for @date-fns/tz.
const ISTANBUL_OFFSET = '+03:00';

/** The result's getters, and date-fns functions applied to it, use Istanbul wall-clock time. */
export function toIstanbulDate(value: DateInput): TZDate {
  return new TZDate(new Date(value).getTime(), ISTANBUL_OFFSET);
}

export function toDateKey(value: DateInput): string {
  return lightFormat(toIstanbulDate(value), 'yyyy-MM-dd');
}

export function toMonthKey(value: DateInput): string {
  return lightFormat(toIstanbulDate(value), 'yyyy-MM');
}

/** Joins an Istanbul date ("yyyy-MM-dd") and time ("HH:mm") into an API timestamp. */
export function toTimestamp(dateKey: string, time: string): string {
  return `${dateKey}T${time}:00${ISTANBUL_OFFSET}`;
}

export function shiftDateKey(dateKey: string, dayCount: number): string {
  return toDateKey(addDays(toIstanbulDate(dateKey), dayCount));
}

export function shiftMonthKey(monthKey: string, monthCount: number): string {
  return toMonthKey(addMonths(toIstanbulDate(monthKey), monthCount));
}

/** Istanbul calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return differenceInCalendarDays(toIstanbulDate(end), toIstanbulDate(start));
}

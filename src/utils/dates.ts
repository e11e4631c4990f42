import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** An instant, or a "yyyy-MM-dd" or "yyyy-MM" string, which names that day or month in Istanbul. */
export type DateInput = Date | string | number;

// Turkey has no daylight saving time, and Hermes cannot resolve IANA zone names for @date-fns/tz.
const ISTANBUL_OFFSET = '+03:00';
const ISTANBUL_OFFSET_MS = 3 * millisecondsInHour;

/** The result's getters, and date-fns functions applied to it, use Istanbul wall-clock time. */
export function toIstanbulDate(value: DateInput): TZDate {
  return new TZDate(new Date(value).getTime(), ISTANBUL_OFFSET);
}

/** "yyyy-MM-ddTHH:mm" in Istanbul. Lists format many values, and each `TZDate` costs several Intl calls. */
export function toWallClockText(value: DateInput): string {
  return new Date(new Date(value).getTime() + ISTANBUL_OFFSET_MS).toISOString().slice(0, 16);
}

export function toDateKey(value: DateInput): string {
  return toWallClockText(value).slice(0, 10);
}

export function toMonthKey(value: DateInput): string {
  return toWallClockText(value).slice(0, 7);
}

/** Joins an Istanbul date ("yyyy-MM-dd") and time ("HH:mm") into an API timestamp. */
export function toTimestamp(dateKey: string, time: string): string {
  return `${dateKey}T${time}:00${ISTANBUL_OFFSET}`;
}

export function shiftDateKey(dateKey: string, dayCount: number): string {
  return toDateKey(Date.parse(dateKey) + dayCount * millisecondsInDay);
}

export function shiftMonthKey(monthKey: string, monthCount: number): string {
  return toMonthKey(addMonths(toIstanbulDate(monthKey), monthCount));
}

/** Istanbul calendar days from `start` to `end`; negative when `end` is earlier. */
export function countDaysBetween(start: DateInput, end: DateInput): number {
  return (Date.parse(toDateKey(end)) - Date.parse(toDateKey(start))) / millisecondsInDay;
}

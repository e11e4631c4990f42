import type { RangePreview, WorkingRange } from '../../api/workingHours';
import { formatTimeOfDay, MINUTES_PER_HOUR, parseTimeOfDay } from '../../utils/timeOfDay';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const BUSINESS_WEEKDAYS = [1, 2, 3, 4, 5];
export const MAX_RANGES_PER_DAY = 10;

const NEW_RANGE_GAP_MINUTES = MINUTES_PER_HOUR;
const NEW_RANGE_MINUTES = 2 * MINUTES_PER_HOUR;
const LATEST_NEW_RANGE_START = 23 * MINUTES_PER_HOUR;

export const SUGGESTED_RANGES: WorkingRange[] = BUSINESS_WEEKDAYS.flatMap((weekday) => [
  { weekday, start: '09:00', end: '12:00' },
  { weekday, start: '13:00', end: '17:00' },
]);

export function formatRange({ start, end }: WorkingRange): string {
  return `${start}–${end}`;
}

/** Appends a full day to a closed `weekday`, and otherwise a range after its last one. */
export function addRange(ranges: WorkingRange[], weekday: number): WorkingRange[] {
  const ends = ranges.filter((range) => range.weekday === weekday).map((range) => parseTimeOfDay(range.end));
  if (ends.length === 0) {
    return [...ranges, { weekday, start: '09:00', end: '17:00' }];
  }
  const start = Math.min(Math.max(...ends) + NEW_RANGE_GAP_MINUTES, LATEST_NEW_RANGE_START);
  return [...ranges, { weekday, start: formatTimeOfDay(start), end: formatTimeOfDay(start + NEW_RANGE_MINUTES) }];
}

export function closeDay(ranges: WorkingRange[], weekday: number): WorkingRange[] {
  return ranges.filter((range) => range.weekday !== weekday);
}

export function copyDay(ranges: WorkingRange[], sourceWeekday: number, targetWeekdays: number[]): WorkingRange[] {
  const sourceRanges = ranges.filter((range) => range.weekday === sourceWeekday);
  return [
    ...ranges.filter((range) => !targetWeekdays.includes(range.weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceRanges.map((range) => ({ ...range, weekday }))),
  ];
}

/** Matches by value, because `previews` can be one edit behind the form. */
export function findPreview(previews: RangePreview[], { weekday, start, end }: WorkingRange): RangePreview | undefined {
  return previews.find((preview) => preview.weekday === weekday && preview.start === start && preview.end === end);
}

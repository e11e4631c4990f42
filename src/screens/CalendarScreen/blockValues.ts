import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import type { Schema } from '../../api';
import type { Block } from '../../api/calendar';
import { i18n } from '../../i18n';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTime,
  formatTimeRange,
  shiftDateKey,
  toDateKey,
  toIstanbulDate,
  toTimestamp,
  type DateInput,
} from '../../utils';

const MIDNIGHT = '00:00';
const DEFAULT_START_TIME = '09:00';

export type BlockValues = ReturnType<typeof createBlockValues>;

/** The next whole hour, or the morning of `dateKey` when that day has not begun. */
export function getDefaultBlockStart(dateKey: string, now: Date): DateInput {
  return dateKey > toDateKey(now)
    ? toTimestamp(dateKey, DEFAULT_START_TIME)
    : startOfHour(addHours(toIstanbulDate(now), 1));
}

/** One hour from `start`. */
export function createBlockValues(start: DateInput) {
  const end = addHours(toIstanbulDate(start), 1);
  return {
    isAllDay: false,
    startDate: toDateKey(start),
    startTime: formatTime(start),
    endDate: toDateKey(end),
    endTime: formatTime(end),
    reason: '',
  };
}

/** Moves the end along with the start, so that the block keeps its length. */
export function moveBlockStart(values: BlockValues, startDate: string, startTime: string): BlockValues {
  const shiftMs =
    Date.parse(toTimestamp(startDate, startTime)) - Date.parse(toTimestamp(values.startDate, values.startTime));
  const end = Date.parse(toTimestamp(values.endDate, values.endTime)) + shiftMs;
  return { ...values, startDate, startTime, endDate: toDateKey(end), endTime: formatTime(end) };
}

export function toBlockBody(values: BlockValues): Schema<'BlockCreate'> {
  const { isAllDay, startDate, startTime, endDate, endTime, reason } = values;
  return {
    start: toTimestamp(startDate, isAllDay ? MIDNIGHT : startTime),
    end: isAllDay ? toTimestamp(shiftDateKey(endDate, 1), MIDNIGHT) : toTimestamp(endDate, endTime),
    reason,
  };
}

export function getBlockTitle(block: Block): string {
  return block.reason ?? i18n.t('calendar.block.name');
}

export function formatBlockInterval({ start, end }: Block): string {
  const lastInstant = Date.parse(end) - 1;
  if (formatTime(start) === MIDNIGHT && formatTime(end) === MIDNIGHT) {
    return `${formatDateRange(start, lastInstant)}, ${i18n.t('calendar.block.allDay')}`;
  }
  return toDateKey(start) === toDateKey(lastInstant)
    ? `${formatDate(start, 'dayMonthWeekday')}, ${formatTimeRange(start, end)}`
    : `${formatDateTime(start)} – ${formatDateTime(end)}`;
}

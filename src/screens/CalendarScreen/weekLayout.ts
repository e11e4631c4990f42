import { daysInWeek } from 'date-fns/constants';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { CalendarWeek } from '../../api/calendar';
import { shiftDateKey, toDateKey, toIstanbulDate, toTimestamp, type DateInput } from '../../utils';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, parseTimeOfDay } from '../../utils/timeOfDay';

const DEFAULT_SPAN = { startMinute: 9 * MINUTES_PER_HOUR, endMinute: 18 * MINUTES_PER_HOUR };
const MIN_HOUR_HEIGHT = 64;
const MIN_APPOINTMENT_HEIGHT = 46;

/** Minutes since Istanbul midnight. */
export interface Span {
  startMinute: number;
  endMinute: number;
}

export type CalendarDay = ReturnType<typeof splitIntoDays>[number];

export interface GridScale {
  hours: number[];
  hourHeight: number;
  /** The distance of `minute` from the top of the grid. */
  getOffset(minute: number): number;
  /** The part of `span` that the grid shows. */
  getFrame(span: Span): { top: number; height: number };
}

export function getWeekStart(value: DateInput): string {
  return toDateKey(startOfISOWeek(toIstanbulDate(value)));
}

/** Negative before `dateKey`, and above `MINUTES_PER_DAY` after it. */
export function getMinuteOfDay(dateKey: string, instant: DateInput): number {
  return (new Date(instant).getTime() - Date.parse(toTimestamp(dateKey, '00:00'))) / 60_000;
}

function clipToDay<Item extends { start: string; end: string }>(items: Item[], dateKey: string) {
  return items
    .map((item) => ({
      item,
      startMinute: Math.max(getMinuteOfDay(dateKey, item.start), 0),
      endMinute: Math.min(getMinuteOfDay(dateKey, item.end), MINUTES_PER_DAY),
    }))
    .filter((span) => span.startMinute < span.endMinute);
}

export function splitIntoDays(weekStart: string, week: CalendarWeek) {
  return Array.from({ length: daysInWeek }, (_, index) => {
    const dateKey = shiftDateKey(weekStart, index);
    return {
      dateKey,
      appointments: clipToDay(week.appointments, dateKey),
      blocks: clipToDay(week.blocks, dateKey),
      workingSpans: week.workingRanges
        .filter((range) => range.weekday === index + 1)
        .map((range) => ({ startMinute: parseTimeOfDay(range.start), endMinute: parseTimeOfDay(range.end) })),
    };
  });
}

/** A block's midnight boundary doesn't extend the grid; one minute at its other boundary keeps it visible. */
function getVisibleBlockSpans({ startMinute, endMinute }: Span): Span[] {
  return [
    ...(startMinute > 0 ? [{ startMinute, endMinute: startMinute + 1 }] : []),
    ...(endMinute < MINUTES_PER_DAY ? [{ startMinute: endMinute - 1, endMinute }] : []),
  ];
}

/** Fits every working range, appointment and block, with the shortest appointment tall enough to tap. */
export function createGridScale(days: CalendarDay[]): GridScale {
  const appointments = days.flatMap((day) => day.appointments);
  const spans = [
    DEFAULT_SPAN,
    ...appointments,
    ...days.flatMap((day) => [...day.workingSpans, ...day.blocks.flatMap(getVisibleBlockSpans)]),
  ];
  const firstHour = Math.floor(Math.min(...spans.map((span) => span.startMinute)) / MINUTES_PER_HOUR);
  const endHour = Math.ceil(Math.max(...spans.map((span) => span.endMinute)) / MINUTES_PER_HOUR);
  const shortestHours = Math.min(...appointments.map((span) => span.endMinute - span.startMinute)) / MINUTES_PER_HOUR;
  const hourHeight = Math.max(MIN_HOUR_HEIGHT, MIN_APPOINTMENT_HEIGHT / shortestHours);

  const getOffset = (minute: number) =>
    (Math.min(Math.max(minute / MINUTES_PER_HOUR, firstHour), endHour) - firstHour) * hourHeight;

  return {
    hours: Array.from({ length: endHour - firstHour }, (_, index) => firstHour + index),
    hourHeight,
    getOffset,
    getFrame: ({ startMinute, endMinute }) => ({
      top: getOffset(startMinute),
      height: getOffset(endMinute) - getOffset(startMinute),
    }),
  };
}

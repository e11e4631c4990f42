import type { Meal, ProgramSummary } from '../api/programs';
import { i18n } from '../i18n';
import { countDaysBetween, type DateInput } from './dates';
import { formatDateRange, formatTime } from './formatDate';

type ProgramDates = Pick<ProgramSummary, 'startDate' | 'endDate'>;

export type ProgramPhase = 'upcoming' | 'active' | 'ended';

/** Counts both end dates. Below 1 when `endDate` is before `startDate`. */
export function countProgramDays({ startDate, endDate }: ProgramDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getProgramPhase({ startDate, endDate }: ProgramDates, now: DateInput): ProgramPhase {
  if (countDaysBetween(now, startDate) > 0) {
    return 'upcoming';
  }
  return countDaysBetween(now, endDate) < 0 ? 'ended' : 'active';
}

/** Undefined when the program does not include today. */
export function findTodayIndex(program: ProgramDates, now: DateInput): number | undefined {
  return getProgramPhase(program, now) === 'active' ? countDaysBetween(program.startDate, now) : undefined;
}

/** The earliest of today's meals whose time has not passed. Display order need not follow time. */
export function findNextMeal(meals: Meal[], now: DateInput): Meal | undefined {
  const currentTime = formatTime(now);
  return meals.filter(({ time }) => time >= currentTime).sort((a, b) => a.time.localeCompare(b.time))[0];
}

/** "11 – 24 Ocak · 14 gün" */
export function formatProgramPeriod(program: ProgramDates): string {
  const duration = i18n.t('common.time.days', { count: countProgramDays(program) });
  return `${formatDateRange(program.startDate, program.endDate)} · ${duration}`;
}

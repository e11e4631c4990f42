import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';
import { parseISO } from 'date-fns/parseISO';

import { getLanguage, i18n } from '../i18n';
import {
  countDaysBetween,
  shiftDateKey,
  toDateKey,
  toIstanbulDate,
  toMonthKey,
  toWallClockText,
  type DateInput,
} from './dates';

const SATURDAY = 6;

// date-fns abbreviates Cumartesi as "Cts"; Turkish phones show "Cmt".
const localizeTurkishDay: Locale['localize']['day'] = (day, options) =>
  day === SATURDAY && options?.width === 'abbreviated' ? 'Cmt' : tr.localize.day(day, options);

const LOCALES = { tr: { ...tr, localize: { ...tr.localize, day: localizeTurkishDay } }, en: enGB };

const PATTERNS = {
  day: { tr: 'd', en: 'd' },
  dayMonth: { tr: 'd MMMM', en: 'd MMMM' },
  dayMonthShort: { tr: 'd MMM', en: 'd MMM' },
  dayMonthYear: { tr: 'd MMMM yyyy', en: 'd MMMM yyyy' },
  dayMonthWeekday: { tr: 'd MMMM EEEE', en: 'EEEE d MMMM' },
  weekday: { tr: 'EEEE', en: 'EEEE' },
  weekdayShort: { tr: 'EEE', en: 'EEE' },
  month: { tr: 'LLLL', en: 'LLLL' },
  monthShort: { tr: 'LLL', en: 'LLL' },
  monthYear: { tr: 'LLLL yyyy', en: 'LLLL yyyy' },
};

export type DateStyle = keyof typeof PATTERNS;

const REFERENCE_SUNDAY = '2023-12-31';
const DAYS_PER_WEEK = 7;

export function formatDate(value: DateInput, style: DateStyle = 'dayMonth', language = getLanguage()): string {
  return format(parseISO(toDateKey(value)), PATTERNS[style][language], { locale: LOCALES[language] });
}

export function formatTime(value: DateInput): string {
  return toWallClockText(value).slice(-5);
}

export function formatTimeRange(start: DateInput, end: DateInput): string {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** "12 Ocak Salı, 10:00" */
export function formatDateTime(value: DateInput): string {
  return `${formatDate(value, 'dayMonthWeekday')}, ${formatTime(value)}`;
}

/** "11 – 17 Ocak", or "28 Ara – 3 Oca" across months. */
export function formatDateRange(start: DateInput, end: DateInput): string {
  if (countDaysBetween(start, end) === 0) {
    return formatDate(start);
  }
  return toMonthKey(start) === toMonthKey(end)
    ? `${formatDate(start, 'day')} – ${formatDate(end)}`
    : `${formatDate(start, 'dayMonthShort')} – ${formatDate(end, 'dayMonthShort')}`;
}

/** `isoWeekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(isoWeekday: number, style: 'weekday' | 'weekdayShort' = 'weekday'): string {
  return formatDate(shiftDateKey(REFERENCE_SUNDAY, isoWeekday), style);
}

function findRelativeDayName(value: DateInput, now: DateInput): string | undefined {
  const names = [i18n.t('common.time.yesterday'), i18n.t('common.time.today'), i18n.t('common.time.tomorrow')];
  return names[countDaysBetween(now, value) + 1];
}

/** "Bugün", "Yarın", "Dün", "Çar" within the coming week, otherwise "20 Oca". */
export function formatRelativeDay(value: DateInput, now: DateInput): string {
  const dayCount = countDaysBetween(now, value);
  const isInComingWeek = dayCount > 0 && dayCount < DAYS_PER_WEEK;
  return findRelativeDayName(value, now) ?? formatDate(value, isInComingWeek ? 'weekdayShort' : 'dayMonthShort');
}

/** "Bugün 14:00" */
export function formatRelativeDateTime(value: DateInput, now: DateInput): string {
  return `${formatRelativeDay(value, now)} ${formatTime(value)}`;
}

/** "Bugün, 12 Ocak Salı", "20 Ocak Çarşamba", or "29 Aralık 2026" in another year. */
export function formatLongDay(value: DateInput, now: DateInput): string {
  const dayName = findRelativeDayName(value, now);
  if (dayName) {
    return `${dayName}, ${formatDate(value, 'dayMonthWeekday')}`;
  }
  const isSameYear = toDateKey(value).slice(0, 4) === toDateKey(now).slice(0, 4);
  return formatDate(value, isSameYear ? 'dayMonthWeekday' : 'dayMonthYear');
}

/** A sentence with the instant in the phone's time zone, or null when that zone has Istanbul's offset. */
export function formatPhoneLocalTime(value: DateInput): string | null {
  const localDate = new Date(value);
  if (localDate.getTimezoneOffset() === toIstanbulDate(value).getTimezoneOffset()) {
    return null;
  }
  const time = format(localDate, 'd MMM HH:mm', { locale: LOCALES[getLanguage()] });
  return i18n.t('common.time.phoneLocal', { time });
}

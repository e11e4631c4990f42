import { toIstanbulDate, type DateInput } from './dates';
import { formatDate } from './formatDate';

/** "12 Ocak", or "29 Ara 2026" in another year than `now`. */
export function formatCompactDate(value: DateInput, now: DateInput): string {
  const year = toIstanbulDate(value).getFullYear();
  return year === toIstanbulDate(now).getFullYear()
    ? formatDate(value)
    : `${formatDate(value, 'dayMonthShort')} ${year}`;
}

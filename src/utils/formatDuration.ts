import { i18n } from '../i18n';

// The app's clock can trail the server's slightly, which would round a fresh 24-hour deadline up to "24 sa 1 dk".
const CLOCK_TOLERANCE_MS = 3000;

/** "9 dk", "2 sa 15 dk" or "3 gün", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = durationMs > 0 ? Math.max(1, Math.ceil((durationMs - CLOCK_TOLERANCE_MS) / 60_000)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) {
    return i18n.t('common.time.days', { count: Math.floor(hours / 24) });
  }
  const hoursText = i18n.t('common.time.hours', { count: hours });
  const minutesText = i18n.t('common.time.minutes', { count: minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "0:59", rounded up to a whole second. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

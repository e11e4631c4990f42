import { i18n } from '../i18n';

/** "9 dk", "2 sa 15 dk" or "3 gün", rounded up to a whole minute. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.ceil(durationMs / 60_000));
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

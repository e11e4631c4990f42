export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Converts "HH:mm" to minutes since midnight. */
export function parseTimeOfDay(time: string): number {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Converts minutes since midnight to "HH:mm", capped at "23:59". */
export function formatTimeOfDay(minuteOfDay: number): string {
  const minutes = Math.min(minuteOfDay, MINUTES_PER_DAY - 1);
  return [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

import { useEffect, useState } from 'react';

// Smaller differences are network latency, and would re-render every clock on each response.
const MIN_CORRECTION_MS = 2000;

const listeners = new Set<() => void>();
let offsetMs = 0;

export function getServerNow(): Date {
  return new Date(Date.now() + offsetMs);
}

export function syncServerClock(serverTime: string): void {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) >= MIN_CORRECTION_MS) {
    offsetMs = measuredOffsetMs;
    listeners.forEach((listener) => listener());
  }
}

/** The server's current time. Re-renders every `intervalMs`, and when a response corrects the clock. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    listeners.add(updateNow);
    return () => {
      clearInterval(timer);
      listeners.delete(updateNow);
    };
  }, [intervalMs]);

  return now;
}

import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../types';

type PressData = Record<string, string>;

const listeners = new Set<(data: PressData) => void>();
// A press that launches the app arrives before any screen has subscribed.
let pendingNotification: Notification | undefined;

function reportPress(notification: Notification | undefined): void {
  const data = Object.fromEntries(Object.entries(notification?.data ?? {}).map(([key, value]) => [key, String(value)]));
  pendingNotification = listeners.size === 0 ? notification : undefined;
  listeners.forEach((listener) => listener(data));
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** Must run when the bundle loads, because Android delivers background events without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

async function reportLaunchPress(): Promise<void> {
  // iOS reports the launch press as an event. Android can report it both ways, and this call consumes its copy.
  const initialNotification = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  const notification = pendingNotification ?? initialNotification?.notification;
  if (notification) {
    reportPress(notification);
  }
}

export function subscribeToPresses(listener: (data: PressData) => void): Unsubscribe {
  listeners.add(listener);
  void reportLaunchPress();
  return () => listeners.delete(listener);
}

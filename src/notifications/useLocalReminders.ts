import { getServerNow } from '../api';
import { reportLocalReminders, useUpcomingReminders, type Reminder } from '../api/reminders';
import { useDevice } from '../device/DeviceContext';
import type { Notifications } from '../device/types';
import { serializeTarget } from './useOpenNotification';
import { useSyncOnFetch } from './useSyncOnFetch';

/** Resolves to false when the phone refuses the trigger, for example because its time has just passed. */
function scheduleReminder(notifications: Notifications, reminder: Reminder): Promise<boolean> {
  const { id, title, body, sendAt } = reminder;
  // The trigger follows the phone's clock, which can be wrong.
  const triggerAt = new Date(Date.parse(sendAt) + Date.now() - getServerNow().getTime());
  return notifications.scheduleNotification({ id, title, body, data: serializeTarget(reminder) }, triggerAt).then(
    () => true,
    () => false,
  );
}

async function reconcileReminders(notifications: Notifications, reminders: Reminder[], signal: AbortSignal) {
  const expectedReminders = (await notifications.getPermission()) === 'granted' ? reminders : [];
  const expectedIds = new Set(expectedReminders.map(({ id }) => id));
  const obsoleteIds = (await notifications.getScheduledIds()).filter((id) => !expectedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancelNotification(id)));

  // Existing reminders are scheduled again: the language can change, and Android drops alarms on a force stop.
  const scheduledIds: string[] = [];
  for (const reminder of expectedReminders) {
    if (!signal.aborted && (await scheduleReminder(notifications, reminder))) {
      scheduledIds.push(reminder.id);
    }
  }
  await reportLocalReminders(scheduledIds, signal);
}

/** Mirrors the upcoming reminders as local notifications, which also fire while the app is closed. */
export function useLocalReminders(): void {
  const { notifications } = useDevice();
  useSyncOnFetch(useUpcomingReminders(), (reminders, signal) => reconcileReminders(notifications, reminders, signal));
}

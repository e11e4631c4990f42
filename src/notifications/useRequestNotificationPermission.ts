import { useCallback } from 'react';

import { useInvalidateQueries } from '../api';
import { useDevice } from '../device/DeviceContext';

/** Returns a function that shows the system prompt, unless the user has already answered it. */
export function useRequestNotificationPermission(): () => Promise<void> {
  const { notifications } = useDevice();
  const invalidate = useInvalidateQueries();

  return useCallback(async () => {
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
      await invalidate('notifications', 'reminders');
    }
  }, [notifications, invalidate]);
}

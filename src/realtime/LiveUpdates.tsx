import { useEffect } from 'react';

import { useDevice } from '../device/DeviceContext';
import { useLocalReminders } from '../notifications/useLocalReminders';
import { useOpenNotification } from '../notifications/useOpenNotification';
import { usePushDelivery } from '../notifications/usePushDelivery';
import { useEventSocket } from './useEventSocket';

/** Must be mounted after the navigator, so that the press that launched the app can navigate. */
export function LiveUpdates() {
  const { notifications } = useDevice();
  const openNotification = useOpenNotification();

  useEventSocket();
  usePushDelivery();
  useLocalReminders();
  useEffect(() => notifications.subscribeToPresses(openNotification), [notifications, openNotification]);

  return null;
}

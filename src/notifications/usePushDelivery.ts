import { focusManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { acknowledgeNotifications, useNotificationStatus, type Notification } from '../api/notifications';
import { useSnackbar } from '../components';
import { useDevice } from '../device/DeviceContext';
import { serializeTarget, useOpenNotification } from './useOpenNotification';
import { useSyncOnFetch } from './useSyncOnFetch';

/** Shows each new notification once, and acknowledges only what was shown: the rest falls back to SMS. */
export function usePushDelivery(): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { showMessage } = useSnackbar();
  const openNotification = useOpenNotification();
  const [shownIds] = useState(() => new Set<string>());

  async function showNotification(notification: Notification) {
    const { id, title, body } = notification;
    if ((await notifications.getPermission()) === 'granted') {
      // A local reminder with the same id can still be waiting for its inexact alarm.
      await notifications.cancelNotification(id);
      await notifications.displayNotification({ id, title, body, data: serializeTarget(notification) });
      shownIds.add(id);
    } else if (focusManager.isFocused()) {
      showMessage(body, { label: t('notifications.open'), onPress: () => openNotification(notification) });
      shownIds.add(id);
    }
  }

  useSyncOnFetch(useNotificationStatus(), async ({ undelivered }, signal) => {
    for (const notification of undelivered) {
      if (!signal.aborted && !shownIds.has(notification.id)) {
        await showNotification(notification);
      }
    }
    const ids = undelivered.map(({ id }) => id).filter((id) => shownIds.has(id));
    if (ids.length > 0 && !signal.aborted) {
      await acknowledgeNotifications(ids);
    }
  });
}

import type { LocalFile, LocalNotification, NotificationPermission } from '../../src/device/types';

/** What the stand-ins recorded and how they answer. Tests and the browser console use it as `window.preview`. */
export interface PreviewState {
  notificationPermission: NotificationPermission;
  displayedNotifications: LocalNotification[];
  scheduledNotifications: (LocalNotification & { triggerAt: string })[];
  pressNotification(data: Record<string, string>): void;
  areCallPermissionsGranted: boolean;
  openSettingsCount: number;
  sharedFiles: LocalFile[];
}

declare global {
  interface Window {
    preview: PreviewState;
  }
}

export const pressListeners = new Set<(data: Record<string, string>) => void>();

export const previewState: PreviewState = {
  notificationPermission: 'granted',
  displayedNotifications: [],
  scheduledNotifications: [],
  pressNotification: (data) => pressListeners.forEach((listener) => listener(data)),
  areCallPermissionsGranted: true,
  openSettingsCount: 0,
  sharedFiles: [],
};

import { View } from 'react-native';

import type { Device } from '../../src/device/types';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An in-memory `Device`. Its functions are mocks, and the other members let a test act as the phone. */
export function createFakeDevice({ languageTag = 'en-US', isConnected = true } = {}) {
  const storedItems = new Map<string, string>();
  const scheduledNotifications = new Map();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const pressListeners = new Set<(data: Record<string, string>) => void>();
  let storedToken: string | null = null;

  const device = {
    languageTag,
    tokenStorage: {
      readToken: jest.fn(async () => storedToken),
      writeToken: jest.fn(async (token) => {
        storedToken = token;
      }),
      deleteToken: jest.fn(async () => {
        storedToken = null;
      }),
    },
    keyValueStorage: {
      getItem: jest.fn(async (key) => storedItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => {
        storedItems.set(key, value);
      }),
      removeItem: jest.fn(async (key) => {
        storedItems.delete(key);
      }),
      getAllKeys: jest.fn(async () => [...storedItems.keys()]),
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      displayNotification: jest.fn().mockResolvedValue(undefined),
      scheduleNotification: jest.fn(async (notification, triggerAt) => {
        scheduledNotifications.set(notification.id, { ...notification, triggerAt });
      }),
      getScheduledIds: jest.fn(async () => [...scheduledNotifications.keys()]),
      cancelNotification: jest.fn(async (id) => {
        scheduledNotifications.delete(id);
      }),
      cancelAllNotifications: jest.fn(async () => scheduledNotifications.clear()),
      subscribeToPresses(listener) {
        pressListeners.add(listener);
        return () => pressListeners.delete(listener);
      },
    },
    permissions: {
      requestCallPermissions: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    photoPicker: { pickPhoto: jest.fn().mockResolvedValue(null) },
    files: {
      saveFile: jest.fn(async ({ name, type }) => ({ uri: `file:///cache/${name}`, name, type })),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteSavedFiles: jest.fn().mockResolvedValue(undefined),
      createUploadBody: jest.fn(async () => new FormData()),
    },
    CallView: (props) => <View testID="call-view" {...props} />,
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
    BlurView: View,
  } satisfies Device;

  return {
    ...device,
    storedItems,
    scheduledNotifications,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      networkListeners.forEach((listener) => listener(isConnected));
    },
    pressNotification(data: Record<string, string>) {
      pressListeners.forEach((listener) => listener(data));
    },
  };
}

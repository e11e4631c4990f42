import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Network {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocalNotification {
  /** Displaying or scheduling an `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, triggerAt: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the press that launched or resumed the app. */
  subscribeToPresses(listener: (data: Record<string, string>) => void): Unsubscribe;
}

export interface Permissions {
  /** Resolves to true when both the camera and the microphone are granted. */
  requestCallPermissions(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
}

export interface Files {
  /** Writes into the app's private cache directory. */
  saveFile(file: { name: string; type: string; bytes: Uint8Array }): Promise<LocalFile>;
  shareFile(file: LocalFile): Promise<void>;
  deleteSavedFiles(): Promise<void>;
  /** Builds a multipart body with `file` in the field named "file". */
  createUploadBody(file: LocalFile): Promise<FormData>;
}

export interface CallViewProps {
  url: string;
  injectedScript: string;
  onLoad(): void;
  onError(): void;
}

export interface PdfViewProps {
  file: LocalFile;
  onError(): void;
}

/** Opens the platform's picker on mount. Values are wall-clock strings, so the phone's time zone has no effect. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** "yyyy-MM-dd" in date mode, "HH:mm" in time mode. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  title: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

export interface BlurViewProps {
  style?: StyleProp<ViewStyle>;
}

/** Every native capability that the app uses. The entry point passes it to `<App>`. */
export interface Device {
  /** BCP 47 tag of the phone's language, such as "tr-TR". */
  languageTag: string;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  files: Files;
  CallView: ComponentType<CallViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  BlurView: ComponentType<BlurViewProps>;
}

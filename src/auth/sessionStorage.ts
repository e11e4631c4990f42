import type { Schema } from '../api/types';
import { storageKeys } from '../constants/storageKeys';
import type { Device } from '../device/types';

export type User = Schema<'UserRead'>;
export type Session = Schema<'SessionRead'>;

/** The iOS Keychain survives an uninstall, so a token without a stored user is not a session. */
export async function readSession(device: Device): Promise<Session | null> {
  const [token, userJson] = await Promise.all([
    device.tokenStorage.readToken(),
    device.keyValueStorage.getItem(storageKeys.user),
  ]);
  if (token && !userJson) {
    await device.tokenStorage.deleteToken();
  }
  return token && userJson ? { token, user: JSON.parse(userJson) as User } : null;
}

export function writeUser(device: Device, user: User): Promise<void> {
  return device.keyValueStorage.setItem(storageKeys.user, JSON.stringify(user));
}

export async function writeSession(device: Device, { token, user }: Session): Promise<void> {
  // An interrupted write must not pair the new token with an earlier account's user.
  await device.keyValueStorage.removeItem(storageKeys.user);
  await device.tokenStorage.writeToken(token);
  await writeUser(device, user);
}

/** Removes everything of the session that the next user of the phone could see. One failure stops no other step. */
export async function deleteSession(device: Device): Promise<void> {
  await Promise.allSettled([
    device.keyValueStorage.removeItem(storageKeys.user),
    device.tokenStorage.deleteToken(),
    device.notifications.cancelAllNotifications(),
    device.files.deleteSavedFiles(),
  ]);
}

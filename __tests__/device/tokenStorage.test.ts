import * as Keychain from 'react-native-keychain';
import { tokenStorage } from '../../src/device/native/tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const service = 'app.kivam.session';

test.each([
  [{ password: 'abc' }, 'abc'],
  [false, null],
])('readToken maps the credentials %j to %j', async (credentials, expectedToken) => {
  Keychain.getGenericPassword.mockResolvedValue(credentials);

  expect(await tokenStorage.readToken()).toBe(expectedToken);
});

test('writeToken stores an item that is bound to this device', async () => {
  await tokenStorage.writeToken('abc');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('token', 'abc', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('deleteToken resets the session item', async () => {
  await tokenStorage.deleteToken();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});

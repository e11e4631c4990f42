import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';

const service = 'app.kivam.session';

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async writeToken(token) {
    await setGenericPassword('token', token, {
      service,
      // A THIS_DEVICE_ONLY item is never restored from a backup onto another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async deleteToken() {
    await resetGenericPassword({ service });
  },
};

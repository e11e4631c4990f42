import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../types';

const CALL_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

export const permissions: Permissions = {
  async requestCallPermissions() {
    const statuses = await requestMultiple(CALL_PERMISSIONS);
    return CALL_PERMISSIONS.every((permission) => statuses[permission] === RESULTS.GRANTED);
  },
  openSettings: () => openSettings('application'),
};

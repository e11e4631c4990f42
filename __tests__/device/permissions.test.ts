import { Platform } from 'react-native';
import { openSettings, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../src/device/native/permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const [CAMERA, MICROPHONE] = Platform.select({
  ios: ['ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
  android: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
});

test.each([
  ['granted', 'granted', true],
  ['granted', 'denied', false],
  ['blocked', 'granted', false],
])('camera %s and microphone %s resolve to %s', async (cameraStatus, microphoneStatus, expected) => {
  requestMultiple.mockResolvedValue({ [CAMERA]: cameraStatus, [MICROPHONE]: microphoneStatus });

  expect(await permissions.requestCallPermissions()).toBe(expected);
});

test("openSettings opens the app's own settings page", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

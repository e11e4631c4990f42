import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from '../../src/device/native/photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('pickPhoto returns the selected file', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png' }] });

  expect(await photoPicker.pickPhoto()).toEqual({ uri: 'file:///a.png', name: 'a.png', type: 'image/png' });
});

test('pickPhoto returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('pickPhoto rejects when the picker reports an error', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(photoPicker.pickPhoto()).rejects.toThrow('errorCode permission');
});

import { keyValueStorage } from '../../src/device/native/keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

afterEach(() => keyValueStorage.removeItem('key'));

test('getItem returns a stored value', async () => {
  await keyValueStorage.setItem('key', 'İpek');

  expect(await keyValueStorage.getItem('key')).toBe('İpek');
});

test('getAllKeys omits a removed key', async () => {
  await keyValueStorage.setItem('key', 'value');
  await keyValueStorage.setItem('removedKey', 'value');

  await keyValueStorage.removeItem('removedKey');

  expect(await keyValueStorage.getAllKeys()).toEqual(['key']);
});

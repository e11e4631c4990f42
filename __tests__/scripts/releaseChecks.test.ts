import { findDevelopmentModules, findUnlinkedLibraries } from '../../scripts/releaseChecks';

test.each([
  ['dev/device/storage.ts', ''],
  ['node_modules/react-native-web/dist/index.js', ''],
  ['src/auth/code.ts', "const code = '123456';"],
  ['src/auth/phone.ts', "const phone = '+905550000001';"],
])('%s is reported as development code', (path, source) => {
  expect(findDevelopmentModules([{ path, source }])).toEqual([path]);
});

test.each([
  ['src/device/types.ts', "const digits = '0123456789';"],
  ['node_modules/react-native-webview/index.js', 'const seed = 123456;'],
])('%s is accepted', (path, source) => {
  expect(findDevelopmentModules([{ path, source }])).toEqual([]);
});

test('a library without a configuration for the platform is reported as unlinked', () => {
  const libraries = { linked: { platforms: { ios: {} } }, androidOnly: { platforms: { ios: null, android: {} } } };

  expect(findUnlinkedLibraries(['linked', 'androidOnly', 'absent'], libraries, 'ios')).toEqual([
    'androidOnly',
    'absent',
  ]);
});

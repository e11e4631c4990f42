module.exports = (api) => {
  const isPhoneBuild = api.caller((caller) => caller?.name === 'metro');
  const apiUrl = process.env.API_URL;
  const isRelease = isPhoneBuild && api.env('production');
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// address in API_URL, but API_URL is ${apiUrl}`);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...(isPhoneBuild ? [['transform-inline-environment-variables', { include: ['API_URL'] }]] : []),
      // Metro does not tree-shake, so this plugin imports only the Paper components in use.
      ...(isRelease ? ['react-native-paper/babel'] : []),
      // zod 4 uses `export * as name from`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be the last one.
      'react-native-worklets/plugin',
    ],
  };
};

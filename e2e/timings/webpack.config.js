const webpack = require('webpack');
const previewConfig = require('../../dev/webpack.config');

// The preview without React's development checks, which a release build does not have either.
module.exports = {
  ...previewConfig,
  name: 'timings',
  mode: 'production',
  devtool: false,
  performance: false,
  optimization: { ...previewConfig.optimization, minimize: false },
  plugins: [
    new webpack.DefinePlugin({ __DEV__: false, global: 'globalThis', 'process.env': { NODE_ENV: '"production"' } }),
  ],
};

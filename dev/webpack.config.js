const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const webpack = require('webpack');

const projectRoot = path.resolve(__dirname, '..');

module.exports = {
  mode: 'development',
  context: projectRoot,
  entry: './dev/index.tsx',
  devtool: 'cheap-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: { level: 'warn' },
  output: { path: path.join(projectRoot, 'build/preview'), publicPath: '/' },
  cache: {
    type: 'filesystem',
    buildDependencies: { config: [__filename, path.join(projectRoot, 'babel.config.js')] },
  },
  optimization: { splitChunks: { chunks: 'all' } },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // Libraries ship their browser implementations as `.web.*` files.
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      { test: /\.m?js$/, resolve: { fullySpecified: false } },
      {
        test: /\.(js|tsx?)$/,
        exclude: /node_modules[\\/](?!@?react-native-(?!web[\\/]))/,
        type: 'javascript/auto',
        loader: 'babel-loader',
        options: { cacheDirectory: true, cacheCompression: false },
      },
      { test: /\.(png|jpg|ttf|woff2)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({ template: './dev/index.html' }),
    new webpack.DefinePlugin({ __DEV__: true, global: 'globalThis', 'process.env': { NODE_ENV: '"development"' } }),
  ],
  watchOptions: { ignored: /node_modules/, aggregateTimeout: 500 },
  devServer: {
    host: 'localhost',
    port: 8080,
    static: false,
    compress: false,
    client: false,
    hot: false,
    liveReload: false,
  },
};

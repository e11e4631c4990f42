const path = require('node:path');
const webpack = require('webpack');

const projectRoot = path.resolve(__dirname, '..');

module.exports = {
  mode: 'development',
  context: projectRoot,
  entry: './dev/index.tsx',
  devtool: 'cheap-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: { level: 'warn' },
  // Paper and the icon package require optional dependencies inside try blocks.
  ignoreWarnings: [{ module: /react-native-paper|react-native-vector-icons/, message: /Can't resolve/ }],
  output: { path: path.join(projectRoot, 'build/preview'), publicPath: '/' },
  cache: {
    type: 'filesystem',
    buildDependencies: { config: [__filename, path.join(projectRoot, 'babel.config.js')] },
  },
  // An edit then rebuilds only the app's own chunk.
  optimization: {
    splitChunks: { cacheGroups: { vendor: { name: 'vendor', test: /node_modules/, chunks: 'initial' } } },
  },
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
    new webpack.DefinePlugin({ __DEV__: true, global: 'globalThis', 'process.env': { NODE_ENV: '"development"' } }),
  ],
  watchOptions: { ignored: /node_modules/, aggregateTimeout: 500 },
  devServer: {
    host: 'localhost',
    port: 8080,
    static: { directory: path.join(__dirname, 'public'), watch: false },
    compress: false,
    client: false,
    hot: false,
    liveReload: false,
  },
};

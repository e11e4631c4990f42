const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const createDirectoryPattern = (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines API_URL, so cached modules are valid for one value only.
  cacheVersion: `API_URL=${process.env.API_URL}`,
  resolver: { blockList: ['server', 'build', 'screenshots', 'test-results'].map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);

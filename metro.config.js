const { readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const createDirectoryPattern = (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Cached modules depend on the inlined API_URL and on Babel's configuration, and Metro tracks neither.
  cacheVersion: `${process.env.API_URL} ${readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8')}`,
  resolver: { blockList: ['server', 'build', 'screenshots', 'test-results'].map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);

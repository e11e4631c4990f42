const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const createDirectoryPattern = (name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: { blockList: ['server', 'build', 'screenshots', 'test-results'].map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);

const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

module.exports = {
  ...config,
  watchFolders: [resolve(__dirname, '..')],
  // The name is written into the bundle, and Metro's cache would keep the last one.
  cacheVersion: config.cacheVersion + (process.env.EXPO_PUBLIC_DATA_SET ?? ''),
};

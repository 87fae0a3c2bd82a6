const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { resolve } = require('node:path');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [resolve(__dirname, '../..')],
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });

const { resolve } = require('node:path');

const UNCOMPILED_PACKAGES = [
  '@react-native',
  'react-native',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'nativewind',
  'lucide-react-native',
  'react-redux',
  '@reduxjs',
  'immer',
];

/** Jest's settings for running the app on one platform's code paths. */
module.exports = platform => ({
  displayName: platform,
  rootDir: resolve(__dirname, '..'),
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
});

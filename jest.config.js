const appProject = require('./apps/mobile/test/jestProject');

const nodeProject = folder => ({
  displayName: folder,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
});

module.exports = {
  testTimeout: 60_000,
  // A worker holds on to each test file's copy of the dictionary, so it is renewed as it grows.
  workerIdleMemoryLimit: '400MB',
  projects: [
    ...['packages', 'tools', 'apps/server'].map(nodeProject),
    ...['ios', 'android'].map(appProject),
  ],
};

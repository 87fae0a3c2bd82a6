const appProject = require('./apps/mobile/test/jestProject');

const nodeProject = folder => ({
  displayName: folder,
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...['packages', 'tools', 'apps/server'].map(nodeProject),
    ...['ios', 'android'].map(appProject),
  ],
};

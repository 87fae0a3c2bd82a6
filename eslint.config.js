const reactNative = require('@react-native/eslint-config/flat');

const TESTS = ['**/__tests__/**', '**/test/**', '**/e2e/**'];
const RUNS_ON_HERMES = ['apps/mobile/src/**', 'packages/*/src/**'];

const STAND_INS = {
  regex: '^\\.\\./(.*/)?(dev|test)/',
  message: 'Shipped code never imports a stand-in.',
};
const PHONE_SERVICES = {
  regex: '/device/phone',
  message: 'Only an entry point picks the services. Reach them with useServices().',
};

/** The app's layers, top first. Each may import only from those after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'store', 'api', 'lib', 'device', 'theme'];

const forbidImports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
});

const appLayerRules = APP_LAYERS.map((layer, depth) =>
  forbidImports(
    [`apps/mobile/src/${layer}/**`],
    [
      PHONE_SERVICES,
      ...APP_LAYERS.slice(0, depth).map(above => ({
        regex: `^(\\.\\./)+${above}(/|$)`,
        message: `Imports point one way: ${APP_LAYERS.join(' → ')}.`,
      })),
    ],
  ),
);

const missingFromHermes = 'Hermes, the engine on the phone, lacks this.';

module.exports = [
  { ignores: ['**/dist/', '**/test-results/', 'apps/mobile/{ios,android,vendor}/'] },
  // There is no Flow here, and its plugin does not run on ESLint 9.
  ...reactNative.filter(config => !config.plugins?.['ft-flow']),
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: RUNS_ON_HERMES,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(name => ({
          name,
          message: missingFromHermes,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: missingFromHermes },
        { object: 'Object', property: 'groupBy', message: missingFromHermes },
        { object: 'Map', property: 'groupBy', message: missingFromHermes },
        { object: 'Intl', property: 'Segmenter', message: missingFromHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', message: missingFromHermes },
        { object: 'Intl', property: 'ListFormat', message: missingFromHermes },
        { object: 'Intl', property: 'PluralRules', message: missingFromHermes },
      ],
    },
  },
  forbidImports(
    ['packages/*/src/**'],
    [
      { regex: '^@?react', message: 'A package knows nothing of React or React Native.' },
      { regex: '^@fudemichi/(mobile|server|dictionary-build)', message: 'Apps import packages.' },
    ],
  ),
  forbidImports(['apps/server/src/**'], []),
  ...appLayerRules,
];

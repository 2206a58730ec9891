const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED = [
  '@shopify/flash-list',
  'nativewind',
  'rettime',
  'until-async',
  '@open-draft',
].join('|');

/** Rules and scripts, in which no code asks for the platform. They run under one preset alone. */
const PLATFORM_FREE = [
  '<rootDir>/scripts/',
  '<rootDir>/src/entity/(converter|currency|quote)/',
  '<rootDir>/src/shared/(consts|i18n)/',
  '<rootDir>/src/.*/lib/__tests__/',
];

const project = (platform, testPathIgnorePatterns = []) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  testPathIgnorePatterns,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test-utils/setup.ts'],
  // Promises and the stand-in's answers need these to be real.
  fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`)
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/src/test-utils/styles.ts',
    '^~/(.*)$': '<rootDir>/src/$1',
    '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
  },
});

module.exports = {
  globalSetup: '<rootDir>/src/test-utils/compileStyles.js',
  projects: [project('ios'), project('android', PLATFORM_FREE)],
  maxWorkers: '100%',
  // With nothing cached, a file's first test compiles the whole app, while the bundles are built.
  testTimeout: 300_000,
};

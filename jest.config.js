const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED = [
  '@shopify/flash-list',
  'nativewind',
  'rettime',
  'until-async',
  '@open-draft',
].join('|');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  testMatch: ['**/__tests__/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test-utils/setup.ts'],
  // The stand-in answers through Node's streams, which need these to be real.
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
  projects: [project('ios'), project('android')],
  testTimeout: 60_000,
};

const { transform } = require('jest-expo/jest-preset');

/** Packages that are published untranspiled, or as ES modules to React Native. */
const UNTRANSPILED = [
  '(@|lucide-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './__tests__/support/environment.mjs',
  testMatch: ['<rootDir>/__tests__/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './__tests__/support/likeHermes.ts'],
  transform: { '/node_modules/.+\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 120_000,
  // Each worker may run a whole server, and all of them share PostgreSQL's connections.
  maxWorkers: 3,
};

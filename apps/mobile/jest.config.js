/* eslint-disable @typescript-eslint/no-require-imports -- this file is loaded as CommonJS */
// Packages that ship only ES modules or Flow, which Jest needs Babel to translate.
const TRANSLATED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@scure',
  '@noble',
  'immer',
];

function project(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>'],
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, '<rootDir>/src/testing/native-modules.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSLATED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // A cold run spends its first test translating React Native.
  testTimeout: 120_000,
};

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', 'e2e/**'];

// These pass every check under Node and in a browser, then crash on a phone.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Array', property: 'fromAsync' },
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));

const HANDED_TO_CORE = [
  { object: 'Date', property: 'now' },
  { object: 'Math', property: 'random' },
].map((entry) => ({ ...entry, message: 'Core is handed its clock and its randomness.' }));

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'apps/mobile/{ios,android,public/sqlite}/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['packages/core/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES, ...HANDED_TO_CORE] },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: [...TESTS, 'apps/mobile/src/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Button', 'TextInput', 'Alert'],
          message: 'Use the primitives in src/ui.',
        },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);

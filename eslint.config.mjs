import javascript from '@eslint/js';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'apps/mobile/test/**'];

const PLATFORM_MODULES = [
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  'react-native-bootsplash',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
];

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import from dev/, test/ or e2e/.',
};

export default defineConfig(
  globalIgnores([
    '**/*.gen.*',
    '**/{coverage,dist,playwright-report,test-results}/',
    'apps/mobile/{android,ios,vendor}/',
    'servers/',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/{src,dev,test}/**/*.{ts,tsx}'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime']],
    plugins: { 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': [
        'error',
        {
          paths: PLATFORM_MODULES.map((name) => ({
            name,
            message: 'Only src/platform/ imports this module. Call usePlatformServices instead.',
          })),
          patterns: [DEVELOPMENT_IMPORTS],
        },
      ],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['apps/mobile/src/platform/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.{js,ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    settings: { jest: { version: 29 } },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
);

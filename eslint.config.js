import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = [
  '**/*.test.*',
  'server/test/**',
  '{e2e,bench}/**',
  'app/jest/**',
];
const SOURCE = [
  'app/web/**/*.{ts,tsx}',
  '{admin,app,client,contract,server}/src/**/*.{ts,tsx}',
];

/** Each may import only those after it, so that areas form no cycles. */
const SERVER_AREAS = [
  'demo',
  'operations',
  'erasure',
  'backOffice',
  'reminders',
  'rooms',
  'calendars',
  'chat',
  'patients',
  'workouts',
  'search',
  'reviews',
  'waitlist',
  'booking',
  'specialists',
  'diary',
  'appointments',
  'media',
  'payments',
  'accounts',
  'notifications',
  'access',
  'scheduling',
  'platform',
];
const APP_LAYERS = ['screens', 'hooks', 'domain', 'api', 'lib'];
const foldersIn = folder =>
  readdirSync(new URL(folder, import.meta.url), {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${root}/${above}`),
  }));

export default ts.config(
  {ignores: ['dist', '.data', 'test-results', 'app/android', 'app/ios']},
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: 'app/tsconfig.json'}),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('server/src', SERVER_AREAS),
            ...oneWay('app/src', APP_LAYERS),
            ...foldersIn('app/src/screens').map(area => ({
              target: `app/src/screens/${area}`,
              from: 'app/src/screens',
              except: [area],
              message: 'Move what areas share to components, hooks or domain.',
            })),
            {target: 'app/src/components', from: 'app/src/screens'},
            {
              target: ['hooks', 'domain', 'components/kit'].map(
                layer => `app/src/${layer}`,
              ),
              from: 'app/src/components',
              except: ['kit'],
            },
            {
              target: 'app/src/components/kit',
              from: ['app/src/hooks', 'app/src/domain', 'app/src/api'],
            },
            {target: ['admin', 'app', 'client', 'contract'], from: 'server'},
            {target: ['admin', 'client', 'contract', 'server'], from: 'app'},
          ],
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: [...TESTS, 'server/src/platform/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Read the injected clock.',
        },
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // The types and Node have these, and the phones' Hermes does not.
    files: ['{app,client,contract}/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': ['error', {property: 'toSorted'}],
      'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'],
    },
  },
  {
    files: ['app/*.js', 'app/jest/**', 'app/**/*.test.*'],
    languageOptions: {globals: globals.jest},
    // Metro, Babel and Jest's mock factories load modules with require.
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);

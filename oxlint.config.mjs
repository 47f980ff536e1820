import {readdirSync} from 'node:fs';
import {defineConfig} from 'oxlint';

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
  'search',
  'reviews',
  'waitlist',
  'booking',
  'specialists',
  'workouts',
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

const WALLS = [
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
];

export default defineConfig({
  ignorePatterns: ['app/android', 'app/ios'],
  plugins: ['typescript', 'import', 'react'],
  jsPlugins: [
    {name: 'walls', specifier: 'eslint-plugin-import-x'},
    './scripts/clockRule.js',
  ],
  options: {typeAware: true, reportUnusedDisableDirectives: 'error'},
  categories: {correctness: 'error'},
  settings: {
    'import-x/resolver': {typescript: {project: 'app/tsconfig.json'}},
  },
  rules: {
    eqeqeq: ['error', 'smart'],
    'no-case-declarations': 'error',
    'no-empty': 'error',
    'no-fallthrough': 'error',
    'no-unused-vars': [
      'error',
      {argsIgnorePattern: '^_', varsIgnorePattern: '^_'},
    ],
    'no-var': 'error',
    'prefer-const': 'error',
    'typescript/ban-ts-comment': 'error',
    'typescript/no-empty-object-type': 'error',
    'typescript/no-explicit-any': 'error',
    'typescript/no-unsafe-function-type': 'error',
    // These report patterns that are used on purpose, such as spreading text into letters.
    'react/refs': 'off',
    'react/set-state-in-effect': 'off',
    'typescript/no-base-to-string': 'off',
    'typescript/no-meaningless-void-operator': 'off',
    'typescript/no-misused-spread': 'off',
    'typescript/require-array-sort-compare': 'off',
    'typescript/restrict-template-expressions': 'off',
    'typescript/unbound-method': 'off',
  },
  overrides: [
    {
      // Tests carry no types for these to go by.
      files: TESTS,
      rules: {
        'typescript/await-thenable': 'off',
        'typescript/no-floating-promises': 'off',
      },
    },
    {
      files: SOURCE,
      excludeFiles: TESTS,
      rules: {
        'typescript/explicit-module-boundary-types': 'error',
        'typescript/no-require-imports': 'error',
        'import/no-cycle': 'error',
        'walls/no-restricted-paths': [
          'error',
          {basePath: import.meta.dirname, zones: WALLS},
        ],
      },
    },
    {
      files: ['server/src/**/*.ts'],
      excludeFiles: [...TESTS, 'server/src/platform/clock.ts'],
      rules: {'clock/injected': 'error'},
    },
    {
      files: ['app/src/**/*.{ts,tsx}'],
      rules: {'react/rules-of-hooks': 'error'},
    },
    {
      // The types and Node have these, and the phones' Hermes does not.
      files: ['{app,client,contract}/src/**/*.{ts,tsx}'],
      excludeFiles: [...TESTS, '**/*.web.*'],
      rules: {
        'no-restricted-properties': ['error', {property: 'toSorted'}],
        'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'],
      },
    },
  ],
});

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**'];

/** Layers run from the top down, and a folder may import only from its own layer or a lower one. */
function oneWay(root, layers) {
  return layers.flatMap((layer, depth) =>
    layers
      .slice(0, depth)
      .flatMap((higher) =>
        higher.flatMap((from) => layer.map((target) => ({ target: `${root}/${target}`, from: `${root}/${from}` }))),
      ),
  );
}

const zones = [
  ...oneWay('backend', [['routes'], ['services'], ['models', 'adapters', 'realtime'], ['database']]),
  ...oneWay('mobile/src', [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['app'],
    ['alerts'],
    ['sync'],
    ['api'],
    ['stores'],
    ['device'],
    ['theme', 'i18n', 'utils'],
  ]),
  { target: 'backend/routes', from: ['backend/models', 'backend/database'], message: 'Routes hold no SQL.' },
  { target: 'rules', from: ['backend', 'mobile'] },
  { target: ['scripts', 'bench'], from: 'e2e' },
  { target: 'backend', from: 'mobile' },
  { target: 'mobile', from: 'backend' },
];

export default defineConfig([
  globalIgnores(['.cache', 'data', 'dist', 'mobile/dist', 'mobile/android', 'mobile/ios', '**/.expo']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      react: { version: '19.2' },
      // The second resolver reads packages' `exports` maps.
      'import/resolver': { node: { extensions: ['.js', '.web.js'] }, typescript: { extensions: ['.js', '.json'] } },
    },
    rules: {
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  {
    ignores: ['mobile/src/**', 'rules/**'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  {
    files: [...TESTS, '*.config.js'].map((pattern) => `mobile/${pattern}`),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['rules/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ group: ['node:*'], message: 'Rules do no I/O.' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name=/^(Date|DateTime)$/][property.name='now']",
          message: 'Rules read no clock: take `now` as an argument.',
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Rules read no clock: take `now` as an argument.',
        },
      ],
    },
  },
  {
    files: ['backend/services/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name=/^(selectFrom|insertInto|updateTable|deleteFrom)$/]',
          message: 'Queries live in models/.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: [...TESTS, 'mobile/src/api/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportSpecifier[imported.name='http'], ImportDefaultSpecifier[local.name='axios']",
          message: 'Calls to the server live in api/.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/screens/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Platform', 'Alert'],
              message: 'Screens never test the platform, and Alert does nothing in a browser.',
            },
          ],
        },
      ],
    },
  },
]);

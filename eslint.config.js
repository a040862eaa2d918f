const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['app/Routes'],
  ['app/Screens'],
  ['app/Components'],
  ['app/Hooks'],
  ['app/Stores'],
  ['app/Services'],
  ['app/Constants', 'app/Types', 'app/Utils'],
  ['core'],
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['app', 'core'], from: ['server', 'test'] },
  { target: 'server', from: ['app', 'test'] },
];

// Node and Chromium have all of these, so no test would notice one.
const message = 'Hermes, which runs the app on phones, cannot be relied on to have this.';
const NOT_IN_HERMES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator', 'WebAssembly'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      '.toSorted',
      '.isWellFormed',
      '.toWellFormed',
      'globalThis.crypto',
      'Array.fromAsync',
      'Map.groupBy',
      'Object.groupBy',
      'Intl.ListFormat',
      'Intl.PluralRules',
      'Intl.RelativeTimeFormat',
      'Intl.Segmenter',
    ].map((name) => {
      const [object, property] = name.split('.');
      return { ...(object && { object }), property, message };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    {
      // Iterator helpers, such as `map.values().filter(…)`.
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
      message,
    },
  ],
};

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.data', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      // TypeScript checks names, and these rules parse all of node_modules to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['{app,core,server}/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['{app,core}/**', 'App.tsx', 'index.ts'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: NOT_IN_HERMES,
  },
  {
    files: ['core/**', 'app/Services/**'],
    rules: { 'no-restricted-imports': ['error', 'react'] },
  },
  { files: ['*.js', '**/*.mjs', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);

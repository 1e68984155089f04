const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Inside app/src, a layer may import only those after it. Constants and locales are open to all. */
const LAYERS = [
  'navigation',
  'views',
  'components',
  'hooks',
  'state',
  'helpers',
  'constants',
  'locales',
];

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const appLayers = LAYERS.map((layer, index) =>
  forbid(
    [`app/src/${layer}/**`],
    {
      regex: `^(@/|(\\.\\./)+)(${['root', ...LAYERS.slice(0, index)].join('|')})(/|$)|^@tithe/server`,
      message: `Imports run one way: ${LAYERS.join(', ')}, ledger.`,
    },
    { regex: '^@expo/vector-icons$', message: 'The package root pulls in every icon font.' },
  ),
);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/', 'app/android/', 'app/ios/'] },
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    // The compiler checks imports in source, and a test with a bad import fails.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/test/**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['{ledger,app,server}/src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(['ledger/src/**'], {
    regex: '^(react|expo|node:|@/|@tithe/|\\.\\./\\.\\./)',
    message: 'The ledger is plain TypeScript: no React, no I/O.',
  }),
  forbid(['server/src/**'], {
    regex: '^@/|/app/src/',
    message: 'The server shares only the ledger.',
  }),
  ...appLayers,
]);

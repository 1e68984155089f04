const { dependencies: ledgerPackages } = require('../ledger/package.json');

/** Inside app/src, a layer may import only those after it. */
const LAYERS = [
  'root',
  'navigation',
  'views',
  'components',
  'hooks',
  'state',
  'helpers',
  'constants',
  'locales',
];

/** ESLint's own rule for imports does not see `import()`. */
const forbid = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-syntax': [
      'error',
      ...patterns.map(([pattern, message]) => ({
        selector: `Literal.source[value=/${pattern.replaceAll('/', '\\u002F')}/]`,
        message,
      })),
    ],
  },
});

const appLayers = LAYERS.map((layer, index) =>
  forbid(
    `app/src/${layer}`,
    [
      `(^@|\\.\\.)/(${['test', ...LAYERS.slice(0, index)].join('|')})(/|$)`,
      `Imports run one way: ${LAYERS.join(', ')}, ledger.`,
    ],
    ['^@tithe/server|/server/src/', 'The app shares only the ledger with the server.'],
    ['^@expo/vector-icons$', 'The package root pulls in every icon font.'],
  ),
);

/** The ESLint settings that keep imports running one way. */
module.exports = [
  ...appLayers,
  forbid('ledger/src', [
    `^(?!\\.|(${Object.keys(ledgerPackages).join('|')})(/|$))|\\.\\./\\.\\./`,
    'The ledger is plain TypeScript: no React, no I/O.',
  ]),
  forbid('server/src', ['^@/|^@tithe/app|/app/src/', 'The server shares only the ledger.']),
];

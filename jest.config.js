const path = require('node:path');

const onNode = (displayName, folder) => ({
  displayName,
  testEnvironment: 'node',
  roots: [`<rootDir>/${folder}`],
  testMatch: ['**/*.test.ts'],
  transform: { '\\.(ts|m?js)$': '<rootDir>/scripts/jest-transform.cjs' },
  transformIgnorePatterns: ['/node_modules/(?!(jose|oauth2-mock-server|is-plain-obj)/)'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
});

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.join(__dirname, 'app'),
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/phone-setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@sentry|standard-navigation))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

/** `*.test.ts` runs on plain Node; the app's `*.test.tsx` runs under both phone presets. */
module.exports = {
  testTimeout: 300_000,
  maxWorkers: '50%',
  projects: [
    onNode('ledger', 'ledger'),
    onNode('server', 'server'),
    onNode('app', 'app/test'),
    onPhone('ios'),
    onPhone('android'),
  ],
};

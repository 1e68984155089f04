import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { PHONE_RETURN_LINK } from '@tithe/ledger/protocol';

/** Runs the config plugins as a build does, and gives the native files as data. */
function generate(env) {
  return spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
      encoding: 'utf8',
    },
  );
}

describe.each(['store', 'development'])('a %s build', (variant) => {
  const [scheme] = PHONE_RETURN_LINK.split(':');
  let application, infoPlist;

  beforeAll(() => {
    const { stdout } = generate({
      APP_VARIANT: variant,
      API_URL: 'https://localhost',
      SUPPORT_EMAIL: 'support@example.org',
    });
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    [application] = android.manifest.manifest.application;
    ({ infoPlist } = ios);
  });

  test("forbids cleartext in Android's manifest", () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('false');
    // Android ignores that flag once a network security file is named.
    expect(application.$).not.toHaveProperty('android:networkSecurityConfig');
  });

  test('keeps App Transport Security on in Info.plist, with no exception', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  test('receives the link that ends a sign-in', () => {
    const filters = application.activity.flatMap((activity) => activity['intent-filter'] ?? []);
    expect(filters.flatMap((filter) => filter.data ?? [])).toContainEqual({
      $: { 'android:scheme': scheme },
    });
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(scheme);
  });
});

test('a build for an http address is refused', () => {
  const { status, stderr } = generate({ API_URL: 'http://localhost' });
  expect(status).not.toBe(0);
  expect(stderr).toContain('API_URL must start with https://');
});

import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('the native projects declare exact alarms and set up no push', () => {
  const printed = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      encoding: 'utf8',
    },
  );
  const config = JSON.parse(printed);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const byName = (items) => Object.fromEntries(items.map(({ $ }) => [$['android:name'], $]));

  const permissions = byName(manifest['uses-permission']);
  expect(permissions['android.permission.SCHEDULE_EXACT_ALARM']).toEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
  });
  expect(permissions['com.google.android.c2dm.permission.RECEIVE']['tools:node']).toBe('remove');

  const data = byName(manifest.application[0]['meta-data']);
  expect(data.firebase_messaging_auto_init_enabled['android:value']).toBe('false');
  expect(data.firebase_analytics_collection_enabled['android:value']).toBe('false');
  expect(data['expo.modules.notifications.default_notification_icon']).toBeDefined();
  expect(config.android.googleServicesFile).toBeUndefined();

  expect(ios.entitlements).not.toHaveProperty('aps-environment');
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('remote-notification');
});

import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { XML } from 'expo/config-plugins';

const root = path.join(__dirname, '../../..');
const FILES = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal'];
const database = (more = {}) =>
  FILES.map((file) => ({ $: { domain: 'database', path: file, ...more } }));
let folder;

const read = (file) => readFileSync(path.join(folder, 'app', file), 'utf8');
const android = (file) => XML.parseXMLAsync(read(`android/app/src/main/${file}`));

/** The rules that an attribute of the manifest's application points at. */
async function rulesIn(attribute) {
  const { manifest } = await android('AndroidManifest.xml');
  const [{ $: application }] = manifest.application;
  expect(application['android:allowBackup']).toBe('true');
  return android(`res/${application[attribute].replace('@', '')}.xml`);
}

// Introspection leaves out files that a plugin writes, so the projects are generated, in a copy.
beforeAll(() => {
  mkdirSync(path.join(root, '.cache'), { recursive: true });
  folder = mkdtempSync(path.join(root, '.cache', 'prebuild-'));
  const app = ['app.config.ts', 'package.json', 'assets', 'plugins'].map((name) => `app/${name}`);
  for (const name of ['package.json', ...app]) {
    cpSync(path.join(root, name), path.join(folder, name), { recursive: true });
  }
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: path.join(folder, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

test('Android gives the ledger a gigabyte', () => {
  expect(read('android/gradle.properties').match(/^AsyncStorage_.*/gm)).toEqual([
    'AsyncStorage_db_size_in_MB=1024',
  ]);
});

test('Android 12 backs up the ledger alone, encrypted or from phone to phone', async () => {
  expect(await rulesIn('android:dataExtractionRules')).toEqual({
    'data-extraction-rules': {
      'cloud-backup': [{ $: { disableIfNoEncryptionCapabilities: 'true' }, include: database() }],
      'device-transfer': [{ include: database() }],
    },
  });
});

test('so does Android 11', async () => {
  const include = ['clientSideEncryption', 'deviceToDeviceTransfer'].flatMap((requireFlags) =>
    database({ requireFlags }),
  );
  expect(await rulesIn('android:fullBackupContent')).toEqual({
    'full-backup-content': { include },
  });
});

test('iOS backs up the ledger', () => {
  expect(read('ios/TitheTracking/Info.plist')).toMatch(
    /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  );
});

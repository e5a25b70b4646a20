import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const permissionTags = (manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [];
const shortName = (tag) => /name="[\w.]*?(\w+)"/.exec(tag)[1];
const plistKeys = (path) => [...read(path).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

beforeAll(() => {
  for (const path of ['package.json', 'app.config.ts', 'plugins', 'locales']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  for (const path of ['node_modules', 'generated']) symlinkSync(resolve(path), join(project, path));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
    },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('Android gets only the permissions that the app uses, with those of its libraries', () => {
  const ofLibraries = readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .map(read);
  const tags = [manifest(), ...ofLibraries].flatMap(permissionTags);
  const blocked = tags.filter((tag) => tag.includes('tools:node="remove"')).map(shortName);
  const granted = new Set(tags.map(shortName).filter((name) => !blocked.includes(name)));

  expect([...granted].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
  expect(blocked).toContain('RECEIVE');
  expect(tags.find((tag) => shortName(tag) === 'SCHEDULE_EXACT_ALARM')).toContain(
    'maxSdkVersion="32"',
  );
});

test('Android makes no cloud backup, and has the reminder sound', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(readdirSync(join(project, 'android/app/src/main/res/raw'))).toContain('beep.wav');
});

test('iOS asks only for the location while in use, in the user’s language', () => {
  const reasons = plistKeys('ios/PrayerGuide/Info.plist').filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(read('ios/PrayerGuide/Supporting/ru.lproj/InfoPlist.strings')).toContain('киблы');
});

test('iOS has time-sensitive reminders and background audio, and no push', () => {
  expect(plistKeys('ios/PrayerGuide/PrayerGuide.entitlements')).toEqual([
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  expect(read('ios/PrayerGuide/Info.plist')).toMatch(
    /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
  );
});

import { existsSync, globSync, readFileSync } from 'node:fs';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DIST, MOBILE, ROOT } from '../paths.ts';
import { commandOf, runNode } from '../run-tool.ts';

const SERVER = 'https://journal.example';

interface Element {
  $: Record<string, string>;
  [child: string]: unknown;
}

function expo(args: string[], env: Record<string, string>, cwd = MOBILE) {
  const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', NODE_NO_WARNINGS: '1' };
  return runNode([commandOf('expo'), ...args], { cwd, env: { ...quiet, TRY_OUT: '0', ...env } });
}

const introspect = (env: Record<string, string>) => expo(['config', '--type', 'introspect', '--json'], env);

async function nativeConfig(env: Record<string, string>) {
  const { ok, output } = await introspect(env);
  expect(ok, output).toBe(true);
  const config = JSON.parse(output.split('\n').find((line) => line.startsWith('{'))!);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, manifest, application: manifest.application[0] };
}

describe('a release', () => {
  let native: Awaited<ReturnType<typeof nativeConfig>>;
  beforeAll(async () => void (native = await nativeConfig({ EXPO_PUBLIC_SERVER_URL: SERVER })));

  it('asks Android for these permissions alone, counting those that modules bring', () => {
    const declared = (native.manifest['uses-permission'] as Element[]).map(({ $ }) => $);
    const removed = declared
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const brought = globSync('node_modules/{,@*/}*/android/src/main/AndroidManifest.xml', {
      cwd: ROOT,
    }).flatMap((file) => [
      ...readFileSync(join(ROOT, file), 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ]);
    const kept = [...declared.map((entry) => entry['android:name']), ...brought.map((match) => match[1])]
      .filter((name) => !removed.includes(name))
      .map((name) => name!.split('.').at(-1));
    expect([...new Set(kept)].sort()).toEqual([
      'BILLING',
      // Never asked of the person. The module behind the app-switcher cover crashes without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('explains each iOS permission in words of its own', () => {
    const texts = Object.entries(native.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
      NSMicrophoneUsageDescription: expect.stringContaining('No audio is stored or sent'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('No audio is stored or sent'),
      NSFaceIDUsageDescription: expect.stringContaining('app lock'),
      // An Xcode build phase takes this one out of a release, as long as the words are the launcher's.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has no push entitlement, no background work and no Firebase start-up', () => {
    expect(native.entitlements).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:journal.example'],
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(native.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(native.application.service).toBeUndefined();
    expect(native.application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  it('speaks only HTTPS', () => {
    expect(Object.values(native.infoPlist.NSAppTransportSecurity)).toEqual([false, false]);
    expect(native.application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('opens its own scheme and the sign-in link, and no other page of the server', () => {
    const filters: { data?: Element[] }[] = native.application.activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => Object.values($).join(' ')))).toEqual([
      'guidedreflection',
      'https journal.example /auth/link',
    ]);
    expect(native.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['guidedreflection', 'app.guidedreflection.journal'] },
    ]);
  });

  it('declares every reason that a module gives for a restricted API', () => {
    const declared = JSON.stringify(native.config.ios.privacyManifests.NSPrivacyAccessedAPITypes);
    const given = globSync('node_modules/{expo,react-native}*/**/PrivacyInfo.xcprivacy', {
      cwd: ROOT,
    }).flatMap((file) => readFileSync(join(ROOT, file), 'utf8').match(/\b[0-9A-F]{4}\.\d\b/g) ?? []);
    expect(given).not.toEqual([]);
    expect(given.filter((reason) => !declared.includes(reason))).toEqual([]);
  });

  it.each(['', 'http://journal.example', 'journal.example', 'https://journal.example/api'])(
    'is refused with the server address "%s"',
    async (address) => {
      const { ok, output } = await introspect({ EXPO_PUBLIC_SERVER_URL: address });
      expect(ok).toBe(false);
      expect(output).toContain('needs EXPO_PUBLIC_SERVER_URL');
    },
  );
});

it('lets a try-out build use a server on the local network', async () => {
  const native = await nativeConfig({ TRY_OUT: '1', EXPO_PUBLIC_SERVER_URL: 'http://my-laptop.local:8080' });
  expect(native.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  expect(native.entitlements['com.apple.developer.associated-domains']).toBeUndefined();
});

describe('the generated native projects', () => {
  let project: string;
  const find = (pattern: string) => globSync(pattern, { cwd: project });
  const read = (pattern: string) => readFileSync(join(project, find(pattern)[0]!), 'utf8');

  beforeAll(async () => {
    await mkdir(DIST, { recursive: true });
    project = await mkdtemp(join(DIST, 'prebuild-'));
    for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
      await cp(join(MOBILE, name), join(project, name), { recursive: true });
    }
    const { ok, output } = await expo(
      ['prebuild', '--no-install'],
      { EXPO_PUBLIC_SERVER_URL: SERVER },
      project,
    );
    expect(ok, output).toBe(true);
  }, 240_000);
  afterAll(() => rm(project, { recursive: true, force: true }));

  it('keep the journal out of Android’s cloud backup, and in a direct transfer', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(manifest).toContain('android:fullBackupContent="@xml/backup_rules"');
    const [cloud, transfer] = read('android/**/xml/data_extraction_rules.xml').split('<device-transfer>');
    for (const rules of [cloud, read('android/**/xml/backup_rules.xml')]) {
      expect(rules).toContain('<exclude domain="file" path="."/>');
      expect(rules).not.toContain('<include');
    }
    expect(transfer).toContain('<include domain="file" path="SQLite"/>');
    expect(read('android/**/xml-v28/backup_rules.xml')).toContain('requireFlags="deviceToDeviceTransfer"');
  });

  it('hold the sounds that notifications name', () => {
    for (const sound of ['opening.wav', 'interval.wav', 'closing.wav', 'silence.wav']) {
      expect(existsSync(join(project, 'android/app/src/main/res/raw', sound))).toBe(true);
      expect(read('ios/*.xcodeproj/project.pbxproj')).toContain(`${sound} in Resources`);
    }
  });

  it('hold the icon, the splash screen and the privacy manifest', () => {
    expect(find('ios/*/Images.xcassets/AppIcon.appiconset/*.png')).toHaveLength(2);
    expect(find('android/**/mipmap-xxxhdpi/ic_launcher_monochrome.*')).toHaveLength(1);
    expect(find('android/**/drawable*-xxxhdpi/splashscreen_logo.png')).toHaveLength(2);
    expect(read('ios/*/PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

it('links the module that keeps the journal out of iCloud', async () => {
  const args = [commandOf('expo-modules-autolinking'), 'resolve', '--platform', 'apple', '--json'];
  expect((await runNode(args, { cwd: MOBILE })).output).toContain('BackupExclusionModule');
});

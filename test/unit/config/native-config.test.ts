import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

type XmlElement = { $: Record<string, string>; _?: string; item?: XmlElement[] };

async function runJsonCommand(directory: string, command: string) {
  const { stdout } = await promisify(execFile)('npx', [...command.split(' '), '--json'], {
    cwd: directory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout);
}

/** Runs the config plugins and autolinking of the Expo project in `directory`. */
async function introspectProject(directory: string) {
  const [config, expoModules, reactNativeModules] = await Promise.all([
    runJsonCommand(directory, 'expo config --type introspect'),
    runJsonCommand(directory, 'expo-modules-autolinking resolve --platform android'),
    runJsonCommand(directory, 'expo-modules-autolinking react-native-config --platform android'),
  ]);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const linkedPackages: string[] = [
    ...expoModules.modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(reactNativeModules.dependencies),
  ];
  return { config, android, ios, manifest, application: manifest.application[0], linkedPackages };
}

type Project = Awaited<ReturnType<typeof introspectProject>>;

function readLibraryPermissions(packageName: string) {
  const path = join('node_modules', packageName, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(path) ? readFileSync(path, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission[^>]+android:name="(.+?)"/g)].map((match) => match[1]!);
}

/** Merges the npm packages' manifests as Gradle does. Those of Maven libraries are not on disk. */
function getAndroidPermissions({ manifest, linkedPackages }: Project) {
  const permissions = new Set(linkedPackages.flatMap(readLibraryPermissions));
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    else permissions.add($['android:name']);
  }
  return [...permissions].sort();
}

function findByName(elements: XmlElement[], name: string) {
  return elements.find(({ $ }) => ($.name ?? $['android:name']) === name)!;
}

let release: Project;
let development: Project;

beforeAll(async () => {
  [release, development] = await Promise.all([introspectProject('.'), introspectProject('dev')]);
}, 180_000);

describe('the Android release', () => {
  test('has exactly these permissions', () => {
    expect(getAndroidPermissions(release)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('is excluded from cloud backups', () => {
    expect(release.application.$['android:allowBackup']).toBe('false');
  });

  test.each([
    'expo.modules.updates.ENABLED',
    'firebase_analytics_collection_enabled',
    'firebase_messaging_auto_init_enabled',
  ])('turns off %s', (name) => {
    expect(findByName(release.application['meta-data'], name).$['android:value']).toBe('false');
  });

  test('wraps text as React Native measures it', () => {
    const styles = release.android.styles.resources.style;
    const reference = findByName(findByName(styles, 'AppTheme').item!, 'android:textViewStyle')._!;
    const textStyle = findByName(styles, reference.replace('@style/', ''));

    expect(findByName(textStyle.item!, 'android:useBoundsForWidth')._).toBe('false');
  });

  test("allows right-to-left views, but does not follow the device's direction", () => {
    const strings = release.android.strings.resources.string;

    expect(release.application.$['android:supportsRtl']).toBe('true');
    expect(findByName(strings, 'ExpoLocalization_supportsRTL')._).toBe('false');
  });

  test('opens only its own link scheme', () => {
    const filters: { data?: XmlElement[] }[] = release.application.activity[0]['intent-filter'];

    expect(filters.flatMap(({ data }) => data ?? [])).toEqual([
      { $: { 'android:scheme': 'hisnalmuslim' } },
    ]);
  });
});

describe('the iOS release', () => {
  test('has no entitlement or background mode', () => {
    expect(release.ios.entitlements).toEqual({});
    expect(release.ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('can ask only for an approximate location while in use', () => {
    const { infoPlist } = release.ios;

    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('has no over-the-air updates', () => {
    expect(release.ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });

  test("does not follow the device's direction", () => {
    expect(release.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('opens only its own link schemes', () => {
    expect(release.ios.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['hisnalmuslim', release.config.ios.bundleIdentifier] },
    ]);
  });
});

test('the release rotates to every orientation', () => {
  expect(release.application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  expect(release.ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

test("the app's name and location purpose have Arabic translations", () => {
  expect(release.config.locales.ar).toEqual({
    android: { app_name: 'حصن المسلم' },
    ios: {
      CFBundleDisplayName: 'حصن المسلم',
      NSLocationWhenInUseUsageDescription: expect.stringContaining('مواقيت الصلاة'),
    },
  });
});

describe('the development build', () => {
  test("links every one of the release's native modules", () => {
    expect(release.linkedPackages).toContain('@nozbe/watermelondb');
    expect(development.linkedPackages).toEqual(expect.arrayContaining(release.linkedPackages));
  });

  test('is the only one with the development client', () => {
    expect(development.linkedPackages).toContain('expo-dev-client');
    expect(release.linkedPackages).not.toContain('expo-dev-client');
  });

  test('can reach Metro over the network', () => {
    expect(getAndroidPermissions(development)).toContain('android.permission.INTERNET');
  });

  test('installs beside the release', () => {
    expect(development.config.android.package).not.toBe(release.config.android.package);
    expect(development.config.ios.bundleIdentifier).not.toBe(release.config.ios.bundleIdentifier);
  });
});

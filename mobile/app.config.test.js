import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { dependencies } from './package.json';
import { dependencies as linking } from './react-native.config';
import { addBackgroundLaunch } from './plugins/withBackgroundLaunch';

const SETTINGS = { SERVER_URL: 'https://family.example.org', GOOGLE_MAPS_ANDROID_KEY: 'android-key' };

function introspect() {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    GOOGLE_MAPS_IOS_KEY: '',
    APPLE_ACCOUNT: '',
  };
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: __dirname,
    env: { ...env, ...SETTINGS },
    stdio: 'pipe',
  });
  return JSON.parse(String(output).trim().split('\n').at(-1));
}

/** Gradle merges each library's own manifest into the app's. */
function permissionsOfLibraries() {
  return Object.keys(dependencies)
    .filter((name) => linking[name]?.platforms.android !== null)
    .flatMap((name) => ['node_modules', '../node_modules'].map((folder) => path.join(__dirname, folder, name)))
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g)])
    .map(([, name]) => name);
}

function checkAndroid({ android: { manifest } }) {
  const listed = manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = listed.filter((it) => it['tools:node'] === 'remove').map((it) => it['android:name']);
  const asked = new Set([...listed.map((it) => it['android:name']), ...permissionsOfLibraries()]);
  expect(
    [...asked]
      .filter((name) => !removed.includes(name))
      .map((name) => name.split('.').at(-1))
      .sort(),
  ).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BILLING',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // The camera and the picker need these on older phones only.
  const storage = listed.filter((it) => it['android:name'].endsWith('_STORAGE'));
  expect(storage.map((it) => it['android:maxSdkVersion'])).toEqual(['32', '32']);

  const [application] = manifest.manifest.application;
  expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'true' });
  expect(application.service).toBeUndefined();
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
  });
}

function checkIos({ ios: { infoPlist, entitlements } }) {
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(usageTexts.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(usageTexts.filter(([, text]) => text.includes('PRODUCT_NAME'))).toEqual([]);
  // expo-task-manager needs "fetch", and the periodic check "processing".
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
    'com.expo.modules.backgroundtask.processing',
  ]);
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
    NSExceptionDomains: { '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true } },
  });
  expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('familyplanner');
  expect(entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
}

test(`the ${Platform.OS} build asks for every permission, usage text and background mode it needs, and no others`, () => {
  const { extra, _internal } = introspect();
  ({ android: checkAndroid, ios: checkIos })[Platform.OS](_internal.modResults);
  expect(extra).toMatchObject({ serverUrl: SETTINGS.SERVER_URL, hasGoogleMapsKey: { android: true, ios: false } });
});

test("iOS starts the app's code when it is launched with no window", () => {
  const template = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
  const original = String(execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift']));
  const changed = addBackgroundLaunch(original);
  expect(changed).toMatch(/reactNativeFactory = factory.*initializeReactHost.*return super\.application/s);
  expect(addBackgroundLaunch(changed)).toBe(changed);

  // No compiler runs here to notice an upgrade that renames the call.
  const header = readFileSync(require.resolve('react-native/Libraries/AppDelegate/RCTRootViewFactory.h'), 'utf8');
  expect(header).toMatch(/initializeReactHostWithLaunchOptions:.*\s+bundleConfiguration:.*\s+devMenuConfiguration:/);
});

const { withEntitlementsPlist } = require('expo/config-plugins');
const { version } = require('./package.json');
const { withBackgroundLaunch } = require('./plugins/withBackgroundLaunch');

const APP_ID = process.env.APP_ID || 'org.familyplanner.app';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const HAS_FREE_APPLE_ACCOUNT = process.env.APPLE_ACCOUNT === 'free';

const NAVY = '#0F172A';
const PURPLE = '#7C3AED';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const MICROPHONE_USE = 'Record voice messages for your family.';

// expo-notifications asks for Apple's push service, which this app does not use and a free Apple account cannot sign.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = {
  name: 'Family Planner',
  slug: 'family-planner',
  scheme: 'familyplanner',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // Without it, Focus holds alerts back. A free Apple account cannot sign it.
    entitlements: HAS_FREE_APPLE_ACCOUNT ? {} : { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // react-native-background-fetch's app-refresh task.
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
      // Plain HTTP reaches a server at home and nothing else.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        // From iOS 17, the range that VPNs use does not count as local.
        NSExceptionDomains: { '100.64.0.0/10': { NSExceptionAllowsInsecureHTTPLoads: true } },
      },
      NSLocalNetworkUsageDescription: "Reach your family's server when it is on your home network.",
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
    // A backup would copy unsent positions and the family's cached data to a cloud account.
    allowBackup: false,
    // Without them, a reminder may come up to an hour late. Android 12 grants the first on installing, and later
    // versions the second.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NAVY },
  plugins: [
    // The first in this list has the last word.
    withoutPushEntitlement,
    withBackgroundLaunch,
    // Android cannot limit plain HTTP to address ranges, so src/utils/serverAddress.js does.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: true } }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Show your family where you are, while your sharing switch is on.',
        locationAlwaysAndWhenInUsePermission:
          'Tell your family when you arrive at or leave a spot, even with the phone in your pocket.',
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    'expo-background-task',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: PURPLE }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo for a plan or a to-do.',
        photosPermission: 'Add your photos to a plan or a to-do.',
        microphonePermission: MICROPHONE_USE,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_USE, enableBackgroundPlayback: false }],
    'expo-iap',
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    serverUrl: process.env.SERVER_URL?.replace(/\/+$/, ''),
    hasGoogleMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
  },
};

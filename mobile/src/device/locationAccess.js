import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

export const IS_PHONE = true;

/** The i18next context that picks the words for this device's settings. */
export const DEVICE_KIND = Platform.OS;

// Permissions change only in the system's screens, after which the app comes back to the front.
export { onForeground as onAccessChange } from './appState';

export const openAppSettings = () => Linking.openSettings();

/** `issue` is the worst thing wrong, as the server names it, or null. */
export async function readLocationAccess() {
  const [hasServices, foreground, background] = await Promise.all([
    Location.hasServicesEnabledAsync(),
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
  ]);
  const faults = {
    servicesOff: !hasServices,
    permission: !foreground.granted,
    approximate: foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse',
    foregroundOnly: !background.granted,
  };
  const canLocate = hasServices && foreground.granted;
  return {
    issue: Object.keys(faults).find((fault) => faults[fault]) ?? null,
    canLocate,
    canLocateInBackground: canLocate && background.granted,
    canAsk: foreground.canAskAgain,
  };
}

/** Both systems grant "always" only as a second step. A prompt that the user has already answered does not appear. */
export async function askForLocation({ inBackground }) {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && inBackground) await Location.requestBackgroundPermissionsAsync();
}

/** Opens the prompt or the settings page where the user can put `access.issue` right. */
export async function cureLocationAccess({ issue, canAsk }) {
  const isAndroid = Platform.OS === 'android';
  if (issue === 'permission' && canAsk) return askForLocation({ inBackground: true });
  if (issue === 'servicesOff' && isAndroid) return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  // Android's request opens the very page. iOS asks only once, and cannot tell us whether it already has.
  if (issue === 'foregroundOnly' && isAndroid && (await Location.getBackgroundPermissionsAsync()).canAskAgain) {
    return Location.requestBackgroundPermissionsAsync();
  }
  return openAppSettings();
}

import { STILL_FIX_EVERY_MS } from '@family/rules/location/capture';
import { MINUTE, SECOND } from '@family/rules/time/durations';
import * as Location from 'expo-location';
import { getNetworkStateAsync } from 'expo-network';
import * as TaskManager from 'expo-task-manager';
import isMatch from 'lodash/isMatch';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { isInForeground } from './appState';
import { FENCES, TRACKING } from './backgroundTasks';
import { showsService } from './notifications';

const IS_ANDROID = Platform.OS === 'android';
const { High: SATELLITES, Balanced: WIFI_AND_MASTS } = Location.Accuracy;

// `deferredUpdatesInterval` gathers fixes into one run. Android pays for each run out of a quota, so it gathers three
// or more. iOS ignores `timeInterval`, and without the other would run us every second.
const PACES = IS_ANDROID
  ? {
      moving: { accuracy: SATELLITES, timeInterval: 10 * SECOND, deferredUpdatesInterval: 25 * SECOND },
      sparing: { accuracy: SATELLITES, timeInterval: 30 * SECOND, deferredUpdatesInterval: 80 * SECOND },
      still: { accuracy: WIFI_AND_MASTS, timeInterval: STILL_FIX_EVERY_MS },
      stillOffline: { accuracy: SATELLITES, timeInterval: 3 * MINUTE },
    }
  : {
      moving: { accuracy: SATELLITES, deferredUpdatesInterval: 5 * SECOND },
      still: { accuracy: WIFI_AND_MASTS, deferredUpdatesInterval: 30 * SECOND },
    };

let hasStartedService = false;

/** Whether this copy of the app's code lives on between tasks, while it tracks. Android ends one that a task loaded. */
export const isKeptAlive = () => !IS_ANDROID || hasStartedService;

/** True after a restart or an update of Android, which then gives a few fixes an hour until the app is opened. */
export async function lacksService() {
  if (isKeptAlive() || isInForeground() || !(await TaskManager.isTaskRegisteredAsync(TRACKING))) return false;
  // The system may have started the service again by itself, after ending its process.
  return !(await showsService(t('sharing.service.title')));
}

/** Android looks up Wi-Fi and masts on the internet, so without it a still phone would never notice that it has left. */
export const needsSatellites = async () => IS_ANDROID && !(await getNetworkStateAsync()).isInternetReachable;

// Android may load the app's code afresh for each run, so only the system knows what it was asked. Asking again brings
// a fix at once and fires every geofence, each of which would wake the app to ask once more.

async function isTrackingAt(pace) {
  const options = await TaskManager.getTaskOptionsAsync(TRACKING);
  // A new Android process reads the interval back as an Int, which expo-location ignores, giving a fix every 2 or 3 s.
  // The Long that it does use never shows in these options.
  const hasLostInterval = IS_ANDROID && Boolean(options?.timeInterval);
  return options?.accuracy === PACES[pace].accuracy && !hasLostInterval;
}

async function isWatching(regions) {
  const watched = (await TaskManager.getTaskOptionsAsync(FENCES))?.regions ?? [];
  return watched.length === regions.length && isMatch(watched, regions);
}

/** Starts the location task, or changes its accuracy. With `afresh`, it asks even if nothing seems to have changed. */
export async function startTracking(pace, { afresh }) {
  if (!afresh && (await isTrackingAt(pace))) return;
  // From the background Android refuses a service, and leaves a running one alone when the option is missing.
  const foregroundService = isInForeground() && {
    notificationTitle: t('sharing.service.title'),
    notificationBody: t('sharing.service.body'),
  };
  await Location.startLocationUpdatesAsync(TRACKING, {
    ...PACES[pace],
    // A distance filter would silence a still phone, which must report every 10 minutes.
    distanceInterval: 0,
    // Once iOS has paused updates, they stay paused until the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    ...(foregroundService && { foregroundService }),
  });
  if (foregroundService) hasStartedService = true;
}

// Stopping a task that is not registered throws, and so does Android's hasStartedGeofencingAsync with no permission.
async function stop(name) {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export function stopTracking() {
  hasStartedService = false;
  return stop(TRACKING);
}

/** Wakes the app on crossing any of up to 20 circles `{id, lat, lng, radiusM}`. */
export async function setFences(circles, { afresh }) {
  if (circles.length === 0) return stop(FENCES);
  const regions = circles.map(({ id, lat, lng, radiusM }) => ({
    identifier: id,
    latitude: lat,
    longitude: lng,
    radius: radiusM,
  }));
  if (afresh || !(await isWatching(regions))) await Location.startGeofencingAsync(FENCES, regions);
}

import { STILL_FIX_EVERY_MS } from '@family/rules/location/capture';
import { SECOND } from '@family/rules/time/durations';
import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import isMatch from 'lodash/isMatch';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { logFailure } from '../utils/logFailure';
import { withDeadline } from '../utils/withDeadline';
import { isInForeground } from './appState';
import { toFix } from './fixes';

// The system keeps these names, so a renamed task would be left running with nothing behind it.
const TRACKING = 'track-location';
const FENCES = 'wake-at-spots';
const CHECK = 'check-for-alerts';

// Android gives a job about 15 s. Whatever is unsent by then is on disk for the next run.
const TIME_ALLOWED_MS = 12 * SECOND;
const CHECK_EVERY_MINUTES = 15;

const PACES = {
  moving: { accuracy: Location.Accuracy.High, timeInterval: 10 * SECOND },
  // Wi-Fi and masts instead of the satellite receiver.
  still: { accuracy: Location.Accuracy.Balanced, timeInterval: STILL_FIX_EVERY_MS },
};

function define(name, work) {
  TaskManager.defineTask(name, async ({ data, error }) => {
    await withDeadline(work(error ? null : data), TIME_ALLOWED_MS).catch(logFailure(`finish ${name}`));
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

/** Must run as the app's code loads. A task that the system reports as failing comes as `onFixes([])`. */
export function defineBackgroundTasks({ onFixes, onFence, onCheck }) {
  define(TRACKING, (data) => onFixes(data?.locations.map(toFix) ?? []));
  define(FENCES, onFence);
  define(CHECK, onCheck);
}

// Android loads the app's code afresh for each task run that has no screen, so only the system knows what it was asked.
// Asking again brings a fix at once and fires every geofence, each of which would wake the app to ask once more.

async function isTrackingAt(pace) {
  const options = await TaskManager.getTaskOptionsAsync(TRACKING);
  // A new Android process reads the interval back as an Int, which expo-location ignores, giving a fix every 2 or 3 s.
  // The Long that it does use never shows in these options.
  const hasLostInterval = Platform.OS === 'android' && Boolean(options?.timeInterval);
  return options?.accuracy === PACES[pace].accuracy && !hasLostInterval;
}

async function isWatching(regions) {
  const watched = (await TaskManager.getTaskOptionsAsync(FENCES))?.regions ?? [];
  return watched.length === regions.length && isMatch(watched, regions);
}

/** Starts the location task, or changes its pace. With `afresh`, it asks even if nothing seems to have changed. */
export async function startTracking(pace, { afresh }) {
  if (!afresh && (await isTrackingAt(pace))) return;
  const foregroundService = {
    notificationTitle: t('sharing.service.title'),
    notificationBody: t('sharing.service.body'),
  };
  await Location.startLocationUpdatesAsync(TRACKING, {
    ...PACES[pace],
    // A distance filter would silence a still phone, which must report every 10 minutes.
    distanceInterval: 0,
    // iOS ignores timeInterval and would wake us every second.
    deferredUpdatesInterval: PACES[pace].timeInterval / 2,
    // Once iOS has paused updates, they stay paused until the app is opened.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // From the background Android refuses this option, and leaves a running service alone when it is missing.
    ...(isInForeground() && { foregroundService }),
  });
}

// Stopping a task that is not registered throws, and so does Android's hasStartedGeofencingAsync with no permission.
async function stop(name) {
  if (await TaskManager.isTaskRegisteredAsync(name)) await TaskManager.unregisterTaskAsync(name);
}

export const stopTracking = () => stop(TRACKING);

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

export const startPeriodicCheck = () =>
  BackgroundTask.registerTaskAsync(CHECK, { minimumInterval: CHECK_EVERY_MINUTES });
export const stopPeriodicCheck = () => BackgroundTask.unregisterTaskAsync(CHECK);

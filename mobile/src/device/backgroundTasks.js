import { SECOND } from '@family/rules/time/durations';
import * as BackgroundTask from 'expo-background-task';
import { GeofencingEventType } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { logFailure } from '../utils/logFailure';
import { withDeadline } from '../utils/withDeadline';
import { defineRefreshTask } from './backgroundRefresh';
import { toFix } from './fixes';

// The system keeps these names, so a renamed task would be left running with nothing behind it.
export const TRACKING = 'track-location';
export const FENCES = 'wake-at-spots';
const CHECK = 'check-for-alerts';

// Android gives a job about 15 s. Whatever is unsent by then is on disk for the next run.
const TIME_ALLOWED_MS = 12 * SECOND;
const CHECK_EVERY_MINUTES = 15;

/** Whether the time spent on fixes and geofences comes out of a daily quota. The periodic check's does not. */
export const HAS_JOB_QUOTA = Platform.OS === 'android';

const finishInTime = (name, work) => withDeadline(work, TIME_ALLOWED_MS).catch(logFailure(`finish ${name}`));

function define(name, work) {
  TaskManager.defineTask(name, async ({ data, error }) => {
    await finishInTime(name, work(error ? null : data));
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

const toCrossing = ({ region, eventType }) => ({
  id: region.identifier,
  lat: region.latitude,
  lng: region.longitude,
  radiusM: region.radius,
  isInside: eventType === GeofencingEventType.Enter,
});

/** Must run as the app's code loads. A task that the system reports as failing comes as `onFixes([])`. */
export function defineBackgroundTasks({ onFixes, onFence, onCheck }) {
  define(TRACKING, (data) => onFixes(data?.locations.map(toFix) ?? []));
  define(FENCES, (data) => (data ? onFence(toCrossing(data)) : onFixes([])));
  define(CHECK, onCheck);
  defineRefreshTask(() => finishInTime(CHECK, onCheck()), { everyMinutes: CHECK_EVERY_MINUTES });
}

export const startPeriodicCheck = () =>
  BackgroundTask.registerTaskAsync(CHECK, { minimumInterval: CHECK_EVERY_MINUTES });
export const stopPeriodicCheck = () => BackgroundTask.unregisterTaskAsync(CHECK);

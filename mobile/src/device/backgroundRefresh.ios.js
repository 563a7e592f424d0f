import BackgroundFetch from 'react-native-background-fetch';
import { logFailure } from '../utils/logFailure';

/**
 * expo-background-task asks iOS for a processing task, which runs when the phone is idle, often only at night. An
 * app-refresh task also runs by day, around the times when the member tends to open the app.
 */
export function defineRefreshTask(work, { everyMinutes }) {
  const finish = (taskId) => BackgroundFetch.finish(taskId);
  const run = (taskId) => work().finally(() => finish(taskId));
  BackgroundFetch.configure({ minimumFetchInterval: everyMinutes }, run, finish).catch(
    logFailure('ask for app refresh'),
  );
}

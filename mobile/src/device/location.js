import { SECOND } from '@family/rules/time/durations';
import * as Location from 'expo-location';
import { withDeadline } from '../utils/withDeadline';
import { isInForeground } from './appState';
import { toFix } from './fixes';

// By default Android would answer each request with a dialog about its location settings.
const SHARP = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

export const takeFix = async () => toFix(await withDeadline(Location.getCurrentPositionAsync(SHARP), 20 * SECOND));

/** Reports fixes while the app is in front. Resolves with a function that stops it. */
export async function watchFixes(listener) {
  const options = { ...SHARP, timeInterval: 5 * SECOND, distanceInterval: 10 };
  const watch = await Location.watchPositionAsync(options, (position) => isInForeground() && listener(toFix(position)));
  return () => watch.remove();
}

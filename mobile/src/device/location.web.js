import { SECOND } from '@family/rules/durations';
import noop from 'lodash/noop';
import { toFix } from './fixes';

// expo-location's web version answers with cached positions of any age, and loses track of its watches.
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

// A browser that has not moved repeats its last position with the old time, though it holds now.
const toFreshFix = ({ coords }) => toFix({ coords, timestamp: Date.now() });

export const takeFix = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...FRESH, timeout: 20 * SECOND }),
  ).then(toFreshFix);

export async function watchFixes(listener) {
  // A watch outlives a moment with no position, and a lost permission is reported by onAccessChange.
  const watch = navigator.geolocation.watchPosition((position) => listener(toFreshFix(position)), noop, FRESH);
  return () => navigator.geolocation.clearWatch(watch);
}

import { SECOND } from '@family/rules/time/durations';
import { toFix } from './fixes';

// expo-location's web version answers with cached positions of any age, and loses track of its watches.
const FRESH = { enableHighAccuracy: true, maximumAge: 0 };

// A browser that has not moved repeats its last position with the old time, though it holds now.
const toFreshFix = ({ coords }) => toFix({ coords, timestamp: Date.now() });

// The running watch's last position, for as long as the watch would have told us of a move.
let watched = null;
const forgetWatched = () => void (watched = null);
const forgetIfHidden = () => document.hidden && forgetWatched();

const requestPosition = (timeout) =>
  new Promise((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, { ...FRESH, timeout }));

/** While a watch is running, Chromium answers a request only when the device moves. */
export async function takeFix() {
  const position = await requestPosition(watched ? SECOND : 20 * SECOND).catch((error) => {
    if (error.code !== error.TIMEOUT || !watched) throw error;
    return watched;
  });
  return toFreshFix(position);
}

export async function watchFixes(listener) {
  function report(position) {
    watched = position;
    listener(toFreshFix(position));
  }
  // A watch outlives a moment with no position, and a lost permission is reported by onAccessChange.
  const watch = navigator.geolocation.watchPosition(report, forgetWatched, FRESH);
  document.addEventListener('visibilitychange', forgetIfHidden);
  return () => {
    document.removeEventListener('visibilitychange', forgetIfHidden);
    navigator.geolocation.clearWatch(watch);
    forgetWatched();
  };
}

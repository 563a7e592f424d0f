import { watchNotificationPermission } from '../alerts/permission';
import { watchMe } from '../api/me';
import { persistQueries, restoreQueries } from '../api/queryClient';
import { finishSignOuts } from '../api/signOut';
import { onForeground } from '../device/appState';
import { isKeptAlive } from '../device/background';
import { startPeriodicCheck } from '../device/backgroundTasks';
import { onNetworkChange } from '../device/network';
import { isInFamily, onFamilyChange, useSession } from '../stores/session';
import { useSharingState } from '../stores/sharing';
import { loadDrafts } from '../sync/drafts';
import { keepRemindersCurrent } from '../alerts/reminders';
import { armCapture } from '../sync/location/arming';
import { isSharingHere, onSharingChange } from '../sync/location/choice';
import { captureWhileOpen } from '../sync/location/foreground';
import { resumeOnTime } from '../sync/location/pause';
import { stopAll } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';
import { stayInSync } from './live';
import { startApp } from './start';

// Each part is started in order for a member of a family, and may return a function that stops it.

/** For as long as the app's code runs, screen or none. */
const LIVE_PARTS = [
  watchMe,
  stayInSync,
  keepRemindersCurrent,
  resumeOnTime,
  () => onNetworkChange(() => armCapture().catch(logFailure('arm capture'))),
];

/** Only while there is a screen. */
const SCREEN_PARTS = [
  captureWhileOpen,
  watchNotificationPermission,
  () => void loadDrafts(),
  () => void startPeriodicCheck().catch(logFailure('start the periodic check')),
];

/** Runs `parts` for each family that the phone is in, until the returned function is called. */
function runForEachFamily(parts) {
  let stopParts;
  function restart() {
    stopParts?.();
    stopParts = isInFamily() ? stopAll(parts.map((start) => start())) : undefined;
  }
  restart();
  return stopAll([() => stopParts?.(), onFamilyChange(restart)]);
}

const holders = new Set();
let stopLiveParts;

/** Keeps the live parts running until every `holder` has called the function that it was given. */
export function stayLive(holder) {
  if (holders.size === 0) stopLiveParts = runForEachFamily(LIVE_PARTS);
  holders.add(holder);
  return () => holders.delete(holder) && holders.size === 0 && stopLiveParts();
}

const isTracking = () => isSharingHere() && useSharingState.getState().access?.canLocateInBackground && isKeptAlive();

let releaseSharing;

/** While the system keeps the app's code alive for tracking, the socket stays open too, so alerts come at once. */
export function stayLiveWhileSharing() {
  if (releaseSharing || !isTracking()) return;
  function releaseIfOver() {
    if (isTracking()) return;
    releaseSharing();
    releaseSharing = undefined;
  }
  releaseSharing = stopAll([stayLive('sharing'), onSharingChange(releaseIfOver)]);
}

/** A sign-out that was made offline reaches its server at the first chance, whoever is signed in by then. */
function keepFinishingSignOuts() {
  finishSignOuts();
  return stopAll([onForeground, onNetworkChange, onFamilyChange].map((on) => on(() => finishSignOuts())));
}

const tryToStart = () => startApp().catch(logFailure("read the phone's storage"));

/** Loads what the screens show first. Never rejects. */
export async function prepareScreens() {
  await tryToStart();
  await restoreQueries().catch(logFailure('read the saved cache'));
  if (useSession.getState().status === 'starting') useSession.setState({ status: 'signedOut' });
}

/** Runs all that an open app does, until the returned function is called. */
export const runWithScreens = () =>
  stopAll([
    // iOS can launch the app before the first unlock, when nothing can be read yet.
    onForeground(tryToStart),
    persistQueries(),
    keepFinishingSignOuts(),
    stayLive('screens'),
    // Stops go last to first, so when the screens are swiped away this takes over before the socket can close.
    stayLiveWhileSharing,
    runForEachFamily(SCREEN_PARTS),
  ]);

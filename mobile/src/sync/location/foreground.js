import { isPointDue } from '@family/rules/location/capture';
import { SECOND } from '@family/rules/time/durations';
import { isInForeground } from '../../device/appState';
import { watchFixes } from '../../device/location';
import { onAccessChange } from '../../device/locationAccess';
import { useSharingState } from '../../stores/sharing';
import { stopAll } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';
import { serverNow } from '../clock';
import { nudgeQueue } from '../queue';
import { rearmCapture, refreshFences } from './arming';
import { isSharingHere, onSharingChange } from './choice';
import { recordFixes, sendFreshFix } from './recorder';
import { readCaptureState } from './captureState';

const LOOK_EVERY_MS = 5 * SECOND;

const sendAfter = (recording) => recording.then(nudgeQueue).catch(logFailure('record a point'));

async function recordIfDue() {
  if (isInForeground() && isPointDue(await readCaptureState(), serverNow())) await sendFreshFix();
}

/** With `watches`, there is no background task. */
function captureInFront({ watches }) {
  const watching = watches
    ? watchFixes((fix) => sendAfter(recordFixes([fix]))).catch(logFailure('watch the position'))
    : undefined;
  // A device that does not move may give no fixes, yet owes its 10-minute point and any extra ones.
  const timer = setInterval(() => sendAfter(recordIfDue()), LOOK_EVERY_MS);
  sendAfter(recordIfDue());

  return () => {
    clearInterval(timer);
    watching?.then((stop) => stop?.());
  };
}

function wantedCapture() {
  const { access } = useSharingState.getState();
  if (!isSharingHere() || !access?.canLocate) return 'none';
  return access.canLocateInBackground ? 'besideTask' : 'alone';
}

const rearm = () => void rearmCapture().catch(logFailure('arm capture'));

/** The open app's part in capture: it re-arms the background task, and stands in where there is none. */
export function captureWhileOpen() {
  let capture = 'none';
  let stopCapture;

  function adjust() {
    if (wantedCapture() === capture) return;
    capture = wantedCapture();
    stopCapture?.();
    stopCapture = capture === 'none' ? undefined : captureInFront({ watches: capture === 'alone' });
    if (stopCapture) refreshFences().catch(logFailure('fetch the spots'));
  }

  rearm();
  adjust();
  return stopAll([() => stopCapture?.(), onAccessChange(rearm), onSharingChange(adjust)]);
}

import { isPointDue } from '@family/rules/location/capture';
import { SECOND } from '@family/rules/time/durations';
import { isInForeground } from '../../device/appState';
import { watchFixes } from '../../device/location';
import { logFailure } from '../../utils/logFailure';
import { serverNow } from '../clock';
import { nudgeQueue } from '../queue';
import { recordFixes, recordFreshFix } from './recorder';
import { readTrack } from './track';

const LOOK_EVERY_MS = 5 * SECOND;

const sendAfter = (recording) => recording.then(nudgeQueue).catch(logFailure('record a point'));

async function recordIfDue() {
  if (isInForeground() && isPointDue(await readTrack(), serverNow())) await recordFreshFix();
}

/** Captures while the app is open, until the returned function is called. With `watches`, there is no background task. */
export function captureInFront({ watches }) {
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

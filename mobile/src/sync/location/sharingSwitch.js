import { isFromTheFuture } from '@family/rules/stamps';
import { iso } from '@family/rules/time/iso';
import { askForLocation, readLocationAccess } from '../../device/locationAccess';
import { saveSharing } from '../../stores/sharing';
import { logFailure } from '../../utils/logFailure';
import { serverNow } from '../clock';
import { discardOperation, flushQueue, getOperations, saveOperation } from '../queue';
import { armCapture } from './arming';
import { discardBuffer, unsentJourneyStart } from './buffer';
import { changeCaptureState } from './captureState';
import { ISSUE, isSharingHere, LOCATION_LANE, SWITCH } from './choice';

/** The server goes by the later stamp, so each flip follows this phone's last even if its clock has been corrected. */
const stampAfter = (last, now) => (last && !isFromTheFuture(last, now) ? Math.max(now, last + 1) : now);

/** Nothing may stand between a plain "off" and the server. A pause needs the "on" that it will return to. */
function overtakenBy({ shareLocation, hiddenUntil }) {
  const kinds = shareLocation ? [] : [ISSUE, !hiddenUntil && SWITCH];
  return getOperations(SWITCH, ISSUE).filter(({ kind, status }) => status === 'failed' || kinds.includes(kind));
}

/**
 * Takes effect on this device at once, online or not. Resolves with `{lostJourneyFrom}`: the start of a journey that had
 * not been sent and now never will be, or null.
 */
export async function flipSwitch(change) {
  let lostJourneyFrom;
  await changeCaptureState(async ({ flippedAt: last, armed }) => {
    const since = serverNow();
    const flippedAt = stampAfter(last, since);
    const overtaken = overtakenBy(change);
    await saveOperation(SWITCH, { ...change, changedAt: iso(flippedAt) });
    // Points from before the flip would not count.
    lostJourneyFrom = unsentJourneyStart();
    await Promise.all([discardBuffer(), ...overtaken.map(({ id }) => discardOperation(id))]);
    return { since, flippedAt, armed };
  });
  flushQueue([LOCATION_LANE]);
  await armCapture().catch(logFailure('start or stop capture'));
  return { lostJourneyFrom };
}

/** Turning it on makes this the member's one reporting device. Either way ends a pause. */
export const setSharing = (shareLocation) => flipSwitch({ shareLocation });

/** What the member's own tap does: turns sharing on, and asks for the permission if it is missing. */
export async function shareFromHere() {
  await setSharing(true);
  if ((await readLocationAccess()).canLocateInBackground) return;
  await askForLocation({ inBackground: true });
  await armCapture();
}

/** Takes what the server says, as the member may have switched off, or moved sharing, on another device. */
export async function adoptSharing({ user }) {
  await saveSharing(user);
  if (!isSharingHere()) await discardBuffer();
  await armCapture();
}

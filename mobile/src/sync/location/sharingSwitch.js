import { iso } from '@family/rules/time/iso';
import { askForLocation, readLocationAccess } from '../../device/locationAccess';
import { saveSharing } from '../../stores/sharing';
import { logFailure } from '../../utils/logFailure';
import { serverNow } from '../clock';
import { discardOperation, flushQueue, getOperations, saveOperation } from '../queue';
import { armCapture } from './arming';
import { discardBuffer } from './buffer';
import { ISSUE, isSharingHere, LOCATION_LANE, SWITCH } from './choice';
import { changeCaptureState } from './captureState';

/** Takes effect on this device at once, online or not. Turning it on makes this the member's one reporting device. */
export async function setSharing(shareLocation) {
  await changeCaptureState(async () => {
    const since = serverNow();
    const overtaken = getOperations(SWITCH, ISSUE).filter(({ status }) => !shareLocation || status === 'failed');
    await saveOperation(SWITCH, { shareLocation, changedAt: iso(since) });
    // Points from before the flip would not count, and nothing may stand between "off" and the server.
    await Promise.all([discardBuffer(), ...overtaken.map(({ id }) => discardOperation(id))]);
    return { since };
  });
  flushQueue([LOCATION_LANE]);
  await armCapture().catch(logFailure('start or stop capture'));
}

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

import { DAY } from '@family/rules/time/durations';
import { pingServer } from '../../api/client';
import { refreshMe } from '../../api/me';
import { postPoints } from '../../api/sharing';
import { logFailure } from '../../utils/logFailure';
import { deliverUnacknowledged } from '../../alerts/delivery';
import { isClockTrusted, serverNow } from '../clock';
import { armCapture } from './arming';
import { isBufferMistimed, restampBuffer, toPoint } from './buffer';
import { isSharingHere } from './choice';
import { changeCaptureState } from './captureState';

async function notePending(isPending) {
  await changeCaptureState((state) => {
    if (isPending !== Boolean(state.pendingSince)) return { ...state, pendingSince: isPending ? serverNow() : null };
  });
  await armCapture();
}

async function upload({ rows }, { signal }) {
  if (!isSharingHere()) return;
  // The server drops a point with an impossible time for good, so the clock is checked first.
  if (!isClockTrusted()) await pingServer();
  if (isBufferMistimed()) return changeCaptureState(restampBuffer);
  const points = rows.filter(([time]) => time > serverNow() - DAY).map(toPoint);
  if (points.length === 0) return;

  const data = await postPoints(points, { signal });
  // Sharing may have been switched off on another device while this one had no socket.
  if (data.accepted === 0) await refreshMe().catch(logFailure('check the switch'));
  await notePending(data.pending).catch(logFailure('change the pace of capture'));
  await deliverUnacknowledged(data.notifications).catch(logFailure('deliver alerts'));
}

export const sendPoints = (batch, sending) =>
  upload(batch, sending).catch(async (error) => {
    if (error.code !== 'not_reporting') throw error;
    // The answer stops capture here, and says which device reports instead.
    await refreshMe().catch(logFailure('check the switch'));
  });

import { DAY } from '@family/rules/time/durations';
import { ApiError, pingServer } from '../../api/client';
import { refreshMe } from '../../api/me';
import { postPoints } from '../../api/sharing';
import { t } from '../../i18n';
import { useConnection } from '../../stores/connection';
import { createListeners } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';
import { isClockTrusted, serverNow } from '../clock';
import { armCapture } from './arming';
import { isBufferMistimed, restampBuffer, toPoint } from './buffer';
import { isSharingHere } from './choice';
import { changeCaptureState } from './captureState';

const alertListeners = createListeners("an upload's alerts");

/** Called with the unacknowledged alerts that each upload's reply carries. */
export const onAlertsInReply = alertListeners.add;

async function notePending(isPending) {
  await changeCaptureState((state) => {
    if (isPending !== Boolean(state.pendingSince)) return { ...state, pendingSince: isPending ? serverNow() : null };
  });
  await armCapture();
}

/** The server drops a point with an impossible time for good, so both clocks are checked first. */
async function checkClocks() {
  if (!isClockTrusted()) await pingServer();
  if (useConnection.getState().isServerClockBehind) {
    throw new ApiError({ status: 503, code: 'clock_behind', message: t('sharing.problems.serverClock.title') });
  }
}

async function upload({ rows }, { signal }) {
  if (!isSharingHere()) return;
  await checkClocks();
  if (isBufferMistimed()) return changeCaptureState(restampBuffer);
  const points = rows.filter(([time]) => time > serverNow() - DAY).map(toPoint);
  if (points.length === 0) return;

  const reply = await postPoints(points, { signal });
  // Sharing may have been switched off on another device while this one had no socket.
  if (reply.accepted === 0) await refreshMe().catch(logFailure('check the switch'));
  await notePending(reply.pending).catch(logFailure('change the pace of capture'));
  await alertListeners.notify(reply.notifications);
}

export const sendPoints = (batch, sending) =>
  upload(batch, sending).catch(async (error) => {
    // A weak signal must not set a batch aside: points that arrive after later ones make no events.
    if (error.code === 'offline') throw new ApiError({ code: 'waiting', message: error.message });
    if (error.code !== 'not_reporting') throw error;
    // The answer stops capture here, and says which device reports instead.
    await refreshMe().catch(logFailure('check the switch'));
  });

import { isPointDue } from '@family/rules/location/capture';
import { collectAlerts } from '../alerts/delivery';
import { clearReadFromTray } from '../alerts/tray';
import { refreshMe } from '../api/me';
import { finishSignOuts, stopCheckIfIdle } from '../api/signOut';
import { defineBackgroundTasks } from '../device/backgroundTasks';
import { useConnection } from '../stores/connection';
import { isInFamily } from '../stores/session';
import { serverNow } from '../sync/clock';
import { refreshReminders } from '../alerts/reminders';
import { armCapture, rearmCapture, refreshFences } from '../sync/location/arming';
import { POINTS } from '../sync/location/buffer';
import { readCaptureState } from '../sync/location/captureState';
import { isSharingHere } from '../sync/location/choice';
import { noteCrossing } from '../sync/location/fences';
import { charged, waitBriefly, waitForServer } from '../sync/location/jobBudget';
import { resumeIfDue } from '../sync/location/pause';
import { recordOrHold, sendFreshFix } from '../sync/location/recorder';
import { getOperations, nudgeQueue } from '../sync/queue';
import { callAll } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';
import { stayLiveWhileSharing } from './running';
import { startApp } from './start';

/** Sends what waits, and fetches alerts unless the socket or an upload's reply has brought them. */
async function exchange() {
  const hasPoints = () => getOperations(POINTS).length > 0;
  const hadPoints = hasPoints();
  await nudgeQueue();

  const { isLive, offline } = useConnection.getState();
  // A server that is lost is looked for with backoff, and finding it sets off a catch-up.
  if (!isInFamily() || isLive || offline || (hadPoints && !hasPoints())) return;
  await collectAlerts().catch(logFailure('collect alerts'));
}

async function arm(how = armCapture) {
  await how().catch(logFailure('arm capture'));
  stayLiveWhileSharing();
}

async function onFixes(fixes) {
  await recordOrHold(fixes, startApp());
  // With the session unread, arming would take it for a sign-out and stop the task.
  await startApp();
  await arm();
  await waitForServer(exchange());
}

async function onFence(crossing) {
  await startApp();
  if (isSharingHere() && !(await noteCrossing(crossing))) return;
  // The quicker pace comes first: it brings a sharp fix by itself if this job ends before it has one.
  await arm();
  await waitBriefly(sendFreshFix());
}

async function reviveCapture() {
  await resumeIfDue();
  const isDue = isSharingHere() && isPointDue(await readCaptureState(), serverNow());
  await arm(isDue ? rearmCapture : armCapture);
  if (isDue) await sendFreshFix();
  await nudgeQueue();
}

/** None waits for another: indoors a fix can take longer than the task has, and reminders need no network. */
const CHECKS = [
  refreshMe,
  collectAlerts,
  clearReadFromTray,
  refreshReminders,
  refreshFences,
  nudgeQueue,
  reviveCapture,
  finishSignOuts,
];

async function onCheck() {
  await startApp();
  if (isInFamily()) await callAll(CHECKS, 'the periodic check');
  else await finishSignOuts().then(stopCheckIfIdle);
}

defineBackgroundTasks({ onFixes: charged(onFixes), onFence: charged(onFence), onCheck });

import { isPointDue } from '@family/rules/location/capture';
import { refreshMe } from '../api/me';
import { defineBackgroundTasks, stopPeriodicCheck } from '../device/background';
import { clearNotifications } from '../device/notifications';
import { onFamilyForgotten } from '../stores/familyStorage';
import { isInFamily } from '../stores/session';
import { logFailure } from '../utils/logFailure';
import { collectAlerts } from '../alerts/delivery';
import { serverNow } from './clock';
import { refreshEntryAlerts } from './entries/alerts';
import { armCapture, rearmCapture } from './location/arming';
import { isSharingHere } from './location/choice';
import { refreshSpotFences } from './location/fences';
import { recordFixes, recordFreshFix } from './location/recorder';
import { readTrack } from './location/track';
import { nudgeQueue } from './queue';
import { restorePhone } from './restore';
// Every queued operation is defined on import, so a background task can send what a screen queued.
import './entries';
import './location/sharingSwitch';
import './location/upload';
import './messages';

const MOST_UNSAVED = 5000;

// The system hands over each fix once, so those that could not reach the disk wait here for the next run.
let unsaved = [];

async function armAndSend() {
  await armCapture().catch(logFailure('arm capture'));
  await nudgeQueue();
}

async function onFixes(fixes) {
  const batch = [...unsaved.splice(0), ...fixes];
  try {
    await restorePhone();
    await recordFixes(batch);
  } catch (error) {
    unsaved = [...batch, ...unsaved].slice(-MOST_UNSAVED);
    logFailure('save fixes')(error);
  }
  // With the session unread, arming would take it for a sign-out and stop the task.
  await restorePhone();
  await armAndSend();
}

async function onFence() {
  await restorePhone();
  // The crossing may be under 50 m from the last point.
  if (isSharingHere()) await recordFreshFix({ keepAll: true });
  await armAndSend();
}

async function reviveCapture() {
  if (isSharingHere() && isPointDue(await readTrack(), serverNow())) {
    await rearmCapture().catch(logFailure('arm capture'));
    await recordFreshFix();
  }
  await armAndSend();
}

async function askServer() {
  await refreshMe();
  await collectAlerts();
  if (isSharingHere()) await refreshSpotFences().then(armCapture);
  await refreshEntryAlerts();
}

async function onCheck() {
  await restorePhone();
  if (!isInFamily()) return stopPeriodicCheck();
  // Indoors a fix can take longer than the task has, so what is already buffered does not wait for it.
  await Promise.all([askServer().catch(logFailure('check for alerts')), nudgeQueue(), reviveCapture()]);
}

defineBackgroundTasks({ onFixes, onFence, onCheck });

onFamilyForgotten(() => {
  unsaved = [];
  return Promise.all([armCapture(), clearNotifications(), !isInFamily() && stopPeriodicCheck()]);
});

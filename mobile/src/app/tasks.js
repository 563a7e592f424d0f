import { isPointDue } from '@family/rules/location/capture';
import { collectAlerts } from '../alerts/delivery';
import { clearReadFromTray } from '../alerts/tray';
import { refreshMe } from '../api/me';
import { defineBackgroundTasks, stopPeriodicCheck } from '../device/background';
import { isInFamily } from '../stores/session';
import { serverNow } from '../sync/clock';
import { refreshReminders } from '../sync/entries/reminders';
import { armCapture, rearmCapture, refreshFences } from '../sync/location/arming';
import { readCaptureState } from '../sync/location/captureState';
import { isSharingHere } from '../sync/location/choice';
import { recordFreshFix, recordOrHold } from '../sync/location/recorder';
import { nudgeQueue } from '../sync/queue';
import { callAll } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';
import { startApp } from './start';

async function armAndSend() {
  await armCapture().catch(logFailure('arm capture'));
  await nudgeQueue();
}

async function onFixes(fixes) {
  await recordOrHold(fixes, startApp());
  // With the session unread, arming would take it for a sign-out and stop the task.
  await startApp();
  await armAndSend();
}

async function onFence() {
  await startApp();
  // The crossing may be under 50 m from the last point.
  if (isSharingHere()) await recordFreshFix({ keepAll: true });
  await armAndSend();
}

async function reviveCapture() {
  if (isSharingHere() && isPointDue(await readCaptureState(), serverNow())) {
    await rearmCapture().catch(logFailure('arm capture'));
    await recordFreshFix();
  }
  await armAndSend();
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
];

async function onCheck() {
  await startApp();
  if (!isInFamily()) return stopPeriodicCheck();
  await callAll(CHECKS, 'the periodic check');
}

defineBackgroundTasks({ onFixes, onFence, onCheck });

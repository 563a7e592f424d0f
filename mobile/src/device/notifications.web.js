import { DAY } from '@family/rules/time/durations';
import { createListeners } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';
import { isInForeground, onForeground } from './appState';

// A timer set for more than about 24 days fires at once.
const LONGEST_TIMER_MS = 20 * DAY;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' };

const inApp = createListeners('an alert');
const taps = createListeners('a tap on an alert');
let timers = [];
let missed = [];
const tray = new Map();

// Pages served over plain HTTP, and Safari on a phone, have no notifications to allow.
export const readNotificationPermission = async () => PERMISSIONS[window.Notification?.permission] ?? 'blocked';

export async function askForNotifications() {
  await window.Notification?.requestPermission();
  return readNotificationPermission();
}

export const onInAppNotification = inApp.add;
export const onNotificationTapped = taps.add;

function showBehindTab({ id, title, body, data, silent = false }) {
  try {
    const shown = new Notification(title, { body, tag: id, silent, renotify: !silent });
    shown.addEventListener('click', () => {
      window.focus();
      shown.close();
      taps.notify(data);
    });
    shown.addEventListener('close', () => tray.get(id)?.shown === shown && tray.delete(id));
    tray.set(id, { id, body, data, at: Date.now(), shown });
    return true;
  } catch (error) {
    // Chrome on Android shows notifications only from a service worker.
    logFailure('show a notification')(error);
    return false;
  }
}

export async function showNotification(notification) {
  if (!isInForeground()) return (await readNotificationPermission()) === 'granted' && showBehindTab(notification);
  await inApp.notify(notification);
  return true;
}

async function showOrKeep(notification) {
  if (!(await showNotification(notification))) missed.push(notification);
}

export const prepareNotifications = () => onForeground(() => missed.splice(0).forEach(showOrKeep));

/** Timers stand in for the system, so these fire only while the page is open. */
export async function replaceScheduledNotifications(wanted) {
  const now = Date.now();
  timers.forEach(clearTimeout);
  timers = wanted
    .filter(({ at }) => at > now && at - now < LONGEST_TIMER_MS)
    .map((notification) => setTimeout(() => showOrKeep(notification), notification.at - now));
}

/** A page that is open needs no notification to bring it back, and one that is closed can show none. */
export async function setSingleNotification() {}

export const listTray = async () => [...tray.values()].map(({ shown, ...item }) => item);

export async function dismissNotification(id) {
  tray.get(id)?.shown.close();
  tray.delete(id);
}

export async function clearNotifications() {
  await Promise.all([...tray.keys()].map(dismissNotification));
  missed = [];
  await replaceScheduledNotifications([]);
}

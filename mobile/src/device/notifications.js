import * as Notifications from 'expo-notifications';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';
import { createListeners } from '../utils/listeners';
import { withLock } from '../utils/withLock';
import { isInForeground } from './appState';
import { channelIdOf, createChannels } from './notificationChannels';

// iOS keeps 64 pending notifications and silently drops the rest.
const MOST_SCHEDULED = 60;

// Reminders are replaced as a whole, which must leave these alone.
const SINGLE_PREFIX = 'single-';
// What expo-notifications calls one that it did not post, such as the location service's.
const FOREIGN_PREFIX = 'expo-notifications://foreign_notifications';

const inApp = createListeners('an alert');

/** Without a handler, the system shows nothing while the app is in front. */
export const prepareNotifications = () =>
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const sounds = Boolean(request.content.sound);
      return { shouldShowBanner: sounds, shouldShowList: true, shouldPlaySound: sounds, shouldSetBadge: false };
    },
  });

// Android can say `granted` of an app whose notifications are switched off. Only `status` covers both.
function toPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'blocked';
}

/** Gives 'granted', 'askable' or 'blocked'. */
export const readNotificationPermission = async () => toPermission(await Notifications.getPermissionsAsync());

export async function askForNotifications() {
  // Android 13 shows its prompt only once a channel exists.
  await createChannels();
  return toPermission(await Notifications.requestPermissionsAsync());
}

/** Called with each notification that the app must draw itself, because the system will not. */
export const onInAppNotification = inApp.add;

// Focus holds back every level below `timeSensitive`.
const toRequest = ({ id, title, body, data, channel, silent }, timing) => ({
  identifier: id,
  content: { title, body, data, sound: !silent, interruptionLevel: silent ? 'passive' : 'timeSensitive' },
  trigger: { ...timing, channelId: channelIdOf(silent ? 'quiet' : channel) },
});

// Scheduling under an existing id replaces it. iOS refuses a date that is less than a second away.
function schedule(notification) {
  const date = Math.max(notification.at, Date.now() + 2000);
  const timing = { type: Notifications.SchedulableTriggerInputTypes.DATE, date };
  return Notifications.scheduleNotificationAsync(toRequest({ channel: 'reminders', ...notification }, timing));
}

/**
 * Shows `{id, title, body, data, channel, silent}` now, in place of any with the same id. Resolves with false if nobody
 * could have seen it.
 */
export async function showNotification(notification) {
  if ((await readNotificationPermission()) === 'granted') {
    await createChannels();
    await Notifications.scheduleNotificationAsync(toRequest(notification));
    return true;
  }
  if (!isInForeground()) return false;
  await inApp.notify(notification);
  return true;
}

/**
 * Schedules the soonest of `wanted`, each `{id, title, body, data, at}` with `at` in epoch milliseconds by the phone's
 * clock, and cancels all others. Call it again after each sync to top up. One in the past is never scheduled, but is
 * left alone if it is still pending, as Android may be late with it.
 */
export const replaceScheduledNotifications = (wanted) =>
  withLock('scheduled notifications', async () => {
    const [due, later] = partition(sortBy(wanted, 'at'), ({ at }) => at <= Date.now());
    const coming = later.slice(0, MOST_SCHEDULED);
    const kept = new Set([...due, ...coming].map(({ id }) => id));
    await createChannels();
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      const isKept = kept.has(identifier) || identifier.startsWith(SINGLE_PREFIX);
      if (!isKept) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const notification of coming) await schedule(notification);
  });

/** Schedules one notification outside that list, under a `name`. With null it is withdrawn, from the tray too. */
export async function setSingleNotification(name, notification) {
  const id = `${SINGLE_PREFIX}${name}`;
  if (notification) return createChannels().then(() => schedule({ ...notification, id }));
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

const isForeign = ({ request }) => request.identifier.startsWith(FOREIGN_PREFIX);

/** What the tray holds, as `{id, body, data, at}`. */
export async function listTray() {
  const own = (await Notifications.getPresentedNotificationsAsync()).filter((it) => !isForeign(it));
  return own.map(({ date, request: { identifier, content } }) => ({
    id: identifier,
    body: content.body,
    data: content.data ?? {},
    // iOS counts in seconds.
    at: Platform.OS === 'ios' ? date * 1000 : date,
  }));
}

export const dismissNotification = (id) => Notifications.dismissNotificationAsync(id);

/** Whether Android's tray shows the notification of a foreground service that has this `title`. */
export const showsService = async (title) =>
  (await Notifications.getPresentedNotificationsAsync()).some(
    (it) => isForeign(it) && it.request.content.title === title,
  );

export async function clearNotifications() {
  await withLock('scheduled notifications', Notifications.cancelAllScheduledNotificationsAsync);
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the `data` of each tapped notification, beginning with one that launched the app. */
export function onNotificationTapped(listener) {
  function report(response) {
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    // A single one asks only for the app to be opened.
    if (!identifier?.startsWith(SINGLE_PREFIX)) listener(content.data);
  }
  const launching = Notifications.getLastNotificationResponse();
  if (launching) report(launching);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

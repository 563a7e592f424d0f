import * as Notifications from 'expo-notifications';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { createListeners } from '../utils/listeners';
import { withLock } from '../utils/withLock';
import { isInForeground } from './appState';

// iOS keeps 64 pending notifications and silently drops the rest.
const MOST_SCHEDULED = 60;

const { HIGH, DEFAULT } = Notifications.AndroidImportance;
const CHANNELS = { spots: HIGH, messages: HIGH, reminders: HIGH, family: DEFAULT };

const inApp = createListeners('an alert');

/** Without a handler, the system shows nothing while the app is in front. */
export const prepareNotifications = () =>
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

// Creating a channel again changes nothing that the member has set.
async function createChannels() {
  if (Platform.OS !== 'android') return;
  for (const [id, importance] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(id, { name: t(`alerts.channels.${id}`), importance });
  }
}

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

const toRequest = ({ id, title, body, data }, trigger) => ({
  identifier: id,
  content: { title, body, data, sound: true },
  trigger,
});

/** Shows `{id, title, body, data, channel}` now. Resolves with false if nobody could have seen it. */
export async function showNotification(notification) {
  if ((await readNotificationPermission()) === 'granted') {
    await createChannels();
    await Notifications.scheduleNotificationAsync(toRequest(notification, { channelId: notification.channel }));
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
      if (!kept.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    // Scheduling under an existing id replaces it. iOS refuses a date that is less than a second away.
    for (const notification of coming) {
      const date = Math.max(notification.at, Date.now() + 2000);
      const trigger = { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: 'reminders' };
      await Notifications.scheduleNotificationAsync(toRequest(notification, trigger));
    }
  });

export async function clearNotifications() {
  await replaceScheduledNotifications([]);
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the `data` of each tapped notification, beginning with one that launched the app. */
export function onNotificationTapped(listener) {
  function report(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const launching = Notifications.getLastNotificationResponse();
  if (launching) report(launching);
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

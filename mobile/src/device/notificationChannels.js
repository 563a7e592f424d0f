import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n';

const { MAX, HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;

const CHANNELS = {
  spots: HIGH,
  messages: HIGH,
  reminders: HIGH,
  warnings: HIGH,
  help: MAX,
  family: DEFAULT,
  quiet: LOW,
};

/** Android never changes a channel once it is made. Release 1.0 made them under their bare names, with no vibration. */
export const channelIdOf = (name) => `${name}-2`;

export async function createChannels() {
  if (Platform.OS !== 'android') return;
  const made = new Map((await Notifications.getNotificationChannelsAsync()).map((channel) => [channel.id, channel]));
  for (const [name, usualImportance] of Object.entries(CHANNELS)) {
    if (made.has(channelIdOf(name))) continue;
    // A member who turned the old channel down, or off, keeps that choice.
    const importance = made.get(name)?.importance ?? usualImportance;
    const channel = { name: t(`alerts.channels.${name}`), importance, enableVibrate: importance >= DEFAULT };
    await Notifications.setNotificationChannelAsync(channelIdOf(name), channel);
    if (made.has(name)) await Notifications.deleteNotificationChannelAsync(name);
  }
}

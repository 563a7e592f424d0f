import { MINUTE } from '@family/rules/time/durations';
import { Platform } from 'react-native';
import { bench } from '../../testing/hardware';
import {
  askForNotifications,
  clearNotifications,
  dismissNotification,
  listTray,
  prepareNotifications,
  readNotificationPermission,
  replaceScheduledNotifications,
  setSingleNotification,
  showNotification,
} from './notifications';

const centre = bench.phone.parts.notifications;
const inMinutes = (minutes) => ({ id: `in-${minutes}`, title: 'Swimming', at: Date.now() + minutes * MINUTE });

test('the prompt appears, which on Android needs a channel first', async () => {
  centre.status = 'undetermined';
  expect(await askForNotifications()).toBe('granted');
});

test('the soonest 60 are scheduled, and a later call replaces them', async () => {
  await replaceScheduledNotifications(Array.from({ length: 100 }, (_, index) => inMinutes(90 - index)));
  expect([...centre.scheduled.keys()]).toEqual(Array.from({ length: 60 }, (_, index) => `in-${index + 1}`));

  await replaceScheduledNotifications([{ ...inMinutes(5), title: 'Diving' }, inMinutes(200)]);
  expect([...centre.scheduled.values()].map(({ content }) => content.title)).toEqual(['Diving', 'Swimming']);

  await clearNotifications();
  expect(centre.scheduled.size).toBe(0);
});

test('one that is due but not yet shown stays pending, unless it is no longer wanted', async () => {
  await replaceScheduledNotifications([inMinutes(1), inMinutes(2)]);
  await replaceScheduledNotifications([{ ...inMinutes(1), at: Date.now() - MINUTE }]);
  expect([...centre.scheduled.keys()]).toEqual(['in-1']);
});

test('a single notification outlasts the replacing of reminders', async () => {
  await setSingleNotification('resume', inMinutes(60));
  await replaceScheduledNotifications([]);
  expect(centre.scheduled.size).toBe(1);
  await setSingleNotification('resume', null);
  expect(centre.scheduled.size).toBe(0);
});

test('an alert vibrates and passes Focus, a silent one does neither, and the tray lists both', async () => {
  prepareNotifications();
  const isAndroid = Platform.OS === 'android';
  await showNotification({ id: 'loud', body: 'Arrived', channel: 'spots' });
  await showNotification({ id: 'soft', body: 'Left', channel: 'spots', silent: true });
  expect(centre.shown).toMatchObject([
    { sound: true, interruptionLevel: 'timeSensitive' },
    { sound: false, interruptionLevel: 'passive' },
  ]);
  const vibrations = centre.shown.map(({ channelId }) => centre.channels.get(channelId)?.enableVibrate);
  expect(vibrations).toEqual(isAndroid ? [true, false] : [undefined, undefined]);

  await dismissNotification('soft');
  expect(await listTray()).toEqual([{ id: 'loud', body: 'Arrived', data: {}, at: expect.closeTo(Date.now(), -5) }]);
});

if (Platform.OS === 'android') {
  test("release 1.0's channels make way for ones that vibrate, and one that the member turned off stays off", async () => {
    centre.channels.clear();
    centre.channels.set('spots', { id: 'spots', importance: 6 }).set('family', { id: 'family', importance: 2 });
    await askForNotifications();
    expect(centre.channels.has('spots')).toBe(false);
    expect(centre.channels.get('spots-2')).toMatchObject({ importance: 6, enableVibrate: true });
    expect(centre.channels.get('family-2')).toMatchObject({ importance: 2 });
  });
}

test('notifications that are switched off count as blocked, whatever the permission says', async () => {
  centre.isSwitchedOff = true;
  expect(await readNotificationPermission()).toBe('blocked');
});

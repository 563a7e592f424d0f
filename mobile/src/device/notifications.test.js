import { MINUTE } from '@family/rules/time/durations';
import { bench } from '../../testing/hardware';
import {
  askForNotifications,
  clearNotifications,
  readNotificationPermission,
  replaceScheduledNotifications,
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

test('notifications that are switched off count as blocked, whatever the permission says', async () => {
  centre.isSwitchedOff = true;
  expect(await readNotificationPermission()).toBe('blocked');
});

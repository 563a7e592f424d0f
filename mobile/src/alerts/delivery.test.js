import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { Platform } from 'react-native';
import { setUpHousehold } from '../../testing/household';
import { carryTo, runTask } from '../../testing/system';
import { until } from '../../testing/until';

const home = setUpHousehold(() => ({
  ...require('../device/notifications'),
  ...require('./delivery'),
  ...require('./lastCheck'),
  ...require('./tray'),
}));
const SCHOOL = { lat: 35, lng: 135 };

let mum, phone, isInside;

const withoutTimes = (text) => text.replace(/ \d?\d:\d\d.*/g, '');
const shownOn = ({ parts }) => parts.notifications.shown.map(({ body }) => withoutTimes(body));
const trayOf = async ({ app }) => (await app.listTray()).map(({ body }) => withoutTimes(body));
const say = (text) => home.kid.api.put(`/messages/${randomUUID()}`, { recipientId: null, kind: 'text', text });
const unacknowledged = async (member) => (await member.api.get('/notifications/unacknowledged')).data.notifications;

async function kidCrosses(times = 1) {
  for (let crossing = 0; crossing < times; crossing += 1) {
    isInside = !isInside;
    await home.time.pass(20 * MINUTE);
    const point = { ...offsetBy(SCHOOL, isInside ? 0 : 2000), accuracyM: 10, recordedAt: new Date(home.time.now()) };
    await home.kid.api.post('/locations', { points: [point] });
  }
}

beforeEach(async () => {
  await home.mum.api.post('/spots', { name: 'School', ...SCHOOL });
  await home.kid.api.patch('/me', { shareLocation: true });
  isInside = true;
  await kidCrosses();
  mum = await home.server.signInAgain(home.mum);
  phone = await home.phoneOf(mum);
});

test('an alert that comes all four ways at once is shown once, on its channel', async () => {
  await phone.app.setSharing(true);
  await phone.app.startPeriodicCheck();
  await kidCrosses();
  const [alert] = await unacknowledged(mum);
  await Promise.all([
    phone.app.deliverPush(alert),
    carryTo(phone, SCHOOL),
    runTask(phone, 'periodic'),
    phone.app.collectAlerts(),
  ]);
  expect(phone.parts.notifications.shown).toMatchObject([
    { data: { kind: 'spot', userId: home.kid.id }, channelId: Platform.OS === 'android' ? 'spots-2' : undefined },
  ]);
  expect(await unacknowledged(mum)).toEqual([]);
});

test('the reply to a background upload brings alerts to a phone with no socket', async () => {
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  phone.kill();
  phone.setAppState('background');
  await kidCrosses();
  await carryTo(phone, SCHOOL);
  expect(shownOn(phone)).toEqual(['Kid arrived at School']);
});

test('a push never acknowledges an earlier alert that the phone missed', async () => {
  await kidCrosses(2);
  const [, departure] = await unacknowledged(mum);
  phone.setSignal(false);
  await expect(phone.app.deliverPush(departure)).rejects.toMatchObject({ code: 'offline' });
  phone.kill();
  await phone.launch();
  phone.setSignal(true);
  await phone.app.collectAlerts();
  expect(shownOn(phone)).toEqual(['Kid left School', 'Kid left School\nKid arrived at School']);
});

test("a member's routine alerts share one place in the tray, however long the backlog", async () => {
  await kidCrosses(23);
  await phone.app.collectAlerts();
  const [place, ...others] = await phone.app.listTray();
  expect([place.data.lines.length, place.body.split('\n').length, others]).toEqual([23, 4, []]);
  expect(place.body).toMatch(/^Kid arrived at School/);
  expect(await unacknowledged(mum)).toEqual([]);
});

test('a full tray makes room, and keeps a warning', async () => {
  const point = { ...offsetBy(SCHOOL, 2000), accuracyM: 10, batteryPct: 5, recordedAt: new Date(home.time.now() + 1) };
  await home.kid.api.post('/locations', { points: [point] });
  for (let number = 1; number <= 55; number += 1) await say(`Message ${number}`);
  await phone.app.collectAlerts();
  const tray = await trayOf(phone);
  expect(tray).toHaveLength(40);
  expect(tray).toEqual(expect.arrayContaining(["Kid's battery is at 5%", 'Message 55']));
});

test('what is read on another device leaves the tray, and is not shown if it has not been yet', async () => {
  await phone.goLive();
  await say('Hello');
  await kidCrosses();
  await until(async () => expect(await trayOf(phone)).toHaveLength(2));
  const newestId = async () => (await mum.api.get('/notifications/unread')).data.ids[0];
  await home.mum.api.post('/notifications/read', { ids: [await newestId()] });
  await until(async () => expect(await trayOf(phone)).toEqual(['Hello']));

  phone.stopLive();
  await kidCrosses();
  await home.mum.api.post('/notifications/read', { ids: [await newestId()] });
  await phone.app.collectAlerts();
  expect([await trayOf(phone), await unacknowledged(mum)]).toEqual([['Hello'], []]);
});

test('in quiet hours an arrival is shown at once, with no sound', async () => {
  const clock = (hours) => new Date(home.time.now() + hours * HOUR).toISOString().slice(11, 16);
  await mum.api.patch('/alert-choices', { quietHours: { from: clock(-1), until: clock(2), timeZone: 'UTC' } });
  phone.setAppState('background');
  expect(await phone.app.readLastCheck()).toBeNull();
  await kidCrosses();
  await phone.app.collectAlerts();
  expect(phone.parts.notifications.shown).toMatchObject([{ sound: false, data: { type: 'arrive' } }]);
  expect(await phone.app.readLastCheck()).toBeGreaterThan(home.time.now() - MINUTE);
});

test("another sign-in never swallows this phone's alert", async () => {
  const tablet = await home.phoneOf(await home.server.signInAgain(mum));
  await kidCrosses();
  await tablet.app.collectAlerts();
  await phone.app.collectAlerts();
  expect([shownOn(tablet).at(-1), shownOn(phone).at(-1)]).toEqual(['Kid arrived at School', 'Kid arrived at School']);
});

test('with notifications off, an alert waits until the app can draw it itself', async () => {
  const drawn = jest.fn();
  phone.app.onInAppNotification(drawn);
  phone.parts.notifications.status = 'denied';
  phone.setAppState('background');
  await kidCrosses();
  await phone.app.collectAlerts();
  expect(await unacknowledged(mum)).toHaveLength(1);

  phone.setAppState('active');
  await phone.app.collectAlerts();
  await phone.app.collectAlerts();
  expect(drawn).toHaveBeenCalledTimes(1);
});

test('the periodic check schedules the alert of a plan that was made while the app was closed', async () => {
  await phone.app.startPeriodicCheck();
  phone.kill();
  phone.setAppState('background');
  const start = new Date(home.time.now() + 5 * HOUR);
  const plan = { type: 'plan', title: 'Dentist', start, alertMinutes: 30, assigneeIds: [mum.id] };
  await home.kid.api.put(`/entries/${randomUUID()}`, plan);
  await runTask(phone, 'periodic');
  await until(() =>
    expect([...phone.parts.notifications.scheduled.values()]).toMatchObject([{ content: { title: 'Dentist' } }]),
  );
});

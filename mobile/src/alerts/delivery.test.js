import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { Platform } from 'react-native';
import { setUpHousehold } from '../../testing/household';
import { carryTo, runTask } from '../../testing/system';
import { until } from '../../testing/until';

const home = setUpHousehold(() => ({
  ...require('../device/background'),
  ...require('../device/notifications'),
  ...require('./delivery'),
}));
const SCHOOL = { lat: 35, lng: 135 };

let mum, phone, isInside;

const shownOn = ({ parts }) => parts.notifications.shown.map(({ body }) => body.replace(/ \d\d:\d\d.*/, ''));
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
  expect(shownOn(phone)).toEqual(['Kid left School', 'Kid arrived at School']);
});

test('a backlog longer than one list is shown in full', async () => {
  await kidCrosses(23);
  await phone.app.collectAlerts();
  expect(shownOn(phone)).toHaveLength(23);
  expect(await unacknowledged(mum)).toEqual([]);
});

test("another sign-in never swallows this phone's alert", async () => {
  const tablet = await home.phoneOf(await home.server.signInAgain(mum));
  await kidCrosses();
  await tablet.app.collectAlerts();
  await phone.app.collectAlerts();
  expect([shownOn(tablet), shownOn(phone)]).toEqual([['Kid arrived at School'], ['Kid arrived at School']]);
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

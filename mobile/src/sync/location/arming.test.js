import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { metresBetween, offsetBy } from '@family/rules/location/geo';
import { Platform } from 'react-native';
import { setUpHousehold } from '../../../testing/household';
import { carryTo, runTask, taskOf } from '../../../testing/system';
import { until } from '../../../testing/until';

const home = setUpHousehold(() => ({
  ...require('./arming'),
  ...require('./fences'),
}));
const north = (metres, accuracyM) => ({ ...offsetBy({ lat: 35, lng: 135 }, metres), accuracyM });
const seenAt = async () => (await home.statusOf(home.kid)).location;

let phone;

async function after(ms, place) {
  await home.time.pass(ms);
  await carryTo(phone, place);
}

beforeEach(async () => {
  phone = await home.phoneOf(home.kid);
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  phone.setAppState('background');
});

test('the nearest spots that watch the member become geofences, within the 20 of iOS, and are not set twice', async () => {
  await home.mum.api.post('/billing/purchase', {});
  await home.mum.api.post('/spots', { name: 'Office', ...north(0), watchedUserIds: [home.mum.id] });
  for (let km = 25; km > 0; km -= 1) await home.mum.api.post('/spots', { name: `At ${km}`, ...north(km * 1000) });
  await phone.app.refreshSpotFences();
  await after(SECOND, north(0));
  await after(6 * MINUTE, north(0));

  const distances = taskOf(phone, 'geofencing').regions.map(({ latitude }) =>
    metresBetween(north(0), { lat: latitude, lng: 135 }),
  );
  expect(distances.map((metres) => Math.round(metres / 1000)).sort((a, b) => a - b)).toEqual([...Array(20).keys()]);
  const { registrations } = phone.parts.location;
  await after(10 * MINUTE, north(5));
  expect(phone.parts.location.registrations).toBe(registrations);
});

test('a run that loads the app afresh asks the system for nothing that it already has', async () => {
  await after(SECOND, north(0));
  await after(6 * MINUTE, north(0));
  const { registrations } = phone.parts.location;
  for (let run = 0; run < 3; run += 1) {
    phone.kill();
    await after(4 * MINUTE, north(0));
  }
  expect(phone.parts.location.registrations).toBe(registrations);
});

test('the interval that a new Android process forgets is asked for again', async () => {
  await after(SECOND, north(0));
  phone.kill();
  taskOf(phone, 'location').isRestored = true;
  const { registrations } = phone.parts.location;
  await after(MINUTE, north(0));
  await after(MINUTE, north(0));
  expect(phone.parts.location.registrations - registrations).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('sharing resumes with the location services, without the app being opened', async () => {
  await after(SECOND, north(0));
  await after(6 * MINUTE, north(0));
  phone.parts.location.hasServices = false;
  await runTask(phone, 'geofencing', { error: { message: 'Geofencing not available.' } });
  await until(async () => expect((await home.statusOf(home.kid)).issue).toBe('servicesOff'));

  phone.kill();
  phone.parts.location.hasServices = true;
  await after(2 * HOUR, north(900));
  await until(async () => expect(metresBetween(await seenAt(), north(900))).toBeLessThan(2));
  expect(Boolean(phone.parts.location.foregroundService)).toBe(Platform.OS === 'android');
  await phone.app.rearmCapture();
  expect(phone.app.useSharingState.getState().quietSince).toBeNull();
});

test('turning sharing on asks for "always" when only "while in use" has been given', async () => {
  phone.parts.location.background = 'undetermined';
  await phone.app.shareFromHere();
  expect(phone.parts.location.background).toBe('granted');
});

test('leaving the place of rest wakes a killed app whose location task has died', async () => {
  await after(SECOND, north(0));
  await after(6 * MINUTE, north(0));
  phone.kill();
  taskOf(phone, 'location').isDead = true;
  await after(MINUTE, north(300));
  await until(async () => expect(metresBetween(await seenAt(), north(300))).toBeLessThan(2));
});

test('opening the app restarts a task that has gone quiet, and says since when', async () => {
  await after(SECOND, north(0));
  phone.kill();
  taskOf(phone, 'location').isDead = true;
  phone.parts.location.foregroundService = null;
  await home.time.pass(3 * HOUR);

  phone.setAppState('active');
  await phone.launch();
  await phone.app.rearmCapture();
  expect(taskOf(phone, 'location').isDead).toBeUndefined();
  expect(Boolean(phone.parts.location.foregroundService)).toBe(Platform.OS === 'android');
  expect(phone.app.useSharingState.getState().quietSince).toBe(Date.parse((await seenAt()).recordedAt));
});

test('the periodic check revives a dead task and takes the point that is due', async () => {
  await phone.app.startPeriodicCheck();
  await after(SECOND, north(0));
  phone.kill();
  taskOf(phone, 'location').isDead = true;
  await after(2 * HOUR, north(30));
  await runTask(phone, 'periodic');
  expect(Boolean(phone.parts.location.foregroundService)).toBe(Platform.OS === 'android');
  expect(taskOf(phone, 'location').isDead).toBeUndefined();
  await until(async () => expect(metresBetween(await seenAt(), north(30))).toBeLessThan(2));
});

test('while an alert is pending, a phone that has not moved sends extra fixes until it is settled', async () => {
  await home.mum.api.post('/spots', { name: 'School', ...north(0), radiusM: 100 });
  await after(SECOND, north(2000));
  await after(10 * MINUTE, north(0, 300));
  const alerts = async () =>
    (await home.mum.api.get('/notifications')).data.notifications.filter(({ data }) => data.kind === 'spot');
  expect(await alerts()).toEqual([]);

  await after(25 * SECOND, north(0, 20));
  await until(async () => expect(await alerts()).toHaveLength(1));
  await phone.app.flushQueue();
  const { recordedAt } = await seenAt();
  await after(25 * SECOND, north(0, 20));
  expect((await seenAt()).recordedAt).toBe(recordedAt);
});

test.each([
  ['permission', { foreground: 'denied', background: 'denied' }, false],
  ['servicesOff', { hasServices: false }, true],
  ['foregroundOnly', { background: 'denied' }, false],
  ['approximate', { isPrecise: false }, true],
])('the family is told of "%s", and of its cure', async (issue, state, isTracking) => {
  const before = { ...phone.parts.location };
  Object.assign(phone.parts.location, state);
  await phone.app.armCapture();
  expect(Boolean(taskOf(phone, 'location'))).toBe(isTracking);
  await until(async () => expect((await home.statusOf(home.kid)).issue).toBe(issue));

  Object.assign(phone.parts.location, before);
  await phone.app.armCapture();
  expect(taskOf(phone, 'location')).toBeDefined();
  await until(async () => expect((await home.statusOf(home.kid)).issue).toBeNull());
});

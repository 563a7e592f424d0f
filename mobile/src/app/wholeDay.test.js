import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { metresBetween, offsetBy } from '@family/rules/location/geo';
import { Platform } from 'react-native';
import { createPhone } from '../../testing/phone';
import { startServer } from '../../testing/server';
import { carryTo, runTask, taskOf } from '../../testing/system';
import { controlTime } from '../../testing/time';
import { until } from '../../testing/until';

const HOME = { lat: 35.01, lng: 135.76 };
const east = (metres) => offsetBy(HOME, metres, 90);
const SPOTS = { Home: 0, School: 1250, Pool: 2500 };
const METRES_A_MINUTE = 125;

const loadRuntime = () => ({
  ...require('../sync/location/arming'),
  ...require('../sync/location/fences'),
});

let server, time, kid, mum, kidsPhone, mumsPhone, midnight;
let position = 0;

const at = (clock) => midnight + Number(clock.slice(0, 2)) * HOUR + Number(clock.slice(3)) * MINUTE;
const toNextMinute = (minutes = 1) => time.skipTo((Math.floor(time.now() / MINUTE) + minutes) * MINUTE);
// A member's alerts share one notification, whose lines are newest first.
const linesShown = () => mumsPhone.parts.notifications.shown.flatMap(({ data }) => [...data.lines].reverse());
const alertsShown = () => [...new Set(linesShown().map(({ body }) => body))];
const bufferedPoints = () => kidsPhone.app.getOperations('sharing.points').flatMap(({ payload }) => payload.rows);
const kidAsMumSees = async () => (await mum.api.get('/status')).data.members.find(({ id }) => id === kid.id);

async function stayUntil(clock) {
  while (time.now() < at(clock)) {
    // Never less than 3 minutes from the last fix, or a resting Android phone would be given none.
    await time.skipTo(Math.min(time.now() + 3 * MINUTE, at(clock)));
    await carryTo(kidsPhone, east(position));
  }
}

async function walkTo(spot) {
  while (position !== SPOTS[spot]) {
    await toNextMinute();
    position += Math.sign(SPOTS[spot] - position) * METRES_A_MINUTE;
    await carryTo(kidsPhone, east(position));
  }
}

function restartInPocket() {
  kidsPhone.kill();
  kidsPhone.setAppState('background');
}

/** Until then, Android loads the app afresh for every fix. */
async function glanceAtApp() {
  kidsPhone.kill();
  kidsPhone.setAppState('active');
  await kidsPhone.launch();
  await kidsPhone.app.rearmCapture();
  kidsPhone.setAppState('background');
}

async function flipSwitch(isOn) {
  kidsPhone.setAppState('active');
  await kidsPhone.app.setSharing(isOn);
  await kidsPhone.app.flushQueue();
  kidsPhone.setAppState('background');
}

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  server = await startServer();
  time = controlTime(server);
  midnight = new Date(time.now()).setUTCHours(24, 0, 0, 0);
  await time.skipTo(at('07:00'));
  [mum, kid] = await server.createFamily('Mum', 'Kid');
  await mum.api.post('/billing/purchase', {});
  for (const [name, metres] of Object.entries(SPOTS))
    await mum.api.post('/spots', { name, ...east(metres), radiusM: 180 });

  [kidsPhone, mumsPhone] = [await createPhone(server, loadRuntime), await createPhone(server, loadRuntime)];
  await kidsPhone.signIn(kid);
  await kidsPhone.app.refreshSpotFences();
  await mumsPhone.signIn(await server.signInAgain(mum));
  await mumsPhone.app.startPeriodicCheck();
});

afterAll(async () => {
  time.release();
  [kidsPhone, mumsPhone].forEach((phone) => phone.close());
  await server.stop();
});

test("a child's whole day reaches the parent's phone as exactly the right alerts", async () => {
  // Mum has the app open, so alerts come by socket.
  await mumsPhone.goLive();

  // At home: no alert, a point at least every 10 minutes, and the satellite receiver off.
  await flipSwitch(true);
  expect(Boolean(kidsPhone.parts.location.foregroundService)).toBe(Platform.OS === 'android');
  await stayUntil('08:00');
  expect(await kidAsMumSees()).toMatchObject({ placeName: 'Home', location: { batteryPct: 87 } });
  expect(taskOf(kidsPhone, 'location')).toMatchObject({ accuracy: 3, pausesUpdatesAutomatically: false });

  await walkTo('School');
  expect(taskOf(kidsPhone, 'location')).toMatchObject({ accuracy: 4 });
  expect(Boolean(kidsPhone.parts.location.foregroundService)).toBe(Platform.OS === 'android');
  const morning = ['Kid left Home 08:02', 'Kid arrived at School 08:09'];
  await until(() => expect(alertsShown()).toEqual(morning));

  // Mum's app is closed. Two hours without signal, with a trip to the pool and a kill on the way.
  mumsPhone.kill();
  mumsPhone.setAppState('background');
  await stayUntil('10:00');
  kidsPhone.setSignal(false);
  await stayUntil('10:30');
  restartInPocket();
  await walkTo('Pool');
  await glanceAtApp();
  await stayUntil('11:57');
  expect(bufferedPoints().length).toBeGreaterThanOrEqual(20);
  await runTask(mumsPhone, 'periodic');
  expect(alertsShown()).toEqual(morning);

  kidsPhone.setSignal(true);
  await stayUntil('12:00');
  await until(() => expect(bufferedPoints()).toEqual([]));
  await runTask(mumsPhone, 'periodic');
  const midday = [...morning, 'Kid left School 10:32', 'Kid arrived at Pool 10:39'];
  expect(alertsShown()).toEqual(midday);
  expect(mumsPhone.parts.notifications.shown.at(-1).data.late).toBe(true);

  // The app restarts with the keychain locked: it keeps recording, and stays signed in.
  await stayUntil('13:00');
  restartInPocket();
  kidsPhone.parts.keychain.state = 'restarted';
  await walkTo('School');
  expect(kidsPhone.app.useSession.getState().status).toBe('signedIn');
  expect((await kidAsMumSees()).placeName).toBe('Pool');
  kidsPhone.parts.keychain.state = 'locked';
  await glanceAtApp();
  await stayUntil('13:15');
  await until(async () => expect((await kidAsMumSees()).placeName).toBe('School'));

  // Sharing off for an errand: nothing is recorded, and switching on elsewhere makes no alert.
  await stayUntil('15:00');
  await flipSwitch(false);
  expect([taskOf(kidsPhone, 'location'), taskOf(kidsPhone, 'geofencing')]).toEqual([undefined, undefined]);
  expect((await kidAsMumSees()).location).toBeNull();
  await walkTo('Pool');
  await stayUntil('16:00');
  await flipSwitch(true);
  await stayUntil('17:00');
  await walkTo('Home');
  await stayUntil('18:00');

  await runTask(mumsPhone, 'periodic');
  await runTask(mumsPhone, 'periodic');
  expect(alertsShown()).toEqual([
    ...midday,
    'Kid left Pool 13:02',
    'Kid arrived at School 13:09',
    'Kid left Pool 17:02',
    'Kid arrived at School 17:09',
    'Kid left School 17:12',
    'Kid arrived at Home 17:19',
  ]);
  expect(kidsPhone.parts.notifications.shown).toEqual([]);

  // The route has one hole, where sharing was off, and no point from inside it.
  const range = { from: new Date(at('07:00')).toISOString(), to: new Date(at('18:01')).toISOString() };
  const { points } = (await kid.api.get(`/members/${kid.id}/route`, { params: range })).data;
  const times = points.map(({ recordedAt }) => Date.parse(recordedAt));
  const holes = times
    .slice(1)
    .flatMap((end, index) => (end - times[index] > 12 * MINUTE + 30 * SECOND ? [[times[index], end]] : []));
  expect(holes).toHaveLength(1);
  expect(holes[0][0]).toBeLessThan(at('15:01'));
  expect(holes[0][1]).toBeGreaterThan(at('16:00'));
  expect(metresBetween(points.at(-1), HOME)).toBeLessThan(2);
}, 300_000);

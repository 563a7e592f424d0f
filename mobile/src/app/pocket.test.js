import { randomUUID } from 'node:crypto';
import { ANDROID_QUOTA_MS } from '@family/rules/location/captureBudget';
import { offsetBy } from '@family/rules/location/geo';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { Platform } from 'react-native';
import { setUpHousehold } from '../../testing/household';
import { carryTo, refreshApp, restart, runTask, taskOf } from '../../testing/system';
import { until } from '../../testing/until';

// A phone with no screen mounted, against the real server.

const home = setUpHousehold(() => ({
  ...require('../sync/location/arming'),
  ...require('../sync/location/jobBudget'),
}));
const isAndroid = Platform.OS === 'android';
const north = (metres, more) => ({ ...offsetBy({ lat: 35, lng: 135 }, metres), ...more });
const spotAlerts = (phone) => phone.parts.notifications.shown.filter(({ data }) => data?.kind === 'spot');
const kidSeenAt = async () => (await home.statusOf(home.kid)).location;

async function after(ms, phone, place) {
  await home.time.pass(ms);
  await carryTo(phone, place);
}

/** Opens the app, turns sharing on, and then loses the screen, as on a swipe-away. */
async function pocketedPhoneOf(member, place = north(5000)) {
  const phone = await home.phoneOf(member);
  phone.parts.location.place = place;
  const closeScreens = phone.app.runWithScreens();
  await phone.app.setSharing(true);
  await phone.app.refreshFences();
  await until(async () => expect((await home.statusOf(member)).location).not.toBeNull());
  await until(() => expect(phone.app.useConnection.getState().isLive).toBe(true));
  await phone.app.flushQueue();
  phone.setAppState('background');
  closeScreens();
  await carryTo(phone, place);
  return phone;
}

async function kidArrivesAtSchool() {
  await home.mum.api.post('/spots', { name: 'School', ...north(0) });
  await home.kid.api.patch('/me', { shareLocation: true });
  for (const metres of [900, 0]) {
    await home.time.pass(metres ? SECOND : 20 * MINUTE);
    await home.kid.api.post('/locations', {
      points: [north(metres, { accuracyM: 10, recordedAt: iso(home.time.now()) })],
    });
  }
}

async function expectOneArrivalForGood(phone) {
  await until(() => expect(spotAlerts(phone)).toHaveLength(1));
  await after(10 * MINUTE, phone, north(5300));
  await runTask(phone, 'periodic');
  expect(spotAlerts(phone)).toMatchObject([{ body: expect.stringContaining('Kid arrived at School') }]);
}

describe('a reader with no screen is shown an arrival once', () => {
  test('at once, while sharing keeps its code alive', async () => {
    const phone = await pocketedPhoneOf(home.mum);
    await kidArrivesAtSchool();
    await expectOneArrivalForGood(phone);
  });

  test('by its next run, which has no point to send, after the system has ended its code', async () => {
    const phone = await pocketedPhoneOf(home.mum);
    await after(6 * MINUTE, phone, north(5000));
    phone.kill();
    await kidArrivesAtSchool();
    const uploads = phone.radio.requests.filter((request) => request.endsWith('/locations')).length;
    expect(spotAlerts(phone)).toEqual([]);

    await runTask(phone, 'location', { data: { locations: [] } });
    expect(spotAlerts(phone)).toHaveLength(1);
    expect(phone.radio.requests.filter((request) => request.endsWith('/locations'))).toHaveLength(uploads);
    // A relaunched iPhone stays alive, so its socket opens. Android is about to end what it loaded.
    await until(() => expect(phone.app.useConnection.getState().isLive).toBe(!isAndroid));
    await expectOneArrivalForGood(phone);
  });

  test('by the periodic check or an app refresh, if it does not share', async () => {
    const phone = await home.phoneOf(home.mum);
    await phone.app.startPeriodicCheck();
    phone.kill();
    phone.setAppState('background');
    await kidArrivesAtSchool();
    await (isAndroid ? runTask(phone, 'periodic') : refreshApp(phone));
    expect(phone.app.useConnection.getState().isLive).toBe(false);
    await expectOneArrivalForGood(phone);
  });
});

test('a resting phone answers a request for a fresh fix, and each fix carries its speed if that is known', async () => {
  const phone = await pocketedPhoneOf(home.kid, north(0));
  expect((await kidSeenAt()).speedMps ?? null).toBeNull();
  await home.time.pass(3 * MINUTE);
  phone.parts.location.place = north(5, { speedMps: 1.26 });
  const sent = [];
  phone.app.http.interceptors.request.use((request) => {
    sent.push(...(request.data?.points ?? []));
    return request;
  });
  await home.mum.api.post('/location-requests', {});
  await until(async () => expect(home.time.now() - Date.parse((await kidSeenAt()).recordedAt)).toBeLessThan(MINUTE));
  expect(sent).toMatchObject([{ speedMps: 1.3 }]);
});

test("a short step across a spot's edge is sent with no geofence to prompt it", async () => {
  await home.mum.api.post('/spots', { name: 'School', ...north(0), radiusM: 200 });
  const phone = await pocketedPhoneOf(home.kid, north(215));
  phone.parts.tasks.registered.delete('wake-at-spots');
  await after(MINUTE, phone, north(190));
  await until(async () => expect((await home.statusOf(home.kid)).placeName).toBe('School'));
});

test('a geofence whose fix is slow has already quickened the pace', async () => {
  const phone = await pocketedPhoneOf(home.kid, north(0));
  await after(6 * MINUTE, phone, north(0));
  await after(SECOND, phone, north(0));
  expect(taskOf(phone, 'location').accuracy).toBe(3);
  let deliver;
  const isAsked = new Promise((resolve) => {
    Object.assign(phone.parts.location, {
      fixTakesMs: MINUTE,
      pause: () => new Promise((done) => resolve((deliver = done))),
    });
  });
  const leaving = after(SECOND, phone, north(200));
  await isAsked;
  expect(taskOf(phone, 'location').accuracy).toBe(4);
  deliver();
  await leaving;
});

test('a phone at rest that loses the internet still notices that it has left', async () => {
  const phone = await pocketedPhoneOf(home.kid, north(0));
  await after(6 * MINUTE, phone, north(0));
  phone.setSignal(false);
  await until(() => expect(taskOf(phone, 'location').accuracy).toBe(isAndroid ? 4 : 3));
  await after(4 * MINUTE, phone, north(900));
  expect(phone.app.getOperations('sharing.points')).toHaveLength(1);
});

test('the periodic check tops up reminders with no network', async () => {
  const start = iso(home.time.now() + HOUR);
  const plan = { type: 'plan', title: 'Swim', start, repeat: 'daily', alertMinutes: 10, assigneeIds: [home.kid.id] };
  await home.mum.api.put(`/entries/${randomUUID()}`, plan);
  const phone = await home.phoneOf(home.kid);
  await phone.app.startPeriodicCheck();
  await runTask(phone, 'periodic');
  const { scheduled } = phone.parts.notifications;
  expect(scheduled.size).toBe(60);

  phone.kill();
  phone.setSignal(false);
  scheduled.clear();
  await runTask(phone, 'periodic');
  expect(scheduled.size).toBe(60);
});

if (isAndroid) {
  test('after a restart it asks for a tap, once, and the family has the reason until the app is opened', async () => {
    const phone = await pocketedPhoneOf(home.kid, north(0));
    const { notifications } = phone.parts;
    restart(phone);
    for (let run = 0; run < 3; run += 1) {
      await notifications.showDue();
      await after(20 * MINUTE, phone, north(0));
    }
    expect(notifications.shown).toMatchObject([{ title: 'Tap to resume sharing' }]);
    expect(notifications.scheduled.size).toBe(0);
    await until(async () => expect((await home.statusOf(home.kid)).issue).toBe('notRunning'));

    phone.setAppState('active');
    phone.app.runWithScreens();
    await until(async () => expect((await home.statusOf(home.kid)).issue).toBeNull());
    await until(() => expect(notifications.tray.size).toBe(0));
    expect(phone.parts.location.foregroundService).not.toBeNull();
  });

  test('a server that has kept a job waiting gets no wait until it answers', async () => {
    const { app } = await home.phoneOf(home.kid);
    let answer;
    const exchange = new Promise((resolve) => (answer = resolve));
    const clock = jest.spyOn(globalThis, 'setTimeout').mockImplementationOnce((expire) => expire());
    await app.waitForServer(exchange);
    clock.mockClear();
    await app.waitForServer(exchange);
    expect(clock).not.toHaveBeenCalled();

    answer();
    await until(async () => {
      await app.waitForServer(Promise.resolve());
      expect(clock).toHaveBeenCalledWith(expect.any(Function), 4 * SECOND);
    });
    clock.mockRestore();
  });

  test('once the jobs have run ahead of their budget, fixes are gathered for longer', async () => {
    const phone = await pocketedPhoneOf(home.kid, north(0));
    await phone.app.charged(() => home.time.pass(ANDROID_QUOTA_MS / 3))();
    await after(SECOND, phone, north(300));
    expect(taskOf(phone, 'location').deferredUpdatesInterval).toBe(80 * SECOND);
  });
}

import { DAY, HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { setUpHousehold } from '../../../testing/household';
import { carryTo, runTask } from '../../../testing/system';
import { until } from '../../../testing/until';

const home = setUpHousehold(() => require('./recorder'));
const north = (metres) => offsetBy({ lat: 35, lng: 135 }, metres);
const position = ({ lat, lng }, timestamp) => ({
  coords: { latitude: lat, longitude: lng, accuracy: 12.34 },
  timestamp,
});
const buffered = (phone) => phone.app.getOperations('sharing.points').flatMap(({ payload }) => payload.rows);

let phone, startedAt, metres;

async function timesOnServer() {
  const params = { from: new Date(startedAt).toISOString(), to: new Date(home.time.now() + 10 * MINUTE).toISOString() };
  const { points } = (await home.kid.api.get(`/members/${home.kid.id}/route`, { params })).data;
  return points.map(({ recordedAt }) => Math.round((Date.parse(recordedAt) - startedAt) / (3 * MINUTE)));
}

/** One point each 3 minutes, which `timesOnServer` gives back as 1, 2, 3 and so on. */
async function walk(steps) {
  for (let step = 0; step < steps; step += 1) {
    await home.time.skipTo(startedAt + ((metres += 200) / 200) * 3 * MINUTE);
    await runTask(phone, 'location', { data: { locations: [position(north(metres), Date.now())] } });
  }
}

async function reconnect() {
  phone.setSignal(true);
  await phone.app.flushQueue();
  expect(buffered(phone)).toEqual([]);
}

beforeEach(async () => {
  await home.kid.api.post('/billing/purchase', {});
  phone = await home.phoneOf(home.kid);
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  phone.setAppState('background');
  [startedAt, metres] = [home.time.now(), 0];
});

test("a day of driving with no signal fits Android's storage, survives a kill and arrives whole", async () => {
  phone.setSignal(false);
  const FIXES_AN_HOUR = 1800;
  for (let hour = 0; hour < 23; hour += 1) {
    await home.time.skipTo(startedAt + (hour + 1) * HOUR);
    const locations = Array.from({ length: FIXES_AN_HOUR }, (_, index) =>
      position(north((metres += 60)), startedAt + hour * HOUR + (index + 0.5) * 2 * SECOND),
    );
    await runTask(phone, 'location', { data: { locations } });
  }
  phone.kill();
  await phone.launch();
  expect(buffered(phone)).toHaveLength(23 * FIXES_AN_HOUR);
  expect([...phone.parts.disk.items].flat().join('').length).toBeLessThan(2 * 1024 * 1024);

  const uploads = [];
  phone.app.http.interceptors.response.use((reply) => {
    if (reply.config.url === '/locations')
      uploads.push([JSON.parse(reply.config.data).points[0].recordedAt, reply.data.accepted]);
    return reply;
  });
  await reconnect();
  const starts = uploads.map(([start]) => start);
  expect(starts).toEqual([...starts].sort());
  expect(uploads.reduce((sum, [, accepted]) => sum + accepted, 0)).toBe(23 * FIXES_AN_HOUR);
});

test('a point over 24 hours old is never sent', async () => {
  phone.setSignal(false);
  await walk(2);
  phone.kill();
  await home.time.pass(DAY + MINUTE);
  await carryTo(phone, north(0));
  const sent = [];
  phone.app.http.interceptors.request.use((request) => {
    sent.push(...(request.data?.points ?? []));
    return request;
  });
  await reconnect();
  expect(sent).toMatchObject([{ lat: 35 }]);
});

test('a long outage keeps only its last day, in whole batches', async () => {
  phone.setSignal(false);
  for (let hour = 1; hour <= 30; hour += 1) {
    await home.time.skipTo(startedAt + hour * HOUR);
    const locations = Array.from({ length: 100 }, (_, index) =>
      position(north((metres += 60)), startedAt + (hour - index / 100) * HOUR),
    );
    await runTask(phone, 'location', { data: { locations } });
  }
  expect(buffered(phone).length).toBeGreaterThanOrEqual(2400);
  expect(buffered(phone).length).toBeLessThanOrEqual(2400 + 500);
});

test('a fix that the system hands over late keeps its own time', async () => {
  await home.time.skipTo(startedAt + 90 * MINUTE);
  await phone.app.pingServer();
  await runTask(phone, 'location', { data: { locations: [position(north(0), startedAt + 3 * MINUTE)] } });
  expect(await timesOnServer()).toEqual([1]);
});

test('a point is deleted only once acknowledged, and a lost reply doubles nothing', async () => {
  phone.setSignal(false);
  await walk(3);
  phone.kill();
  await phone.launch();
  phone.setSignal(true);
  phone.radio.loseNextReply(/locations/);
  await phone.app.flushQueue();
  expect(buffered(phone)).toHaveLength(3);
  await reconnect();
  expect(await timesOnServer()).toEqual([1, 2, 3]);
});

test('the screen and the task can record at once, while uploads go out', async () => {
  await home.time.pass(MINUTE);
  const stamps = Array.from({ length: 20 }, (_, index) => Date.now() - 40 * SECOND + index * SECOND);
  const runs = [];
  for (const [index, stamp] of stamps.entries()) {
    const place = north(index * 100);
    runs.push(runTask(phone, 'location', { data: { locations: [position(place, stamp)] } }));
    await phone.app.recordFixes([{ ...place, accuracyM: 12, stamp }]);
  }
  await Promise.all(runs);
  await reconnect();
  expect(await timesOnServer()).toHaveLength(stamps.length);
});

test('fixes that meet a full disk are saved by the next run', async () => {
  phone.parts.disk.isFull = true;
  await walk(2);
  phone.parts.disk.isFull = false;
  await walk(1);
  await until(async () => expect(await timesOnServer()).toEqual([1, 2, 3]));
});

test.each([
  ['1970', () => 0],
  ['last week', () => home.time.now() - 7 * DAY],
])(
  "a server's clock that falls back to %s is not believed, and the points wait until it is put right",
  async (_, wrong) => {
    await walk(1);
    await home.time.setServerClockOutBy(wrong() - home.time.now());
    await phone.app.pingServer();
    await walk(2);
    await phone.app.flushQueue();
    expect(Math.abs(phone.app.serverNow() - Date.now())).toBeLessThan(MINUTE);
    expect(phone.app.useConnection.getState().isServerClockBehind).toBe(true);
    expect(buffered(phone)).toHaveLength(2);

    await home.time.setServerClockOutBy(0);
    await reconnect();
    expect(await timesOnServer()).toEqual([1, 2, 3]);
  },
);

describe.each([
  ['3 hours fast', 3 * HOUR],
  ['3 hours slow', -3 * HOUR],
  ['3 days fast', 3 * DAY],
])('a phone clock that is %s', (_, error) => {
  test('is corrected, across a restart with no signal', async () => {
    home.time.setPhoneClockOutBy(error);
    await phone.app.pingServer();
    await walk(1);
    phone.setSignal(false);
    phone.kill();
    await walk(2);
    await reconnect();
    expect(await timesOnServer()).toEqual([1, 2, 3]);
  });

  test('loses nothing if it was set in the middle of an outage', async () => {
    phone.setSignal(false);
    await walk(2);
    home.time.setPhoneClockOutBy(error);
    await walk(2);
    await reconnect();
    await walk(1);
    await until(async () => expect(await timesOnServer()).toEqual([1, 2, 3, 4, 5]));
  });

  test('loses nothing if it was set right again before the signal came back', async () => {
    phone.setSignal(false);
    home.time.setPhoneClockOutBy(error);
    await walk(2);
    home.time.setPhoneClockOutBy(0);
    await walk(2);
    await reconnect();
    expect(await timesOnServer()).toEqual([1, 2, 3, 4]);
  });
});

import { offsetBy } from '@family/rules/location/geo';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { setUpHousehold } from '../../../testing/household';
import { carryTo, runTask, taskOf } from '../../../testing/system';
import { until } from '../../../testing/until';

const home = setUpHousehold(() => require('../../utils/time'));
const card = () => home.statusOf(home.kid);

let phone, end;

async function pauseForAnHour() {
  end = phone.app.pauseEnds(phone.app.serverNow()).hour;
  await phone.app.pauseSharing(end);
  await phone.app.flushQueue();
}

beforeEach(async () => {
  phone = await home.phoneOf(home.kid);
  await phone.app.startPeriodicCheck();
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
});

test('"until the morning" is the next 07:00', () => {
  const { localTime, pauseEnds } = phone.app;
  const at = (day, hour) =>
    localTime(Date.UTC(2030, 0, 15))
      .set({ day, hour, minute: 0 })
      .toMillis();
  expect(pauseEnds(at(15, 22)).morning).toBe(at(16, 7));
  expect(pauseEnds(at(16, 1)).morning).toBe(at(16, 7));
});

test('a pause stops capture, and a closed app asks for a tap at its end', async () => {
  await pauseForAnHour();
  expect(taskOf(phone, 'location')).toBeUndefined();
  expect(await card()).toMatchObject({ shareLocation: false, hiddenUntil: new Date(end).toISOString() });

  const { notifications } = phone.parts;
  phone.kill();
  phone.setAppState('background');
  await home.time.pass(HOUR / 2);
  await runTask(phone, 'periodic');
  await notifications.showDue();
  expect([notifications.shown, taskOf(phone, 'location')]).toEqual([[], undefined]);

  await home.time.pass(HOUR / 2 + MINUTE);
  await notifications.showDue();
  expect(notifications.shown).toMatchObject([{ title: 'Tap to resume sharing' }]);
  phone.setAppState('active');
  phone.app.runWithScreens();
  await until(async () => expect(await card()).toMatchObject({ shareLocation: true, hiddenUntil: null }));
  await until(() => expect(notifications.tray.size).toBe(0));
  await until(() => expect(taskOf(phone, 'location')).toBeDefined());
});

test('a pause that begins and ends offline resumes from the periodic check, and the server hears of both', async () => {
  phone.setSignal(false);
  await pauseForAnHour();
  await home.time.pass(HOUR + MINUTE);
  await runTask(phone, 'periodic');
  await carryTo(phone, offsetBy({ lat: 35, lng: 135 }, 100));
  expect(phone.app.getOperations('sharing.switch')).toHaveLength(2);

  phone.setSignal(true);
  await phone.app.flushQueue();
  expect(await card()).toMatchObject({ shareLocation: true, location: { accuracyM: 10 } });
});

test('a plain "off" on this phone cancels the return and its prompt', async () => {
  await pauseForAnHour();
  await phone.app.setSharing(false);
  expect(phone.parts.notifications.scheduled.size).toBe(0);
  await home.time.pass(2 * HOUR);
  await runTask(phone, 'periodic');
  expect(await card()).toMatchObject({ shareLocation: false, hiddenUntil: null });
});

test('an "off" from another device beats a return that the phone made without knowing of it', async () => {
  await pauseForAnHour();
  phone.setSignal(false);
  await home.time.pass(MINUTE);
  await (await home.server.signInAgain(home.kid)).api.patch('/me', { shareLocation: false });
  await home.time.pass(HOUR);
  await runTask(phone, 'periodic');
  await carryTo(phone, { lat: 35, lng: 135 });

  phone.setSignal(true);
  await phone.app.flushQueue();
  expect(await card()).toMatchObject({ shareLocation: false, location: null });
  await until(() => expect(taskOf(phone, 'location')).toBeUndefined());
  expect(phone.radio.requests).not.toContain('POST /api/locations');
});

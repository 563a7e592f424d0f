import { MINUTE } from '@family/rules/time/durations';
import { offsetBy } from '@family/rules/location/geo';
import { setUpHousehold } from '../../../testing/household';
import { carryTo, runTask, taskOf } from '../../../testing/system';
import { until } from '../../../testing/until';

const home = setUpHousehold(() => ({ ...require('../../api/signIn'), ...require('./recorder') }));
const uploadsOf = (phone) => phone.radio.requests.filter((request) => request.endsWith('/locations'));

let metres = 0;

async function move(phone) {
  await home.time.pass(2 * MINUTE);
  await carryTo(phone, offsetBy({ lat: 35, lng: 135 }, (metres += 300)));
}

async function sharingPhoneOf(member) {
  const phone = await home.phoneOf(member);
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  return phone;
}

test('nothing is captured until the member agrees', async () => {
  const phone = await home.phoneOf(home.kid);
  await move(phone);
  expect(phone.parts.tasks.registered.size).toBe(0);
  expect(uploadsOf(phone)).toEqual([]);
});

test('"off" stops capture at once while offline, discards the buffer, and holds across a restart', async () => {
  const phone = await sharingPhoneOf(home.kid);
  phone.setSignal(false);
  await move(phone);
  expect(phone.app.getOperations('sharing.points')).toHaveLength(1);

  await phone.app.setSharing(false);
  expect(phone.parts.tasks.registered.size).toBe(0);
  phone.kill();
  await phone.launch();
  expect(phone.app.getOperations()).toMatchObject([{ payload: { shareLocation: false } }]);

  // The server still says "on" when the phone returns, which must not start capture again.
  phone.setSignal(true);
  await phone.app.refreshMe();
  await phone.app.flushQueue();
  expect(phone.parts.tasks.registered.size).toBe(0);
  expect((await home.statusOf(home.kid)).shareLocation).toBe(false);
  expect(uploadsOf(phone)).toEqual([]);
});

test('"off" reports an unsent journey that it erases, and says nothing of a phone that stayed put', async () => {
  const phone = await sharingPhoneOf(home.kid);
  phone.setSignal(false);
  await move(phone);
  expect(await phone.app.setSharing(false)).toEqual({ lostJourneyFrom: null });

  await phone.app.setSharing(true);
  await move(phone);
  const setOutAt = home.time.now();
  await move(phone);
  const { lostJourneyFrom } = await phone.app.setSharing(false);
  expect(Math.abs(lostJourneyFrom - setOutAt)).toBeLessThan(MINUTE);
});

test('an "on" that was delayed on its way does not undo a later "off", though the clock was set back between', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.setSignal(false);
  await phone.app.setSharing(true);
  const [{ payload: delayed }] = phone.app.getOperations('sharing.switch');
  home.time.setPhoneClockOutBy(-MINUTE);
  await phone.app.setSharing(false);
  await home.time.pass(MINUTE);
  phone.setSignal(true);
  await phone.app.flushQueue();
  await home.kid.api.patch('/me', delayed);
  expect((await home.statusOf(home.kid)).shareLocation).toBe(false);
});

test('a newly paired phone begins at the permission step, with sharing off', async () => {
  const { member } = (await home.mum.api.post('/members', { nickname: 'Pip', character: 1 })).data;
  async function pair() {
    const { code } = (await home.mum.api.post(`/members/${member.id}/pairing`, {})).data;
    const phone = await home.phoneOf(await home.server.signUp());
    await phone.app.pair({ code, serverUrl: phone.radio.url });
    await phone.app.refreshMe();
    return phone;
  }
  const lost = await pair();
  await lost.app.setSharing(true);
  await lost.app.flushQueue();

  const phone = await pair();
  expect(phone.app.useSession.getState()).toMatchObject({ consentDue: true, familyId: home.mum.family.id });
  await move(phone);
  expect([taskOf(phone, 'location'), uploadsOf(phone)]).toEqual([undefined, []]);
  expect((await home.statusOf(member)).shareLocation).toBe(false);
});

test('points recorded after turning sharing on offline count', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.setSignal(false);
  await phone.app.setSharing(true);
  await move(phone);
  await home.time.pass(20 * MINUTE);
  phone.setSignal(true);
  await phone.app.flushQueue();
  expect((await home.statusOf(home.kid)).location).toMatchObject({ accuracyM: 10 });
});

test('one device reports: the other is refused once, keeps quiet, and can take over', async () => {
  const old = await sharingPhoneOf(home.kid);
  await home.time.pass(MINUTE);
  await sharingPhoneOf(await home.server.signInAgain(home.kid));
  // Not by a task, whose socket could hear of it first.
  await old.app.recordFixes([{ lat: 35, lng: 135, accuracyM: 10, stamp: Date.now() }]);
  await old.app.flushQueue();
  await until(() => expect(taskOf(old, 'location')).toBeUndefined());
  expect(old.app.useSharingState.getState().reporting).toBe('elsewhere');
  expect(old.app.getOperations()).toEqual([]);
  expect(uploadsOf(old)).toHaveLength(1);

  await old.app.shareFromHere();
  await move(old);
  await until(async () => expect((await home.statusOf(home.kid)).location).not.toBeNull());
});

test.each([
  ['its next upload', move],
  ['the periodic check', (phone) => runTask(phone, 'periodic')],
])('a phone in a pocket learns from %s that sharing was turned off elsewhere', async (_, wake) => {
  const phone = await sharingPhoneOf(home.kid);
  await phone.app.startPeriodicCheck();
  phone.kill();
  phone.setAppState('background');
  await (await home.server.signInAgain(home.kid)).api.patch('/me', { shareLocation: false });
  await wake(phone);
  await until(() => expect(taskOf(phone, 'location')).toBeUndefined());
});

test('signing out stops every task', async () => {
  const phone = await sharingPhoneOf(home.kid);
  await phone.app.startPeriodicCheck();
  await phone.app.endSession();
  expect(phone.parts.tasks.registered.size).toBe(0);
});

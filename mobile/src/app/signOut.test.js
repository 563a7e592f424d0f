import { setUpHousehold } from '../../testing/household';
import { runTask } from '../../testing/system';
import { until } from '../../testing/until';

const home = setUpHousehold();
const expectSignedOut = (member) => expect(member.api.get('/me')).rejects.toMatchObject({ status: 401 });

let phone;

beforeEach(async () => {
  phone = await home.phoneOf(home.kid);
  await phone.app.startPeriodicCheck();
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
});

test('online, the server ends the sign-in at once, and nothing stays on the phone', async () => {
  await phone.app.signOut();
  await expectSignedOut(home.kid);
  expect([phone.parts.keychain.items.size, phone.parts.tasks.registered.size]).toEqual([0, 0]);
  await until(() => expect(phone.parts.imageCaches.cleared).toEqual(expect.arrayContaining(['disk', 'memory'])));
});

test('offline, an "off" and the sign-out reach the server later, through a kill and a lost reply', async () => {
  phone.setSignal(false);
  await phone.app.setSharing(false);
  await phone.app.signOut();
  expect(phone.app.useSession.getState().status).toBe('signedOut');
  expect([...phone.parts.disk.items.values()].join()).not.toContain(home.kid.token);
  phone.kill();

  phone.setSignal(true);
  phone.radio.loseNextReply(/sign-out/);
  await runTask(phone, 'periodic');
  expect((await home.statusOf(home.kid)).shareLocation).toBe(false);
  await expectSignedOut(home.kid);
  await runTask(phone, 'periodic');
  await until(() => expect([phone.parts.keychain.items.size, phone.parts.tasks.registered.size]).toEqual([0, 0]));
});

test('after an offline sign-out, a new sign-in is not told that another device shares', async () => {
  phone.app.runWithScreens();
  phone.setSignal(false);
  await phone.app.signOut();
  phone.radio.hasSignal = true;
  const again = await home.server.signInAgain(home.kid);
  await phone.signIn(again);
  await until(() => expect(phone.app.cachedMe().user).toMatchObject({ shareLocation: true, reporting: 'nowhere' }));
  await expectSignedOut(home.kid);
  expect(phone.app.useSession.getState().token).toBe(again.token);
});

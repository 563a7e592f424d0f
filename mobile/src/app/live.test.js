import { setUpHousehold } from '../../testing/household';
import { taskOf } from '../../testing/system';
import { until } from '../../testing/until';

const home = setUpHousehold(() => require('../device/network'));

async function livePhoneOf(member) {
  const phone = await home.phoneOf(member);
  await phone.goLive();
  return phone;
}

const stored = (phone) => [...phone.parts.disk.items.values()].join();

test('the app starts from its saved cache with no network', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.app.persistQueries();
  phone.setSignal(false);
  await expect(phone.app.refreshMe()).rejects.toMatchObject({ status: 0, code: 'offline' });
  await until(() => expect(stored(phone)).toContain('The Parks'));

  phone.kill();
  await phone.launch();
  await phone.app.restoreQueries();
  expect(phone.app.useSession.getState()).toMatchObject({ status: 'signedIn', familyId: home.kid.family.id });
  expect(phone.app.cachedMe().family.name).toBe('The Parks');
  expect(stored(phone)).not.toContain(home.kid.token);
});

test('a lost connection shows as offline, and its return catches up', async () => {
  const phone = await livePhoneOf(home.kid);
  phone.radio.hasSignal = false;
  phone.radio.dropConnections();
  await until(() => expect(phone.app.useConnection.getState().offline).toBe(true));

  await home.mum.api.patch('/family', { name: 'The Larks' });
  phone.radio.hasSignal = true;
  await until(() => expect(phone.app.cachedMe().family.name).toBe('The Larks'));
  await until(() => expect(phone.app.useConnection.getState().offline).toBe(false));
});

test('a network that repeats its state causes no calls', async () => {
  const phone = await home.phoneOf(home.kid);
  const listener = jest.fn();
  phone.app.onNetworkChange(listener);
  [true, true, false, false, true].forEach(phone.setSignal);
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('a removed member stops sharing at once, and their phone forgets the family', async () => {
  const phone = await livePhoneOf(home.kid);
  phone.app.persistQueries();
  await phone.app.setSharing(true);
  await phone.app.flushQueue();
  await until(() => expect(stored(phone)).toContain('The Parks'));

  await home.mum.api.delete(`/members/${home.kid.id}`);
  await until(() => {
    expect(phone.app.useSession.getState()).toMatchObject({ status: 'signedIn', familyId: null });
    expect(taskOf(phone, 'location')).toBeUndefined();
    expect(stored(phone)).not.toContain('The Parks');
  });
});

test('a sign-in that is ended elsewhere returns the open app to Welcome', async () => {
  const phone = await livePhoneOf(home.kid);
  await home.kid.api.post('/auth/sign-out', {});
  await until(() => expect(phone.app.useSession.getState().status).toBe('signedOut'));
  expect(phone.app.cachedMe()).toBeUndefined();
});

test('the permission step is due after joining, and not after signing in to a family', async () => {
  expect((await home.phoneOf(home.kid)).app.useSession.getState().consentDue).toBe(false);

  const phone = await home.phoneOf(await home.server.signUp());
  const profile = { inviteCode: home.mum.family.inviteCode, nickname: 'Gran', character: 2 };
  phone.app.storeMe((await phone.app.http.post('/families/join', profile)).data);
  expect(phone.app.useSession.getState()).toMatchObject({ consentDue: true, familyId: home.mum.family.id });
});

test('changing the server signs out, so the token never goes to another', async () => {
  const { app } = await home.phoneOf(home.kid);
  await app.setServerUrl(home.server.url);
  await expect(app.http.get('/me')).rejects.toMatchObject({ status: 401 });
});

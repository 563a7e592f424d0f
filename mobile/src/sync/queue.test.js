import { setUpHousehold } from '../../testing/household';
import { until } from '../../testing/until';

let finishUpload;

// Making a spot stands in for any write: the server then shows what arrived, and in what order.
const home = setUpHousehold(() => {
  const { http } = require('../api/client');
  const { defineOperation } = require('./queue');
  defineOperation('spot', { send: (name) => http.post('/spots', { name, lat: 35, lng: 135 }) });
  defineOperation('upload', {
    lane: 'slow',
    send: (_, { onProgress, signal }) =>
      new Promise((resolve, reject) => {
        onProgress(0.5);
        finishUpload = resolve;
        signal.addEventListener('abort', () => reject(new Error('Cancelled')));
      }),
  });
  return { ...require('../api/ApiError'), ...require('../stores/familyStorage') };
});

const spotsOf = async (member) => (await member.api.get('/spots')).data.spots.map(({ name }) => name);
const queuedKeys = (phone) => [...phone.parts.disk.items.keys()].filter((key) => key.includes('/queue/'));

async function phoneWithUnsent(member, ...names) {
  const phone = await home.phoneOf(member);
  phone.setSignal(false);
  for (const name of names) await phone.app.enqueue('spot', name);
  await phone.app.flushQueue();
  return phone;
}

test('writes made offline survive a kill, one key each, and go out in order even if the clock is set back', async () => {
  const phone = await phoneWithUnsent(home.kid, 'First');
  expect(phone.app.useConnection.getState().offline).toBe(true);
  phone.kill();
  home.time.setPhoneClockOutBy(-3_600_000);
  await phone.launch();
  await Promise.all([phone.app.enqueue('spot', 'Second'), phone.app.enqueue('spot', 'Third')]);
  expect(queuedKeys(phone)).toHaveLength(3);

  phone.setSignal(true);
  await Promise.all([phone.app.flushQueue(), phone.app.flushQueue()]);
  expect(await spotsOf(home.kid)).toEqual(['First', 'Second', 'Third']);
  expect(queuedKeys(phone)).toEqual([]);
  expect(phone.app.useConnection.getState().offline).toBe(false);
});

test('a network failure is retried with no prompting', async () => {
  const phone = await phoneWithUnsent(home.kid, 'Home');
  phone.setSignal(true);
  await until(async () => expect(await spotsOf(home.kid)).toEqual(['Home']));
});

test('a write that cannot reach the disk is refused, and never sent', async () => {
  const phone = await home.phoneOf(home.kid);
  phone.parts.disk.isFull = true;
  await expect(phone.app.enqueue('spot', 'Home')).rejects.toThrow(/full/);
  await phone.app.flushQueue();
  expect(await spotsOf(home.kid)).toEqual([]);
});

test('a refused write blocks nothing, stays failed across a restart, and can be retried or discarded', async () => {
  const phone = await phoneWithUnsent(home.kid, '', 'A', 'B', 'C', 'D');
  phone.setSignal(true);
  await phone.app.flushQueue();
  phone.kill();
  await phone.launch();
  const [nameless, overLimit] = phone.app.getOperations('spot');
  expect(nameless).toMatchObject({ status: 'failed', error: { status: 400 } });
  expect(overLimit).toMatchObject({ status: 'failed', error: { code: 'spot_limit' } });

  await home.kid.api.post('/billing/purchase', {});
  await phone.app.retryOperation(overLimit.id);
  await phone.app.discardOperation(nameless.id);
  await phone.app.flushQueue();
  expect(await spotsOf(home.kid)).toEqual(['A', 'B', 'C', 'D']);
  expect(queuedKeys(phone)).toEqual([]);
});

test.each([
  [{ status: 429 }, true],
  [{ status: 503 }, true],
  [{ status: 404, code: 'unexpected' }, true],
  [{ status: 413, code: 'unexpected' }, false],
  [{ status: 404, code: 'not_found' }, false],
])('%j is worth retrying: %s', async (answer, isTemporary) => {
  const { app } = await home.phoneOf(home.kid);
  expect(new app.ApiError(answer).isTemporary).toBe(isTemporary);
});

test('a slow upload shows its progress, holds up no other lane, and can be cancelled', async () => {
  const { app } = await home.phoneOf(home.kid);
  const first = await app.enqueue('upload', {});
  const second = await app.enqueue('upload', {});
  await app.enqueue('spot', 'Home');
  await app.setSharing(true);
  await app.flushQueue(['changes', 'location']);
  expect(await spotsOf(home.kid)).toEqual(['Home']);
  expect((await home.statusOf(home.kid)).shareLocation).toBe(true);
  expect(app.getOperations()).toMatchObject([{ status: 'sending', progress: 0.5 }, { status: 'pending' }]);

  await app.discardOperation(first.id);
  await until(() => expect(app.getOperations()).toMatchObject([{ id: second.id, status: 'sending' }]));
  finishUpload();
  await until(() => expect(app.getOperations()).toEqual([]));
});

test('a 401 signs out, and keeps the queue for that account alone', async () => {
  const phone = await phoneWithUnsent(home.kid, 'Den');
  await home.kid.api.post('/auth/sign-out', {});
  phone.setSignal(true);
  await phone.app.flushQueue();
  expect(phone.app.useSession.getState().status).toBe('signedOut');
  expect(phone.parts.keychain.items.size).toBe(0);

  await phone.signIn(home.mum);
  await phone.app.flushQueue();
  expect(await spotsOf(home.mum)).toEqual([]);
  await phone.app.endSession();

  await phone.signIn(await home.server.signInAgain(home.kid));
  await phone.app.flushQueue();
  expect(await spotsOf(home.mum)).toEqual(['Den']);
});

test('what was queued for one family never reaches another', async () => {
  const phone = await phoneWithUnsent(home.kid, 'Den');
  const [neighbour] = await home.server.createFamily('Neighbour');
  await home.kid.api.delete(`/members/${home.kid.id}`);
  await home.kid.api.post('/families/join', { inviteCode: neighbour.family.inviteCode, nickname: 'Kid', character: 1 });

  phone.setSignal(true);
  await phone.app.flushQueue();
  await until(() => expect(queuedKeys(phone)).toEqual([]));
  expect(phone.app.useSession.getState().familyId).toBe(neighbour.family.id);
  expect(await spotsOf(neighbour)).toEqual([]);
});

test('signing out clears unsent work, even when a 401 got there first', async () => {
  const phone = await phoneWithUnsent(home.kid, 'Den');
  const forgotten = jest.fn();
  phone.app.onFamilyForgotten(forgotten);
  await phone.app.expireSession(home.kid.token);
  await phone.app.endSession();
  expect(forgotten.mock.calls).toMatchObject([[{ keepsQueue: true }], [{ keepsQueue: false }]]);
  expect([...phone.parts.disk.items.keys()].sort()).toEqual(['clock', 'session']);
});

describe('a write that keeps getting a 500', () => {
  async function phoneWithFault(answer) {
    const phone = await home.phoneOf(home.kid);
    const fault = { isOn: true };
    phone.app.defineOperation('faulty', {
      send: async (name) => {
        if (fault.isOn) throw new phone.app.ApiError(answer);
        await phone.app.http.post('/spots', { name, lat: 35, lng: 135 });
      },
    });
    return { phone, app: phone.app, fault };
  }

  async function tryThrice(app) {
    for (let count = 0; count < 3; count += 1) await app.flushQueue();
  }

  test.each([
    ['by the member', (app, { id }) => app.retryOperation(id)],
    ['by itself, later', () => home.time.pass(5 * 60_000)],
  ])('steps aside while the server is well, and is tried again %s', async (_, retry) => {
    const { app, fault } = await phoneWithFault({ status: 500, code: 'internal' });
    const stuck = await app.enqueue('faulty', 'Stuck');
    await app.enqueue('spot', 'Behind');
    await tryThrice(app);
    expect(await spotsOf(home.kid)).toEqual(['Behind']);
    expect(app.getOperations()).toMatchObject([{ status: 'failed', error: { code: 'stuck' } }]);

    fault.isOn = false;
    await retry(app, stuck);
    await app.flushQueue();
    expect([await spotsOf(home.kid), app.getOperations()]).toEqual([['Behind', 'Stuck'], []]);
  });

  test.each([
    ['the server is down', { status: 502, code: 'unexpected' }, false],
    ['the server is busy', { status: 503, code: 'unavailable' }, true],
  ])('keeps its place while %s', async (_, answer, hasSignal) => {
    const { phone, app } = await phoneWithFault(answer);
    phone.setSignal(hasSignal);
    await app.enqueue('faulty', 'First');
    await app.enqueue('spot', 'Second');
    await tryThrice(app);
    expect(app.getOperations().map(({ status }) => status)).toEqual(['pending', 'pending']);
  });
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { startTestApp } from '../../testing/testApp.js';
import { HOME, familyWithHome, fixAt, walk } from '../../testing/walking.js';
import { choose, quietNow, told } from '../../testing/warnings.js';
import { inFamilyTransaction } from '../transactions.js';
import { eraseAlertsQuoting } from './inbox.js';
import { raiseAlert, repeatAlert } from './raise.js';
import { listReceipts } from './receipts.js';

const server = await startTestApp();
after(() => server.close());

const inFamilyOf = ({ familyId }, work) => inFamilyTransaction(server.context, familyId, work);
const helpFor = ({ id }) => ({ key: id, data: { kind: 'checkIn', type: 'help', userId: id, checkInId: id } });
const silenceOf = async (reader) => (await reader.inbox('spot')).map(({ data }) => data.silent);

test('one key tells each reader with a phone once, and nothing is pushed if the cause is rolled back', async () => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  await mum.addMember('Pip');
  const heard = await server.listen(mum);
  const failing = (transaction) => raiseAlert(transaction, helpFor(kid)).then(() => Promise.reject(new Error('No')));
  await assert.rejects(inFamilyOf(mum, failing), /No/);

  const raise = () => inFamilyOf(mum, (transaction) => raiseAlert(transaction, helpFor(kid)));
  const rows = (await Promise.all([raise(), raise()])).flat();
  assert.deepEqual(
    rows.map(({ userId }) => userId),
    [mum.id],
  );
  assert.equal(heard.filter(({ event }) => event === 'push').length, 1);
});

test('a repeat sounds again from one inbox row, keeps its receipt, and goes with what it quotes', async () => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const [{ id }] = await inFamilyOf(mum, (transaction) => raiseAlert(transaction, helpFor(kid)));
  const receivedAt = async () => (await listReceipts(server.context.db.read, 'checkIn', kid.id))[0].receivedAt;
  assert.equal(await receivedAt(), null);
  await mum.ok('POST', '/notifications/acknowledge', { throughId: id });
  await inFamilyOf(mum, (transaction) => repeatAlert(transaction, 'checkIn', kid.id));

  assert.ok((await receivedAt()) > 0);
  assert.deepEqual(await told(mum, 'checkIn'), ['Kid needs help']);
  assert.equal((await mum.ok('GET', '/notifications/unacknowledged')).notifications.length, 1);
  await inFamilyOf(mum, (transaction) => eraseAlertsQuoting(transaction, [kid.id]));
  assert.deepEqual(await told(mum, 'checkIn'), []);
});

test('"only Kid, only Home, only arrivals" is one reader\'s choice, and covers later spots', async () => {
  const [mum, kid, dad] = await server.family('Mum', 'Kid', 'Dad');
  const home = await mum.addSpot({ name: 'Home', ...HOME });
  await choose(mum, { crossing: { wanted: false } });
  const only = { crossing: { memberId: kid.id, spotId: home.id, type: 'arrive', wanted: true } };
  assert.deepEqual(await choose(mum, only), await choose(mum, only));
  await mum.addSpot({ name: 'Street', ...HOME, radiusM: 300 });
  await walk(kid, 900, 0, 900);
  await walk(dad, 900, 0);
  assert.deepEqual(await told(mum, 'spot'), ['Kid arrived at Home hh:mm']);
  assert.equal((await told(dad, 'spot')).length, 4);
});

test("a choice that names another family's member or spot, or odd hours, is refused", async () => {
  const { parent } = await familyWithHome(server);
  const { child, home } = await familyWithHome(server);
  for (const change of [
    { crossing: { memberId: child.id, wanted: false } },
    { crossing: { spotId: home.id, wanted: false } },
    { silence: { memberId: child.id, hours: 3 } },
    { quietHours: { from: '22:00', until: '22:00', timeZone: 'UTC' } },
    { quietHours: { from: '24:00', until: '07:00', timeZone: 'UTC' } },
  ]) {
    assert.equal((await parent.call('PATCH', '/alert-choices', change)).status, 400);
  }
});

test('quiet hours make a routine alert silent, also one that is only collected in them', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  await choose(parent, quietNow(server));
  await walk(child, 0, 900);
  assert.deepEqual(await silenceOf(parent), [false, true]);
  const { notifications } = await parent.ok('GET', '/notifications/unacknowledged');
  assert.deepEqual(
    notifications.slice(-2).map(({ data }) => data.silent),
    [true, true],
  );
});

test('a crossing that the reader has just made too is silent', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900);
  await walk(parent, 900, 0);
  await walk(child, 0, 900);
  assert.deepEqual(await silenceOf(parent), [true, false]);
});

test('a backlog gives one delayed alert for a spot, which counts the rest', async () => {
  const { parent, child } = await familyWithHome(server);
  const start = server.now();
  server.advance(3 * HOUR);
  await child.upload([600, 0, 600, 0].map((metres, index) => fixAt(metres, start + (index + 1) * 20 * MINUTE)));
  const alerts = (await parent.inbox('spot')).map(({ title, data }) => [title, data.type, data.late, data.more]);
  assert.deepEqual(alerts, [['Home (delayed)', 'arrive', true, 2]]);
});

test("what is read on one device is read on all, and nobody can read another's", async () => {
  const { parent, child } = await familyWithHome(server);
  const tablet = await parent.signInAgain();
  await walk(child, 900, 0, 900);
  const heard = await server.listen(tablet);
  const unread = await tablet.ok('GET', '/notifications/unread');
  const [departure, arrival] = unread.ids;
  await child.ok('POST', '/notifications/read', { throughId: departure });
  assert.equal((await parent.ok('POST', '/notifications/read', { ids: [arrival] })).count, unread.count - 1);
  assert.deepEqual(heard, [{ event: 'changed', payload: { topics: ['inbox'] } }]);

  await parent.ok('POST', '/notifications/read', { throughId: arrival });
  assert.deepEqual(await tablet.ok('GET', '/notifications/unread'), { count: 1, ids: [departure] });
  assert.deepEqual(
    (await tablet.inbox('spot')).map(({ read }) => read),
    [true, false],
  );
});

test('a test alert reaches its sender alone, once, through every toggle and quiet hours', async () => {
  const { parent, child } = await familyWithHome(server);
  await choose(parent, quietNow(server));
  for (const id of ['same', 'same']) await parent.ok('POST', '/notifications/test', { id });
  assert.deepEqual(
    (await parent.inbox('test')).map(({ data }) => data.silent),
    [false],
  );
  assert.deepEqual(await child.inbox('test'), []);
});

import assert from 'node:assert/strict';
import { syncBuiltinESMExports } from 'node:module';
import { after, test } from 'node:test';
import timers from 'node:timers/promises';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';
import { eventTypes, familyWithHome, walk } from '../../testing/walking.js';

const server = await startTestApp();
after(() => server.close());

const waiting = async (client) =>
  (await client.upload([])).notifications.filter(({ data }) => data.kind === 'spot').map(({ data }) => data.type);

test('each sign-in acknowledges for itself, from its own start', async () => {
  const { parent: phone, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  const tab = await phone.signInAgain();
  await walk(child, 900);

  const { notifications } = await tab.ok('GET', '/notifications/unacknowledged');
  assert.deepEqual(
    notifications.map(({ data }) => data.type),
    ['depart'],
  );
  await tab.ok('POST', '/notifications/acknowledge', { throughId: notifications[0].id });
  assert.deepEqual((await tab.ok('GET', '/notifications/unacknowledged')).notifications, []);
  assert.deepEqual(await waiting(phone), ['arrive', 'depart']);
});

test('acknowledging an id that does not exist yet silences nothing later', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/notifications/acknowledge', { throughId: '999999999' });
  await walk(child, 900, 0);
  assert.deepEqual(await waiting(parent), ['arrive']);
});

test('a failing push is retried three times and dropped, and the log and inbox keep it', async (t) => {
  const { parent, child } = await familyWithHome(server);
  const send = t.mock.method(server.context.pushSender, 'send', () => Promise.reject(new Error('unreachable')));
  const { setTimeout: sleep } = timers;
  const hurried = t.mock.method(timers, 'setTimeout', () => sleep(1));
  syncBuiltinESMExports();
  t.after(() => {
    hurried.mock.restore();
    syncBuiltinESMExports();
  });
  const warn = t.mock.method(server.context.log, 'warn', () => undefined);
  await walk(child, 900, 0);
  await until(
    () => warn.mock.calls.some((call) => call.arguments[1] === 'a push was dropped'),
    'the push to be dropped',
  );
  assert.equal(send.mock.callCount(), 4);
  assert.deepEqual([await eventTypes(parent, child), await waiting(parent)], [['arrive'], ['arrive']]);
});

test('a push token belongs to whoever registered it last, and ends with that sign-in', async () => {
  const members = await server.family('A', 'B');
  for (const member of members) await member.ok('PUT', '/me/push-token', { token: 'device' });
  const stored = () => server.context.db.read.selectFrom('pushTokens').select(['token', 'userId']).execute();
  await members[0].ok('POST', '/auth/sign-out');
  assert.deepEqual(await stored(), [{ token: 'device', userId: members[1].id }]);
  await members[1].ok('POST', '/auth/sign-out');
  assert.deepEqual(await stored(), []);
});

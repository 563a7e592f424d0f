import assert from 'node:assert/strict';
import { test } from 'node:test';
import lodash from 'lodash';
import { hashPassword } from '../services/accounts/passwords.js';
import { untilHealthIs } from '../testing/health.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { startTestApp } from '../testing/testApp.js';
import { until } from '../testing/until.js';
import { fixAt } from '../testing/walking.js';

/** A server whose writes stand still, as on a disk that has stalled, until `resume` is called. */
async function startStalled(t) {
  const server = await startTestApp();
  const [member] = await server.family('Mum');
  const { db } = server.context;
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  t.after(() => (resume(), server.close()));
  await new Promise((stalled) =>
    db.write(async (tx) => {
      await tx.updateTable('families').set({ name: 'Locked' }).execute();
      stalled();
      await resumed;
    }),
  );
  return { server, member, resume };
}

/** Sends `count` requests at once, within the process. `statuses` fills as they are answered. */
function flood({ server: { app }, token }, count, request) {
  const statuses = [];
  const send = async () => {
    const { statusCode } = await app.inject({ ...request, headers: { authorization: `Bearer ${token}` } });
    statuses.push(statusCode);
  };
  return { statuses, answered: Promise.all(lodash.times(count, send)) };
}

test('while writes are stalled, only so many wait: the rest get 503 at once, and reads go on', async (t) => {
  const { server, member, resume } = await startStalled(t);
  const { statuses, answered } = flood(member, 1000, { method: 'PATCH', url: '/api/me', body: { nickname: 'Mama' } });

  await until(() => statuses.length >= 490, 'the refusals');
  assert.deepEqual(lodash.uniq(statuses), [503]);
  await member.ok('GET', '/status');
  assert.equal((await server.nobody.call('GET', '/health')).status, 503);

  resume();
  await answered;
  assert.deepEqual(lodash.uniq(statuses), [503, 200]);
  await untilHealthIs(server, 200);
});

test('while uploads are stalled, only so many points wait', async (t) => {
  const { server, member, resume } = await startStalled(t);
  const points = lodash.times(500, (index) => fixAt(index, server.now() + index));
  const { statuses, answered } = flood(member, 200, { method: 'POST', url: '/api/locations', body: { points } });

  await until(() => statuses.length >= 80, 'the refusals');
  assert.deepEqual(lodash.uniq(statuses), [503]);

  resume();
  await answered;
  assert.deepEqual(lodash.uniq(statuses), [503, 200]);
});

test('the health check says so when the database stops answering', async (t) => {
  const { server, resume } = await startStalled(t);
  // On PostgreSQL a lock holds up only those who want it, so fill every place with them.
  const waiting = lodash.times(6, () =>
    server.context.db.write((tx) => tx.updateTable('families').set({ name: 'Next' }).execute()),
  );
  assert.deepEqual(await server.nobody.refusal('GET', '/health'), [503, 'unavailable']);
  resume();
  await Promise.allSettled(waiting);
  await untilHealthIs(server, 200);
});

test('only so many passwords wait to be hashed', async () => {
  const results = await Promise.allSettled(lodash.times(300, () => hashPassword('correct horse')));
  assert.deepEqual(
    lodash.countBy(results, ({ reason }) => reason?.status ?? 'hashed'),
    { hashed: 102, 503: 198 },
  );
  assert.match(await hashPassword('correct horse'), /^\$argon2id\$/);
});

test('one sign-in that calls too fast gets 429, and its family does not', async (t) => {
  const server = await startTestApp({ RATE_LIMIT_FACTOR: '1' });
  t.after(() => server.close());
  const [parent, child] = await server.family('Mum', 'Kid');
  const { statuses, answered } = flood(child, 650, { url: '/api/spots' });
  await answered;
  assert.deepEqual(lodash.countBy(statuses), { 200: 600, 429: 50 });
  const { body, headers } = await child.call('GET', '/spots');
  assert.deepEqual([body.error.code, headers['retry-after'] > 0], ['too_fast', true]);
  await parent.ok('GET', '/spots');
});

test('one sign-in can hold only so many sockets', async (t) => {
  const server = await startServerProcess();
  t.after(() => server.close());
  const [parent, child] = await server.family('Mum', 'Kid');
  for (let count = 0; count < 20; count++) await server.listen(child);
  await assert.rejects(server.listen(child), /unavailable/);
  assert.ok((await server.listen(parent)).socket.connected);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, SECOND } from '@family/rules/time/durations';
import lodash from 'lodash';
import { startTestApp } from '../../testing/testApp.js';
import { readPointsOf } from '../../testing/traces.js';
import { eventTypes, familyWithHome, fixAt, routePath, walk } from '../../testing/walking.js';
import { cleanUp } from './cleanup.js';

const server = await startTestApp();
after(() => server.close());

/** How many of the member's points, events and alerts the database holds. */
async function stored({ id }) {
  const { read } = server.context.db;
  const rows = await Promise.all([
    readPointsOf(server.context, { id }),
    read.selectFrom('spotEvents').selectAll().where('userId', '=', id).execute(),
    read.selectFrom('notifications').selectAll().where('aboutUserId', '=', id).where('title', '=', 'Home').execute(),
  ]);
  return rows.map(({ length }) => length);
}

test('acceptance 6: on the free tier, what was recorded 4 days ago leaves the log and the database', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  server.advance(2 * DAY);
  await walk(child, 900, 950);
  server.advance(2 * DAY);

  assert.deepEqual(await stored(child), [4, 2, 2]);
  assert.deepEqual([await eventTypes(parent, child), (await parent.inbox('spot')).length], [['depart'], 1]);
  await cleanUp(server.context);
  assert.deepEqual(await stored(child), [2, 1, 1]);
});

test('a position older than the history is neither shown nor kept', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 0);
  server.advance(4 * DAY);
  const { location, placeName } = await parent.cardOf(child);
  assert.deepEqual([location, placeName], [null, null]);
  await cleanUp(server.context);
  const { state } = await server.context.db.read
    .selectFrom('tracks')
    .selectAll()
    .where('userId', '=', child.id)
    .executeTakeFirst();
  assert.doesNotMatch(state, /139\.[67]/);
  await walk(child, 900);
  assert.deepEqual(await eventTypes(parent, child), ['depart']);
});

test('an upgrade extends what has not expired, and brings nothing back', async () => {
  const { parent, child } = await familyWithHome(server);
  await walk(child, 900, 0);
  server.advance(2 * DAY);
  await walk(child, 900, 950);
  server.advance(2 * DAY);
  await parent.ok('POST', '/billing/purchase', {});
  server.advance(20 * DAY);
  await cleanUp(server.context);
  assert.deepEqual([await stored(child), await eventTypes(parent, child)], [[2, 1, 1], ['depart']]);
  assert.equal((await parent.ok('GET', routePath(child))).points.length, 2);
});

test('after a downgrade, the next cleanup shortens history to 3 days', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 900, 0);
  server.advance(29 * DAY);
  await walk(child, 900, 950);
  server.advance(2 * DAY);

  assert.deepEqual(await eventTypes(parent, child), ['arrive', 'depart']);
  await cleanUp(server.context);
  assert.deepEqual(await stored(child), [2, 1, 1]);
  server.advance(2 * DAY);
  assert.deepEqual(await eventTypes(parent, child), []);
});

test('cleanup works through more rows than one batch', async () => {
  const [member] = await server.family('A');
  server.advance(HOUR);
  const points = lodash.times(2500, (index) => fixAt(index, server.now() - (2500 - index) * SECOND));
  for (const chunk of lodash.chunk(points, 500)) await member.upload(chunk);
  server.advance(3 * DAY);
  assert.deepEqual(await stored(member), [2500, 0, 0]);
  await cleanUp(server.context);
  assert.deepEqual(await stored(member), [0, 0, 0]);
});

test('a plan renewed before the cleanup keeps what came before and after its lapse', async () => {
  const { parent, child } = await familyWithHome(server);
  await parent.ok('POST', '/billing/purchase', {});
  await walk(child, 900, 0);
  server.advance(31 * DAY);
  await walk(child, 900, 950);
  await parent.ok('POST', '/billing/purchase', {});
  server.advance(10 * DAY);
  await cleanUp(server.context);
  assert.deepEqual(await stored(child), [4, 2, 2]);
  assert.deepEqual(await eventTypes(parent, child), ['arrive', 'depart']);
});

test('a family that cannot be cleaned up holds up no other', async (t) => {
  const homes = [await familyWithHome(server), await familyWithHome(server)];
  const [damaged, sound] = lodash.sortBy(lodash.map(homes, 'child'), 'familyId');
  await walk(sound, 900, 0);
  await server.context.db.write((tx) =>
    tx.updateTable('tracks').set({ state: '{' }).where('userId', '=', damaged.id).execute(),
  );
  const logged = t.mock.method(server.context.log, 'error', () => {});
  server.advance(4 * DAY);
  await cleanUp(server.context);
  assert.deepEqual(await stored(sound), [0, 0, 0]);
  assert.equal(logged.mock.calls[0].arguments[0].familyId, damaged.familyId);
});

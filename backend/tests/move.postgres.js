import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { sql } from 'kysely';
import { countRows, readCounters } from '../database/catalog.js';
import { requirePostgres, through } from '../testing/cluster.js';
import { command, emptyInstallation } from '../testing/commands.js';
import { createHousehold } from '../testing/household.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { withStoredData } from '../testing/storedData.js';
import { tidyUp } from '../testing/tidyUp.js';
import { eventTypes, fixAt } from '../testing/walking.js';

requirePostgres();
const onSqlite = await startServerProcess({ DATABASE_URL: '' });
after(() => onSqlite.close());
const household = await createHousehold(onSqlite);
// More points than the copy takes at a time.
for (let upload = 0; upload < 5; upload++) {
  const startedAt = onSqlite.now() + 3 * MINUTE + upload * 1000;
  await household.child.upload(Array.from({ length: 500 }, (_, index) => fixAt(10, startedAt + index)));
}
const beforeTheMove = await household.read();

const newTarget = async (t) => ({ ...(await emptyInstallation(t)), DATA_DIR: onSqlite.env.DATA_DIR });

test('it refuses while a server is using the SQLite database', async (t) => {
  const { code, output } = await command('moveToPostgres', await newTarget(t));
  assert.deepEqual([code, /Stop it first/.test(output)], [1, true]);
  assert.deepEqual(await household.read(), beforeTheMove);
});

test('after the move, the same sign-ins see the same things, and ids and spot state carry on', async (t) => {
  await onSqlite.stop();
  const env = await newTarget(t);
  const { code, output } = await command('moveToPostgres', env);
  assert.equal(code, 0, output);
  assert.match(output, /points: 2,502 rows/);
  assert.deepEqual(await withStoredData({ env }, countRows), await withStoredData(onSqlite, countRows));
  const counters = await withStoredData({ env }, readCounters);
  assert.deepEqual({ ...counters, ...(await withStoredData(onSqlite, readCounters)) }, counters);

  const onPostgres = await startServerProcess(env);
  tidyUp(t, () => onPostgres.close());
  const [child, organiser] = [household.child, household.organiser].map((member) => through(onPostgres, member));
  assert.deepEqual(await household.read(child), beforeTheMove);
  await child.upload([fixAt(900, onPostgres.now() + 4 * MINUTE)]);
  assert.deepEqual(await eventTypes(organiser, child), ['arrive', 'depart']);
  const { child: stayer } = await createHousehold(onPostgres);
  await stayer.upload(Array.from({ length: 10 }, (_, index) => fixAt(10, onPostgres.now() + 3 * MINUTE + index)));

  await child.ok('DELETE', '/me');
  assert.equal((await withStoredData({ env }, countRows)).points, 12, 'the references still cascade');
  assert.match((await command('moveToPostgres', env)).output, /not empty/);
});

test('a move that fails part of the way leaves the target empty', async (t) => {
  await withStoredData(onSqlite, async (db) => {
    await sql`pragma foreign_keys = off`.execute(db);
    await db.insertInto('pushTokens').values({ token: 'orphan', userId: 'nobody' }).execute();
  });
  const env = await newTarget(t);
  assert.equal((await command('moveToPostgres', env)).code, 1);
  assert.deepEqual(new Set(Object.values(await withStoredData({ env }, countRows))), new Set([0]));
});

test('without DATABASE_URL it says what to set', async () => {
  assert.match((await command('moveToPostgres', onSqlite.env)).output, /Set DATABASE_URL/);
});

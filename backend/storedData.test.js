import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { DAY } from '@family/rules/time/durations';
import lodash from 'lodash';
import { moveToPostgres } from './operations/databases.js';
import { Client } from './testing/client.js';
import { advanceClock } from './testing/clock.js';
import { createStorage } from './testing/storage.js';
import { startTestApp } from './testing/testApp.js';
import { until } from './testing/until.js';
import { eventTypes, walk } from './testing/walking.js';

// A data folder as release 1.0 left it, and what that release answered. Never rewrite these: add a migration.
const FIXTURE = join(import.meta.dirname, 'testing', 'stored-1.0');
const saved = JSON.parse(readFileSync(join(FIXTURE, 'expected.json'), 'utf8'));

const { env, remove } = await createStorage();
const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = env;
cpSync(join(FIXTURE, 'data'), dataDir, { recursive: true });
// The move keeps that release's schema, so the later migrations then run on PostgreSQL, over its rows.
if (databaseUrl) await moveToPostgres({ dataDir, databaseUrl });
advanceClock(saved.savedAt - Date.now());
const server = await startTestApp(env);
const parent = new Client(server, { token: saved.token, credentials: saved.credentials });
after(async () => {
  await server.close();
  await remove();
});

test('data of release 1.0 reads back whole', async () => {
  for (const [path, expected] of Object.entries(saved.replies)) {
    const reply = await parent.ok('GET', path);
    // A later release may add fields.
    assert.deepEqual(reply, lodash.merge({}, reply, expected), path);
  }
  assert.equal((await parent.call('GET', `/media/${saved.mediaKey}`)).headers['content-type'], 'image/jpeg');
});

test('its passwords, sessions and spot states go on working', async () => {
  const child = new Client(server, saved.child);
  await walk(child, 900);
  assert.deepEqual(await eventTypes(await parent.signInAgain(), child), ['arrive', 'depart']);
});

test('its scheduled message is still sent, with nobody asking', async () => {
  const countScheduled = async () =>
    (await server.context.db.read.selectFrom('messages').select('id').where('status', '=', 'scheduled').execute())
      .length;
  assert.equal(await countScheduled(), 1);
  server.advance(DAY);
  await until(async () => (await countScheduled()) === 0, 'the release');
});

import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import lodash from 'lodash';
import { Client } from './testing/client.js';
import { advanceClock } from './testing/clock.js';
import { startTestApp } from './testing/testApp.js';
import { eventTypes, walk } from './testing/walking.js';

// A data folder as release 1.0 left it, and what that release answered. Never rewrite these: add a migration.
const FIXTURE = join(import.meta.dirname, 'testing', 'stored-1.0');
const saved = JSON.parse(readFileSync(join(FIXTURE, 'expected.json'), 'utf8'));

const dataDir = mkdtempSync(join(tmpdir(), 'family-stored-'));
cpSync(join(FIXTURE, 'data'), dataDir, { recursive: true });
advanceClock(saved.savedAt - Date.now());
const server = await startTestApp({ DATA_DIR: dataDir, DATABASE_URL: '' });
const parent = new Client(server, { token: saved.token, credentials: saved.credentials });
after(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

test('data of release 1.0 reads back whole', async () => {
  for (const [path, expected] of Object.entries(saved.replies)) {
    const reply = await parent.ok('GET', path);
    // A later release may add fields.
    assert.deepEqual(reply, lodash.merge({}, reply, expected), path);
  }
  assert.equal((await parent.call('GET', `/media/${saved.mediaKey}`)).headers.get('content-type'), 'image/jpeg');
});

test('its passwords, sessions and spot states go on working', async () => {
  const child = new Client(server, saved.child);
  await walk(child, 900);
  assert.deepEqual(await eventTypes(await parent.signInAgain(), child), ['arrive', 'depart']);
});

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import lodash from 'lodash';
import pino from 'pino';
import { io } from 'socket.io-client';
import { openDatabase } from '../database/index.js';
import { migrate } from '../database/migrate.js';
import { createSockets } from '../realtime/sockets.js';
import { requirePostgres } from '../testing/cluster.js';
import { createStorage } from '../testing/storage.js';
import { until } from '../testing/until.js';

requirePostgres();

/** Two linked Socket.IO servers. Returns a function that emits on one, and what a client of the other hears. */
async function linkTwo(t) {
  const storage = await createStorage();
  const log = pino({ level: 'warn' }, process.stderr);
  const db = await openDatabase({ databaseUrl: storage.env.DATABASE_URL }, log);
  await migrate(db);
  // No account stands behind the client, which the periodic audit would notice.
  t.mock.timers.enable({ apis: ['setInterval'] });
  const [sender, receiver] = [createSockets({ db, log }), createSockets({ db, log })];
  const server = createServer().listen(0, '127.0.0.1');
  receiver.attach(server, async () => ({ id: 'reader', familyId: 'family', session: { id: 'session' } }));
  await once(server, 'listening');

  const client = io(`http://127.0.0.1:${server.address().port}`, { transports: ['websocket'], reconnection: false });
  t.after(async () => {
    client.close();
    await Promise.all([sender.close(), receiver.close(), once(server.close(), 'close')]);
    await db.close();
    await storage.remove();
  });
  const heard = [];
  await once(
    client.on('news', (payload) => heard.push(payload)),
    'connect',
  );
  return { emit: (payload) => sender.toFamily('family', 'news', payload), heard };
}

test('a burst of events reaches another process in order', async (t) => {
  const { emit, heard } = await linkTwo(t);
  const burst = lodash.range(2000);
  burst.forEach(emit);
  await until(() => heard.length === burst.length, 'the burst');
  assert.deepEqual(heard, burst);
});

test('events that are alike all arrive, whatever their text holds', async (t) => {
  const { emit, heard } = await linkTwo(t);
  const burst = ['in', 'out', 'in', 'in', 'NULL', '"}, {\\ \'', 'out', 'end'];
  burst.forEach(emit);
  await until(() => heard.includes('end'), 'the burst');
  assert.deepEqual(heard, burst);
});

test("events of every length around PostgreSQL's limit, and far past it, reach another process", async (t) => {
  const { emit, heard } = await linkTwo(t);
  const lengths = [...lodash.range(7700, 8001), 100_000];
  for (const length of lengths) emit('x'.repeat(length));
  await until(() => heard.length === lengths.length, 'every event');
  assert.deepEqual(lodash.sortBy(lodash.map(heard, 'length')), lengths);
});

test('a link that is closed before it is up leaves nothing running, whether or not it would have come up', async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const script = `
    import { openDatabase } from './database/index.js';
    import { createSockets } from './realtime/sockets.js';
    const log = { warn() {} };
    const db = await openDatabase({ databaseUrl: process.argv[1] }, log);
    await createSockets({ db, log }).close();
    await db.close();
    await db.relay.query('select').catch(({ message }) => console.log(message));
  `;
  const options = { cwd: fileURLToPath(new URL('..', import.meta.url)), timeout: 60_000 };
  for (const url of [storage.env.DATABASE_URL, `${storage.env.DATABASE_URL}_missing`]) {
    const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', script, url], options);
    assert.equal(stdout, 'The relay is closed\n');
  }
});

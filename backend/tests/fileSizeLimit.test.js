import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { closeSync, openSync, readFileSync, statSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../database/sqlite.js';
import { listFiles, mediaFolder } from '../operations/files.js';
import { formWith, picture } from '../testing/entries.js';
import { untilHealthIs } from '../testing/health.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { until } from '../testing/until.js';
import { startWorkload } from '../testing/workload.js';

const LIMIT_BYTES = 2 * 1024 * 1024;
const skip = process.platform === 'win32' && 'Windows cannot limit the size of a file';

/**
 * The kernel refuses this server any write past a size, which is how a full disk looks from inside, and works
 * where fullDisk.test.js cannot mount one. SQLite's log is the first file to get there. The server's own log starts there.
 */
async function restartWithLittleRoom(server) {
  const logFile = join(server.env.DATA_DIR, 'server.log');
  const output = openSync(logFile, 'a');
  truncateSync(logFile, LIMIT_BYTES);
  await server.stop('SIGTERM');
  const clock = new URL('../testing/clock.js', import.meta.url).href;
  const node = [process.execPath, '--import', clock, fileURLToPath(new URL('../server.js', import.meta.url))];
  server.child = spawn('sh', ['-c', `ulimit -f ${LIMIT_BYTES / 512} && exec "$@"`, 'sh', ...node], {
    env: { ...process.env, ...server.env, TEST_CLOCK_AHEAD_MS: server.aheadMs },
    stdio: ['ignore', output, output, 'ipc'],
  });
  closeSync(output);
  return logFile;
}

async function startOnSqlite(t) {
  const server = await startServerProcess({ DATABASE_URL: '' });
  t.after(() => server.close());
  return server;
}

/** While a read is under way SQLite cannot reuse its log, which therefore grows. Closing the result ends the read. */
const holdARead = ({ env }) => new Sqlite(sqliteFile(env.DATA_DIR)).exec('begin; select count(*) from users');

test('on a full disk writes get 503, reads go on, and it recovers by itself with nothing lost', { skip }, async (t) => {
  const server = await startOnSqlite(t);
  const workload = await startWorkload(server, 3);
  const [{ parent }] = workload.phones;
  const logFile = await restartWithLittleRoom(server);
  const { pid } = server.child;
  const reader = holdARead(server);

  await until(() => workload.setbacks().has(503), 'the disk to fill', 120_000);
  await untilHealthIs(server, 503);
  assert.deepEqual(await parent.refusal('POST', '/family/invite'), [503, 'unavailable']);
  for (const path of ['/status', '/notifications', '/messages?with=everyone']) await parent.ok('GET', path);
  assert.equal(statSync(logFile).size, LIMIT_BYTES);

  truncateSync(logFile, 0);
  reader.close();
  await untilHealthIs(server, 200);
  await workload.progress(10);
  await workload.stopAndVerify();
  assert.deepEqual([server.child.pid, server.child.exitCode], [pid, null]);
  await until(() => readFileSync(logFile, 'utf8').includes('the log could not be written'), 'the log to resume');
});

test('a photo that does not fit gets 503 and leaves nothing, and the server can still stop', { skip }, async (t) => {
  const server = await startOnSqlite(t);
  const [parent] = await server.family('Mum');
  await restartWithLittleRoom(server);
  await untilHealthIs(server, 200);

  const image = await picture(1200, 1000).png({ compressionLevel: 0 }).toBuffer();
  assert.ok(image.length > LIMIT_BYTES);
  assert.deepEqual(await parent.refusal('POST', '/media', formWith(image)), [503, 'unavailable']);
  assert.deepEqual(await listFiles(mediaFolder(server.env.DATA_DIR)), []);

  await server.stop('SIGTERM');
  assert.equal(server.child.exitCode, 0);
});

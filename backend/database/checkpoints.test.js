import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { tidyUp } from '../testing/tidyUp.js';
import { openSqlite, sqliteFile } from './sqlite.js';

const ROW_BYTES = 100_000;
// Short of the size at which SQLite would checkpoint by itself.
const MOST_ROWS = 1800;

test('the log is used again while writes go on, and closing leaves all of them in the file', async (t) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'family-checkpoints-'));
  tidyUp(t, () => rmSync(dataDir, { recursive: true }));
  const logFile = `${sqliteFile(dataDir)}-wal`;
  const db = openSqlite(dataDir, { warn: assert.fail, error: assert.fail });
  await db.startUpkeep();
  await db.write((tx) => sql`create table filler (bytes blob)`.execute(tx));

  let rows = 0;
  const isReused = () => rows > 200 && statSync(logFile).size < (rows * ROW_BYTES) / 2;
  for (; rows < MOST_ROWS && !isReused(); rows++) {
    await db.write((tx) => sql`insert into filler values (zeroblob(${ROW_BYTES}))`.execute(tx));
    await sleep(rows / 50);
  }
  await db.close();

  assert.ok(rows < MOST_ROWS, 'the log only grew');
  assert.equal(existsSync(logFile), false);
  const reopened = openSqlite(dataDir);
  tidyUp(t, reopened.close);
  assert.deepEqual((await sql`select count(*) as count from filler`.execute(reopened.read)).rows, [{ count: rows }]);
});

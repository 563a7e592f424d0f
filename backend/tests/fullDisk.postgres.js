import { test } from 'node:test';
import pg from 'pg';
import { findOwner, startPostgres } from '../testing/postgresServer.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { assertSurvivesFilling, mountSmallDisk, whyNoSmallDisk } from '../testing/smallDisk.js';
import { tidyUp } from '../testing/tidyUp.js';

const skip = whyNoSmallDisk(findOwner());

// With no room for its write-ahead log PostgreSQL stops instead, which databaseRestart.postgres.js covers.
test("when the disk of PostgreSQL's tables fills, it answers 503, recovers and loses nothing", { skip }, async (t) => {
  const disk = await mountSmallDisk(findOwner());
  tidyUp(t, disk.close);
  const postgres = await startPostgres();
  tidyUp(t, postgres.close);
  const admin = new pg.Client(postgres.url);
  await admin.connect();
  await admin.query(`create tablespace small location ${pg.escapeLiteral(disk.fromOutside)}`);
  await admin.query('create database cramped tablespace small');
  await admin.end();

  const server = await startServerProcess({ DATABASE_URL: new URL('cramped', postgres.url).href });
  tidyUp(t, () => server.close());
  await assertSurvivesFilling(server, disk);
});

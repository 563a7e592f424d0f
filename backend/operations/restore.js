import { existsSync } from 'node:fs';
import { chmod, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { writeCounter } from '../database/catalog.js';
import { migrate } from '../database/migrate.js';
import { sqliteFile } from '../database/sqlite.js';
import { restartFeeds } from '../models/entries/calendars.js';
import { moveToPostgres, withDatabase } from './databases.js';
import { copyNewFiles, listFiles, mediaFolder, syncFiles, syncFolder, withWorkFolder } from './files.js';
import { verifyBackup } from './manifest.js';

async function refuseToOverwrite({ databaseUrl, dataDir }) {
  // A log left by an earlier database would be replayed into the restored one.
  const hasDatabase = !databaseUrl && ['', '-wal'].some((suffix) => existsSync(sqliteFile(dataDir) + suffix));
  if (hasDatabase || (await listFiles(mediaFolder(dataDir))).length > 0) {
    throw new Error(`${dataDir} already holds an installation. Stop the server and move that folder aside.`);
  }
}

async function prepare(db) {
  await migrate({ schemaOwner: db });
  // Phones remember ids and versions that were given out after the backup, and would skip what reused them.
  await db.transaction().execute(async (tx) => {
    await writeCounter(tx, 'notifications', Date.now());
    await restartFeeds(tx, Date.now());
  });
}

/** Fills an empty installation from a backup, which it only reads. Returns the backup's manifest. */
export async function restore(config, backup) {
  const { databaseUrl, dataDir, placesFile, regionsFolder } = config;
  const manifest = await verifyBackup(backup);
  await refuseToOverwrite(config);

  await withWorkFolder(dataDir, async (folder) => {
    await copyNewFiles(backup, folder);
    // The backup may have been made read-only.
    for (const path of await listFiles(folder)) await chmod(join(folder, path), 0o600);
    await withDatabase({ dataDir: folder }, prepare);
    await syncFiles(folder);
    if (databaseUrl) await moveToPostgres({ dataDir: folder, databaseUrl });

    // The media folder may be a mounted one, which nothing can be renamed into.
    await copyNewFiles(mediaFolder(folder), mediaFolder(dataDir));
    await syncFiles(mediaFolder(dataDir));
    await copyNewFiles(join(folder, basename(regionsFolder)), regionsFolder);
    await syncFiles(regionsFolder);
    for (const file of [placesFile, ...(databaseUrl ? [] : [sqliteFile(dataDir)])]) {
      if (existsSync(join(folder, basename(file)))) await rename(join(folder, basename(file)), file);
    }
    await syncFolder(dataDir);
  });
  return manifest;
}

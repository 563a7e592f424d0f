import { existsSync } from 'node:fs';
import { chmod, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import pino from 'pino';
import { openContext } from '../context.js';
import { writeCounter } from '../database/catalog.js';
import { sqliteFile } from '../database/sqlite.js';
import { restartFeeds } from '../models/entries/calendars.js';
import { createMemoryRealtime } from '../realtime/memory.js';
import { repeatDepartures, withdrawAccess } from './afterRestore.js';
import { moveToPostgres } from './databases.js';
import { appendDepartures, findDepartures } from './departures.js';
import { copyNewFiles, listFiles, mediaFolder, syncFiles, syncFolder, withWorkFolder } from './files.js';
import { verifyBackup } from './manifest.js';

async function refuseToOverwrite({ databaseUrl, dataDir }) {
  // A log left by an earlier database would be replayed into the restored one.
  const hasDatabase = !databaseUrl && ['', '-wal'].some((suffix) => existsSync(sqliteFile(dataDir) + suffix));
  if (hasDatabase || (await listFiles(mediaFolder(dataDir))).length > 0) {
    throw new Error(`${dataDir} already holds an installation. Stop the server and move that folder aside.`);
  }
}

/** Brings the copy in `dataDir` up to date, as a server that nobody can reach. Returns how many members it took out. */
async function prepare(config, dataDir, { departures, keepsSignIns }) {
  const settings = { ...config, dataDir, databaseUrl: undefined, backupDir: undefined };
  const log = pino({ level: 'error' }, process.stderr);
  const context = await openContext(settings, { log, realtime: createMemoryRealtime() });
  try {
    // Phones remember ids and versions that were given out after the backup, and would skip what reused them.
    await context.db.write(async (tx) => {
      await writeCounter(tx, 'notifications', Date.now());
      await restartFeeds(tx, Date.now());
    });
    const departed = await repeatDepartures(context, departures);
    if (!keepsSignIns) await withdrawAccess(context);
    return departed;
  } finally {
    await context.close();
  }
}

/** Fills an empty installation from a backup, which it only reads. Returns its manifest, with how many `departed`. */
export async function restore(config, backup, { keepsSignIns }) {
  const { databaseUrl, dataDir, placesFile, regionsFolder } = config;
  const manifest = await verifyBackup(backup);
  await refuseToOverwrite(config);
  const departures = await findDepartures(config, backup, manifest);

  return withWorkFolder(dataDir, async (folder) => {
    await copyNewFiles(backup, folder);
    // The backup may have been made read-only.
    for (const path of await listFiles(folder)) await chmod(join(folder, path), 0o600);
    const departed = await prepare(config, folder, { departures, keepsSignIns });
    await syncFiles(folder);
    if (databaseUrl) await moveToPostgres({ dataDir: folder, databaseUrl });

    // The same backup may be restored again.
    if (departures.size > 0) await appendDepartures(config, [...departures]);
    // The media folder may be a mounted one, which nothing can be renamed into.
    await copyNewFiles(mediaFolder(folder), mediaFolder(dataDir));
    await syncFiles(mediaFolder(dataDir));
    await copyNewFiles(join(folder, basename(regionsFolder)), regionsFolder);
    await syncFiles(regionsFolder);
    for (const file of [placesFile, ...(databaseUrl ? [] : [sqliteFile(dataDir)])]) {
      if (existsSync(join(folder, basename(file)))) await rename(join(folder, basename(file)), file);
    }
    await syncFolder(dataDir);
    return { ...manifest, departed };
  });
}

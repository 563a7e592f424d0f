import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { countRows, listTables } from '../database/catalog.js';
import { copyDatabase } from '../database/copy.js';
import { refuseDamagedData } from '../database/dataFolder.js';
import { sqliteFile } from '../database/sqlite.js';
import { snapshotSqlite, withDatabase, withSqliteFile } from './databases.js';
import { departuresFile } from './departures.js';
import { copyNewFiles, isInside, listFiles, mediaFolder, syncFiles, syncFolder, withWorkFolder } from './files.js';
import { writeManifest } from './manifest.js';

async function saveDatabase({ databaseUrl, dataDir }, folder) {
  if (!databaseUrl) {
    await snapshotSqlite(sqliteFile(dataDir), sqliteFile(folder));
    return withSqliteFile(sqliteFile(folder), {}, countRows);
  }
  return withDatabase({ databaseUrl }, async (source) => {
    if ((await listTables(source)).length === 0) throw new Error('That database has no tables. Check DATABASE_URL.');
    return withDatabase({ dataDir: folder }, (target) => copyDatabase(source, target));
  });
}

const countMissingMedia = (folder) =>
  withSqliteFile(sqliteFile(folder), {}, async (db) => {
    let count = 0;
    for await (const { familyId, file } of db.selectFrom('media').select(['familyId', 'file']).stream()) {
      if (!existsSync(join(mediaFolder(folder), familyId, file))) count += 1;
    }
    return count;
  });

/**
 * Saves an installation, running or not, as a new folder that appears only once it is whole. The database is a SQLite
 * file whichever kind it came from, so any backup restores to either. Returns its manifest, and how many of the
 * files that its database refers to were not found.
 */
export async function backUp(config, destination) {
  if (isInside(destination, mediaFolder(config.dataDir)))
    throw new Error('A backup cannot go inside the media folder.');
  await refuseDamagedData(config);
  if ((await listFiles(destination)).length > 0) throw new Error(`${destination} is not empty. Name a new folder.`);

  return withWorkFolder(dirname(destination), async (folder) => {
    const saveMedia = () => copyNewFiles(mediaFolder(config.dataDir), mediaFolder(folder));
    // Before and after, so that the snapshot has its files even if they are deleted just after it or added just before.
    await saveMedia();
    const rows = await saveDatabase(config, folder);
    await saveMedia();
    // A region's file never changes once it is in place.
    await copyNewFiles(config.regionsFolder, join(folder, basename(config.regionsFolder)));
    if (existsSync(config.placesFile)) {
      await snapshotSqlite(config.placesFile, join(folder, basename(config.placesFile)));
    }
    const missingMedia = await countMissingMedia(folder);
    const manifest = await writeManifest(folder, { rows, departuresFile: departuresFile(config) });
    await syncFiles(folder);
    await rename(folder, destination);
    await syncFolder(dirname(destination));
    return { ...manifest, missingMedia };
  });
}

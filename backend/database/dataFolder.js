// SQLite takes an emptied file for a new database, and finds other damage only on the page that it happens to read.
import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { mediaFolder } from '../operations/files.js';
import { refuseNewerSchema } from './migrate.js';
import { sqliteFile } from './sqlite.js';

const SMALLEST_PAGE_BYTES = 512;

const hasMedia = (dataDir) => existsSync(mediaFolder(dataDir)) && readdirSync(mediaFolder(dataDir)).length > 0;

const damaged = (dataDir, how = 'is damaged') =>
  new Error(
    `${sqliteFile(dataDir)} ${how}. Nothing was changed. Move ${dataDir} aside, keep it, and restore the last backup: npm run restore -- <folder>`,
  );

/** Read-only, since a connection that can write folds the log into the file as it closes. */
async function inspect(dataDir) {
  const database = new Sqlite(sqliteFile(dataDir), { readonly: true });
  try {
    if (database.pragma('quick_check(1)', { simple: true }) !== 'ok') throw damaged(dataDir);
    await refuseNewerSchema(new Kysely({ dialect: new SqliteDialect({ database }) }));
  } catch (error) {
    throw /^SQLITE_(CORRUPT|NOTADB|IOERR_SHORT_READ)/.test(error.code) ? damaged(dataDir) : error;
  } finally {
    database.close();
  }
}

/** Throws, having changed nothing, if the SQLite database is damaged, lost, or from a newer release. */
export async function refuseDamagedData({ databaseUrl, dataDir }) {
  if (databaseUrl) return;
  const file = sqliteFile(dataDir);
  const hadLog = existsSync(`${file}-wal`);
  if (!existsSync(file)) {
    if (hadLog || hasMedia(dataDir)) throw damaged(dataDir, 'is missing, though the folder has been used');
    return;
  }
  if (statSync(file).size < SMALLEST_PAGE_BYTES) throw damaged(dataDir, 'is damaged: it has been cut to nothing');
  await inspect(dataDir).catch((error) => {
    // Reading made an empty log and its index.
    const isLogOurs = !hadLog && statSync(`${file}-wal`, { throwIfNoEntry: false })?.size === 0;
    if (isLogOurs) for (const suffix of ['-wal', '-shm']) rmSync(file + suffix, { force: true });
    throw error;
  });
}

/** A lock of the system's own, so it ends with its process, however that ends. */
function lockFolder(dataDir) {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => lock.close();
  } catch (error) {
    lock.close();
    if (error.code !== 'SQLITE_BUSY') throw error;
    throw new Error(
      `Another server is already using ${dataDir}. Stop it first, or give this one its own DATA_DIR. Only servers on PostgreSQL can share a folder.`,
    );
  }
}

/** Checks the folder and keeps other servers out of it. Returns a function that lets it go. */
export async function claimDataFolder(config) {
  await refuseDamagedData(config);
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  // On SQLite a process tells only its own sockets of a removal.
  return config.databaseUrl ? () => {} : lockFolder(config.dataDir);
}

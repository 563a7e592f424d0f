import { existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, sql } from 'kysely';
import { countRows } from '../database/catalog.js';
import { copyDatabase } from '../database/copy.js';
import { openDatabase } from '../database/index.js';
import { sqliteFile } from '../database/sqlite.js';

// A lost connection also fails the query under way, and that is the error to show.
const quiet = { warn: () => {} };

/** Runs `work` on the database that these settings name, creating a SQLite file if need be. */
export async function withDatabase(settings, work) {
  const db = await openDatabase(settings, quiet);
  try {
    return await work(db.schemaOwner);
  } finally {
    await db.close();
  }
}

/** Runs `work` on a SQLite file that exists. With `alone`, no server may have it open, or open it meanwhile. */
export async function withSqliteFile(file, { alone = false }, work) {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  const database = new Sqlite(file, { timeout: alone ? 0 : 5000 });
  try {
    if (alone) database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return await work(new Kysely({ dialect: new SqliteDialect({ database }) }));
  } catch (error) {
    throw alone && error.code === 'SQLITE_BUSY' ? new Error(`A server is using ${file}. Stop it first.`) : error;
  } finally {
    database.close();
  }
}

/** One moment of a SQLite file that may be in use, with none of its free pages and so none of what was deleted. */
export const snapshotSqlite = (file, copy) => withSqliteFile(file, {}, (db) => sql`vacuum into ${copy}`.execute(db));

/** Copies the SQLite database in `dataDir`, which is left as it was, into an empty PostgreSQL database. */
export const moveToPostgres = ({ dataDir, databaseUrl }, onTable) =>
  withSqliteFile(sqliteFile(dataDir), { alone: true }, (source) =>
    withDatabase({ databaseUrl }, async (target) => {
      const [filled] = Object.entries(await countRows(target)).find(([, rows]) => rows > 0) ?? [];
      if (filled) throw new Error(`The PostgreSQL database is not empty: "${filled}" has rows. Create a new one.`);
      const counts = await copyDatabase(source, target, onTable);
      await sql`analyze`.execute(target);
      return counts;
    }),
  );

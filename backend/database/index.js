import { limitBacklog } from '../backlog.js';
import { openSqlite } from './sqlite.js';

// Fewer at once than PostgreSQL's pool has connections, so that reads go on while writes wait for a lock.
const WRITES = { atOnce: 6, waiting: 500 };

/** `read` is a Kysely instance, and `write(work)` runs `work(tx)` in a transaction that is on disk when it resolves. */
export async function openDatabase({ databaseUrl, dataDir }, log) {
  // Most servers never use PostgreSQL's driver, which is slow to load.
  const db = databaseUrl ? (await import('./postgres.js')).openPostgres(databaseUrl, log) : openSqlite(dataDir, log);
  const inTurn = limitBacklog(WRITES);
  return { ...db, write: (work) => inTurn(() => db.write(work)) };
}

import { limitBacklog } from '../backlog.js';
import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

// Fewer at once than PostgreSQL's pool has connections, so that reads go on while writes wait for a lock.
const WRITES = { atOnce: 6, waiting: 500 };

/** `read` is a Kysely instance, and `write(work)` runs `work(tx)` in a transaction that is on disk when it resolves. */
export function openDatabase({ databaseUrl, dataDir }, log) {
  const db = databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(dataDir, log);
  const inTurn = limitBacklog(WRITES);
  return { ...db, write: (work) => inTurn(() => db.write(work)) };
}

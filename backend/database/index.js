import { openPostgres } from './postgres.js';
import { openSqlite } from './sqlite.js';

/** `read` is a Kysely instance, and `write(work)` runs `work(tx)` in a transaction that is on disk when it resolves. */
export const openDatabase = ({ databaseUrl, dataDir }, log) =>
  databaseUrl ? openPostgres(databaseUrl, log) : openSqlite(dataDir);

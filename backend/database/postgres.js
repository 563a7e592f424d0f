import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// Times are epoch milliseconds in bigint columns, and sums of them are numeric. Both fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function openPostgres(connectionString, log) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, keepAlive: true });
  // A connection's error would otherwise end the process. The pool replaces the connection.
  const report = (error) => log.warn({ err: error }, 'lost a database connection');
  pool.on('error', report).on('connect', (client) => client.on('error', report));
  const kysely = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    read: kysely,
    write: (work) => kysely.transaction().execute(work),
    takeWriteTurn: (work) => work(),
    schemaOwner: kysely,
    pool,
    close: () => kysely.destroy(),
  };
}

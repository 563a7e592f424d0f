import { PostgresAdapter, sql } from 'kysely';

// The few places where the two databases differ.

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Locks the selected rows until the commit. In SQLite a write transaction already excludes every other. */
export const locking = (db, query) => (isPostgres(db) ? query.forNoKeyUpdate() : query);

/** Adds an `id` that the database counts up and never uses twice. */
export const withCountedId = (db, table) =>
  isPostgres(db)
    ? table.addColumn('id', 'bigserial', (column) => column.primaryKey())
    : table.addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement());

/** Stores a table in the order of its primary key, with no second copy of the key. */
export const clustered = (db, table) => (isPostgres(db) ? table : table.modifyEnd(sql`without rowid`));

/** Whether a write failed on a column that must be unique. */
export const isDuplicate = ({ code }) => code === '23505' || code === 'SQLITE_CONSTRAINT_UNIQUE';

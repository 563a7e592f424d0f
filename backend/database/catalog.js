// What each database says of its own tables, so that copying one needs no list of them.
import { sql } from 'kysely';
import { isPostgres } from './dialect.js';

const BOOKKEEPING = /^(sqlite_|kysely_|socket_io_)/;

const rowsOf = async (db, query) => (await query.execute(db)).rows;

async function listAllTables(db) {
  const query = isPostgres(db)
    ? sql`select tablename as name from pg_tables where schemaname = current_schema()`
    : sql`select name from sqlite_master where type = 'table'`;
  return (await rowsOf(db, query)).map(({ name }) => name);
}

export const listTables = async (db) => (await listAllTables(db)).filter((name) => !BOOKKEEPING.test(name)).sort();

/** `{ table: rows }` for every table. */
export async function countRows(db) {
  const counts = {};
  for (const table of await listTables(db)) {
    [{ count: counts[table] }] = await rowsOf(db, sql`select count(*) as count from ${sql.table(table)}`);
  }
  return counts;
}

export async function listMigrationsRun(db) {
  if (!(await listAllTables(db)).includes('kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').orderBy('name').execute()).map(({ name }) => name);
}

const listSequences = (db) =>
  rowsOf(
    db,
    sql`select table_name as name, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
      from information_schema.columns where table_schema = current_schema() and column_default like 'nextval%'`,
  );

/** `{ table: last id given out }`, which is past the largest stored id if rows have been deleted. */
export async function readCounters(db) {
  if (!isPostgres(db)) {
    return Object.fromEntries(
      (await rowsOf(db, sql`select * from sqlite_sequence`)).map(({ name, seq }) => [name, seq]),
    );
  }
  const counters = {};
  for (const { name, sequence } of await listSequences(db)) {
    [{ last_value: counters[name] }] = await rowsOf(db, sql`select last_value from ${sql.raw(sequence)}`);
  }
  return counters;
}

export async function writeCounter(tx, table, lastId) {
  if (isPostgres(tx)) {
    const { sequence } = (await listSequences(tx)).find(({ name }) => name === table);
    await sql`select setval(${sequence}, ${Math.max(lastId, 1)})`.execute(tx);
  } else {
    await sql`delete from sqlite_sequence where name = ${table}`.execute(tx);
    await sql`insert into sqlite_sequence values (${table}, cast(${lastId} as integer))`.execute(tx);
  }
}

/** Lets `work` fill the tables in any order. Every reference is checked by the end of the transaction. */
export async function withReferencesCheckedLast(tx, work) {
  if (!isPostgres(tx)) {
    await sql`pragma defer_foreign_keys = on`.execute(tx);
    return work();
  }
  const keys = await rowsOf(
    tx,
    sql`select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as definition
      from pg_constraint where contype = 'f' and connamespace = (select oid from pg_namespace where nspname = current_schema())`,
  );
  for (const { owner, name } of keys) {
    await sql`alter table ${sql.raw(owner)} drop constraint ${sql.id(name)}`.execute(tx);
  }
  await work();
  for (const { owner, name, definition } of keys) {
    await sql`alter table ${sql.raw(owner)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(tx);
  }
}

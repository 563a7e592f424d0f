import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { bulkQuery } from './prepared.js';
import { countRows, listMigrationsRun, readCounters, withReferencesCheckedLast, writeCounter } from './catalog.js';
import { isPostgres } from './dialect.js';
import { migrate, refuseNewerSchema } from './migrate.js';

const ROWS_PER_PAGE = 2048;

async function* pagesFromPostgres(tx, table) {
  await sql`declare copying no scroll cursor for select * from ${sql.table(table)}`.execute(tx);
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(ROWS_PER_PAGE)} from copying`.execute(tx);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(tx);
}

async function* pagesFromSqlite(tx, table) {
  const rows = [];
  for await (const row of tx.selectFrom(table).selectAll().stream()) {
    if (rows.push(row) === ROWS_PER_PAGE) yield rows.splice(0);
  }
  yield rows;
}

async function copyTable(from, to, table) {
  const insert = bulkQuery((db, rows) => db.insertInto(table).values(rows));
  for await (const rows of (isPostgres(from) ? pagesFromPostgres : pagesFromSqlite)(from, table))
    await insert(to, rows);
}

function inSnapshot(db, work) {
  const transaction = db.transaction();
  return (isPostgres(db) ? transaction.setIsolationLevel('repeatable read') : transaction).execute(work);
}

/**
 * Copies one moment of a database into an empty one of either kind, all or nothing, at the source's own schema
 * version. Both are Kysely instances. Returns the rows in each table, which are the same on both sides.
 */
export const copyDatabase = (source, target, onTable) =>
  inSnapshot(source, async (from) => {
    await refuseNewerSchema(from);
    await migrate({ schemaOwner: target }, (await listMigrationsRun(from)).at(-1));
    const counts = await countRows(from);
    const counters = await readCounters(from);
    await target.transaction().execute(async (to) => {
      await withReferencesCheckedLast(to, async () => {
        for (const [table, rows] of Object.entries(counts)) {
          onTable?.(table, rows);
          await copyTable(from, to, table);
          if (table in counters) await writeCounter(to, table, counters[table]);
        }
      });
      if (!isDeepStrictEqual(await countRows(to), counts)) throw new Error('The copy does not match its source');
    });
    return counts;
  });

import { CompiledQuery } from 'kysely';
import { isPostgres } from './dialect.js';

const ROWS_PER_STATEMENT = 64;

/**
 * A query over many rows that is compiled once for each row count, since compiling costs more than running it.
 * `build(db, rows)` must bind exactly the rows' values, in order. A row is an object or a single value.
 */
export function bulkQuery(build) {
  const compiled = { sqlite: [], postgres: [] };
  return async function run(db, rows) {
    const sqlByCount = compiled[isPostgres(db) ? 'postgres' : 'sqlite'];
    const result = { rows: [], count: 0 };
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
      const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
      const values = [];
      for (const row of chunk) {
        if (typeof row === 'object') values.push(...Object.values(row));
        else values.push(row);
      }
      sqlByCount[chunk.length] ??= build(db, chunk).compile().sql;
      const reply = await db.executeQuery(CompiledQuery.raw(sqlByCount[chunk.length], values));
      result.rows.push(...reply.rows);
      result.count += Number(reply.numAffectedRows ?? 0);
    }
    return result;
  };
}

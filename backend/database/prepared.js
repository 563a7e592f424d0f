import { CompiledQuery } from 'kysely';
import { isPostgres } from './dialect.js';

// Building and compiling a Kysely query costs more than SQLite takes to run it, so the busiest are compiled once.

const ROWS_PER_STATEMENT = 64;

const dialectOf = (db) => (isPostgres(db) ? 'postgres' : 'sqlite');

/** `build(db, values)` is called once, with the values' names in their place, and must bind nothing else. */
export function preparedQuery(build) {
  const compiled = {};
  return async function run(db, values) {
    const names = () => Object.fromEntries(Object.keys(values).map((name) => [name, name]));
    const { sql, parameters } = (compiled[dialectOf(db)] ??= build(db, names()).compile());
    const bound = parameters.map((name) => values[name]);
    return (await db.executeQuery(CompiledQuery.raw(sql, bound))).rows;
  };
}

/**
 * A query over many rows, compiled once for each row count. `build(db, rows)` must bind exactly the rows' values,
 * in order. A row is a single value, or an object with the same keys as the others.
 */
export function bulkQuery(build) {
  const compiled = { sqlite: [], postgres: [] };
  return async function run(db, rows) {
    const sqlByCount = compiled[dialectOf(db)];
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

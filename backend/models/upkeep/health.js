import { sql } from 'kysely';
import { isPostgres } from '../../database/dialect.js';

/** Reads a table, and makes the transaction one that must write, though it changes nothing. */
export async function probeDatabase(tx) {
  await tx.selectFrom('families').select('id').limit(1).execute();
  await (isPostgres(tx) ? sql`select txid_current()` : sql`pragma user_version = 0`).execute(tx);
}

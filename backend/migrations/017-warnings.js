import { sql } from 'kysely';
import { addIndex, nullOnDelete, ownedBy, primary, required } from '../database/columns.js';

const FIX_ASKED_BEFORE_MS = 120_000;

/** Late checks were found by a column of their entry, and are now timers. */
async function moveLateChecks(db) {
  const pending = db
    .selectFrom('entries')
    .select(['familyId', sql.lit('lateCheck').as('kind'), 'id'])
    .select(sql`"lateCheckAt" - ${sql.lit(FIX_ASKED_BEFORE_MS)}`.as('dueAt'))
    .where('lateCheckAt', 'is not', null);
  await db.insertInto('timers').columns(['familyId', 'kind', 'key', 'dueAt']).expression(pending).execute();
  await db.schema.dropIndex('entries_lateCheckAt').execute();
  await db.schema.alterTable('entries').dropColumn('lateCheckAt').execute();
}

export async function up(db) {
  // A row lasts until its all-clear. What the warning says, and to whom, is in the inbox rows that share its key.
  await db.schema
    .createTable('warnings')
    .addColumn('id', 'text', primary)
    .addColumn('key', 'text', (column) => column.notNull().unique())
    .addColumn('kind', 'text', required)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    // For a member who is late: the plan, and its start.
    .addColumn('entryId', 'text')
    .addColumn('start', 'bigint')
    .addColumn('answeredBy', 'text', nullOnDelete('users.id'))
    .addColumn('answeredAt', 'bigint')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  for (const column of ['familyId', 'userId', 'answeredBy', 'expiresAt']) await addIndex(db, 'warnings', column);
  await moveLateChecks(db);
}

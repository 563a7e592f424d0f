import { sql } from 'kysely';
import { isPostgres } from '../database/dialect.js';

// Asked for a member's alerts past some id, PostgreSQL would walk an index of ids through everyone's. A hash index
// finds one id as well, and cannot be walked.
export async function up(db) {
  if (!isPostgres(db)) return;
  await sql`alter table notifications drop constraint notifications_pkey, add primary key ("userId", id)`.execute(db);
  await db.schema.dropIndex('notifications_userId_id').execute();
  await db.schema.createIndex('notifications_id').on('notifications').using('hash').column('id').execute();
}

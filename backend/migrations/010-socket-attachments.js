import { sql } from 'kysely';
import { isPostgres } from '../database/dialect.js';

// Where the Socket.IO adapter leaves, for a minute at most, an event that is too long for a NOTIFY. It picks the names.
export async function up(db) {
  if (!isPostgres(db)) return;
  await sql`
    create unlogged table socket_io_attachments (
      id bigserial primary key,
      created_at timestamptz not null default now(),
      payload bytea not null
    )
  `.execute(db);
}

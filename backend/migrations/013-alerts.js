import { sql } from 'kysely';
import { ownedBy, required } from '../database/columns.js';
import { clustered, isPostgres } from '../database/dialect.js';

const dataField = (db, name) =>
  isPostgres(db) ? sql`data::json ->> ${sql.lit(name)}` : sql`json_extract(data, ${sql.lit(`$.${name}`)})`;

async function extendInbox(db) {
  const add = (...column) =>
    db.schema
      .alterTable('notifications')
      .addColumn(...column)
      .execute();
  // Names the cause, so that one cause never tells one reader twice.
  await add('key', 'text');
  // The entry, message or check-in whose words it repeats.
  await add('quotedId', 'text');
  await add('readAt', 'bigint');
  // Only for what is not routine is it recorded when the first of the reader's devices showed it.
  await add('wantsReceipt', 'integer', (column) => column.notNull().defaultTo(0));
  await add('receivedAt', 'bigint');

  // What a device has already shown must not all turn up as new.
  const shownThrough = sql`(select max("acknowledgedId") from sessions where sessions."userId" = notifications."userId")`;
  await db
    .updateTable('notifications')
    .set({
      quotedId: sql`coalesce(${dataField(db, 'entryId')}, ${dataField(db, 'messageId')})`,
      readAt: sql`case when id <= ${shownThrough} then "createdAt" end`,
    })
    .execute();

  const index = (name) => db.schema.createIndex(`notifications_${name}`).on('notifications');
  await index('key').unique().columns(['key', 'userId']).execute();
  await index('quotedId').column('quotedId').where('quotedId', 'is not', null).execute();
  await index('unread').columns(['userId', 'id']).where(sql.ref('readAt'), 'is', null).execute();
}

export async function up(db) {
  await extendInbox(db);
  // A member who has chosen nothing has no row.
  await clustered(db, db.schema.createTable('alertChoices'))
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('choices', 'text', required)
    .execute();
}

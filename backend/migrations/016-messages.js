import { sql } from 'kysely';
import { addIndex, nullOnDelete, ownedBy, primary, required } from '../database/columns.js';

async function changeMessages(db) {
  await sql`
    insert into timers ("familyId", kind, key, "userId", "dueAt")
    select "familyId", 'message', id, "senderId", "sendAt" from messages where status = 'scheduled'
  `.execute(db);
  await db.schema.dropIndex('messages_status_sendAt').execute();

  // Set on a direct message when the organiser gives one of its two members a new phone.
  for (const side of ['hiddenFromSender', 'hiddenFromRecipient']) {
    await db.schema
      .alterTable('messages')
      .addColumn(side, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }

  // Counts a sender's unread messages without reading their rows. PostgreSQL would cut a longer name short.
  const columns = ['senderId', 'thread', 'familyId', 'position', 'hiddenFromRecipient'];
  await db.schema.createIndex('messages_unread').on('messages').columns(columns).execute();
  await db.schema.dropIndex('messages_senderId').execute();
}

async function addCheckIns(db) {
  await db.schema
    .createTable('checkIns')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('kind', 'text', required)
    // The member whom a request asks to check in.
    .addColumn('askedId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('recordedAt', 'bigint')
    .addColumn('placeName', 'text')
    .addColumn('pressedAt', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('answeredBy', 'text', nullOnDelete('users.id'))
    .addColumn('answeredAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  for (const column of ['familyId', 'userId', 'askedId', 'answeredBy', 'expiresAt'])
    await addIndex(db, 'checkIns', column);
}

export async function up(db) {
  await changeMessages(db);
  await addCheckIns(db);
}

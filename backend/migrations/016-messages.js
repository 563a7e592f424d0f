import { sql } from 'kysely';

export async function up(db) {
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
}

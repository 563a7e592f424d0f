import { sql } from 'kysely';

export async function up(db) {
  // A first acknowledgement can cover months of alerts, of which few await a receipt.
  await db.schema
    .createIndex('notifications_awaitingReceipt')
    .on('notifications')
    .columns(['userId', 'id'])
    .where(sql`"wantsReceipt" = 1 and "receivedAt" is null`)
    .execute();
}

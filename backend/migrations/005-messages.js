import { addIndex, ownedBy, primary, required } from '../database/columns.js';
import { clustered } from '../database/dialect.js';

export async function up(db) {
  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('senderId', 'text', ownedBy('users.id'))
    .addColumn('recipientId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    // "everyone", or the two members' ids in sorted order.
    .addColumn('thread', 'text', required)
    // Its place in the thread once sent: the time of sending, raised where needed to follow the message before.
    .addColumn('position', 'bigint')
    .addColumn('kind', 'text', required)
    .addColumn('text', 'text')
    .addColumn('audioKey', 'text')
    .addColumn('durationS', 'integer')
    .addColumn('sendAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .execute();
  await addIndex(db, 'messages', 'familyId', 'thread', 'position');
  await addIndex(db, 'messages', 'senderId');
  await addIndex(db, 'messages', 'recipientId');
  await addIndex(db, 'messages', 'familyId', 'status', 'sendAt');
  await addIndex(db, 'messages', 'status', 'sendAt');

  // How far a member has read in each thread. A message's `readBy` comes from these.
  await clustered(db, db.schema.createTable('readMarks'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('thread', 'text', required)
    .addColumn('position', 'bigint', required)
    .addPrimaryKeyConstraint('readMarks_pkey', ['userId', 'thread'])
    .execute();
}

import { addIndex, nullOnDelete, ownedBy, required } from '../database/columns.js';
import { clustered } from '../database/dialect.js';

export async function up(db) {
  // Who gets the points, where that is not whoever ticked.
  await db.schema.alterTable('ticks').addColumn('earnerId', 'text', nullOnDelete('users.id')).execute();
  await addIndex(db, 'ticks', 'earnerId');
  // Where a tick stands among its occurrence's others, if not at its own time.
  await db.schema.alterTable('ticks').addColumn('rank', 'bigint').execute();

  // The id lets a long read go on from where it stopped.
  await db.schema.dropIndex('entries_familyId_lastDay_firstDay').execute();
  await addIndex(db, 'entries', 'familyId', 'lastDay', 'id', 'firstDay');

  // An entry as it was before someone else changed it, for the minute until its assignee is told.
  await clustered(db, db.schema.createTable('untoldChanges'))
    .addColumn('readerId', 'text', ownedBy('users.id'))
    .addColumn('entryId', 'text', ownedBy('entries.id'))
    .addColumn('changedBy', 'text', ownedBy('users.id'))
    .addColumn('since', 'bigint', required)
    .addColumn('before', 'text')
    .addPrimaryKeyConstraint('untoldChanges_pkey', ['readerId', 'entryId'])
    .execute();
  await addIndex(db, 'untoldChanges', 'entryId');
  await addIndex(db, 'untoldChanges', 'changedBy');
}

import { addIndex, ownedBy, required } from '../database/columns.js';
import { clustered, withCountedId } from '../database/dialect.js';

const counted = (column) => column.notNull().defaultTo(0);

export async function up(db) {
  await clustered(db, db.schema.createTable('timers'))
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('kind', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('dueAt', 'bigint', required)
    // Shows which timers were set by a clock that was ahead.
    .addColumn('setAt', 'bigint', counted)
    .addColumn('failures', 'integer', counted)
    .addPrimaryKeyConstraint('timers_pkey', ['familyId', 'kind', 'key'])
    .execute();
  await addIndex(db, 'timers', 'dueAt');
  await addIndex(db, 'timers', 'userId');

  // Each stretch of time for which a server process was at work.
  await withCountedId(db, db.schema.createTable('serverRuns'))
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint', required)
    .execute();
}

import { addIndex, nullOnDelete, ownedBy, primary, required } from '../database/columns.js';
import { clustered, withCountedId } from '../database/dialect.js';

async function createEntries(db) {
  // Each change to an entry or a mark takes the family's next version, and phones ask for what is past theirs.
  await clustered(db, db.schema.createTable('calendars'))
    .addColumn('familyId', 'text', (column) => ownedBy('families.id')(column).primaryKey())
    .addColumn('version', 'bigint', required)
    // Versions count on from this time, so a cursor from before a restore is always below it.
    .addColumn('floor', 'bigint', required)
    .addColumn('entryCount', 'integer', required)
    .execute();

  // A deleted entry keeps only its first three columns, so that no late edit can bring it back.
  await db.schema
    .createTable('entries')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('createdBy', 'text', nullOnDelete('users.id'))
    // These three are derived from the fields, for queries.
    .addColumn('firstDay', 'text')
    .addColumn('lastDay', 'text')
    .addColumn('lateCheckAt', 'bigint')
    .addColumn('fields', 'text')
    .addColumn('history', 'text')
    .execute();
  await addIndex(db, 'entries', 'familyId', 'version');
  await addIndex(db, 'entries', 'familyId', 'lastDay', 'firstDay');
  await addIndex(db, 'entries', 'createdBy');
  await addIndex(db, 'entries', 'lateCheckAt');

  // The start of the last occurrence for which the family was told that a member is late.
  await clustered(db, db.schema.createTable('lateNotices'))
    .addColumn('entryId', 'text', ownedBy('entries.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('start', 'bigint', required)
    .addPrimaryKeyConstraint('lateNotices_pkey', ['entryId', 'userId'])
    .execute();
  await addIndex(db, 'lateNotices', 'userId');
}

async function createOccurrences(db) {
  await withCountedId(db, db.schema.createTable('ticks'))
    .addColumn('entryId', 'text', ownedBy('entries.id'))
    .addColumn('slot', 'text', required)
    .addColumn('userId', 'text', nullOnDelete('users.id'))
    .addColumn('status', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('changeId', 'text')
    .execute();
  await addIndex(db, 'ticks', 'entryId', 'slot');
  await addIndex(db, 'ticks', 'userId');

  // What an occurrence's ticks add up to. One that nobody has ticked has no row.
  await clustered(db, db.schema.createTable('marks'))
    .addColumn('entryId', 'text', ownedBy('entries.id'))
    .addColumn('slot', 'text', required)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    .addColumn('version', 'bigint', required)
    .addColumn('date', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('doneBy', 'text', nullOnDelete('users.id'))
    .addColumn('doneAt', 'bigint')
    .addColumn('changedAt', 'bigint', required)
    .addPrimaryKeyConstraint('marks_pkey', ['entryId', 'slot'])
    .execute();
  await addIndex(db, 'marks', 'familyId', 'version');
  await addIndex(db, 'marks', 'familyId', 'slot');
  await addIndex(db, 'marks', 'doneBy');
}

async function createScores(db) {
  await withCountedId(db, db.schema.createTable('pointEvents'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    // Not a reference: points outlive their entry.
    .addColumn('entryId', 'text', required)
    .addColumn('slot', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('points', 'integer', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await addIndex(db, 'pointEvents', 'userId', 'at', 'points');
  await addIndex(db, 'pointEvents', 'entryId', 'slot');

  await clustered(db, db.schema.createTable('pointTotals'))
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('points', 'integer', required)
    .execute();

  await withCountedId(db, db.schema.createTable('badges'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('badgeCode', 'text', required)
    .addColumn('awardedAt', 'bigint', required)
    .addUniqueConstraint('badges_once', ['userId', 'badgeCode'])
    .execute();

  await withCountedId(db, db.schema.createTable('praises'))
    .addColumn('badgeId', 'bigint', ownedBy('badges.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addUniqueConstraint('praises_once', ['badgeId', 'userId'])
    .execute();
  await addIndex(db, 'praises', 'userId');
}

export async function up(db) {
  await createEntries(db);
  await createOccurrences(db);
  await createScores(db);
}

import { addIndex, nullOnDelete, ownedBy, primary, required } from '../database/columns.js';
import { clustered, withCountedId } from '../database/dialect.js';

export async function up(db) {
  // One for each member. Its small id, and whole-number coordinates, keep a point to a few dozen bytes.
  await withCountedId(db, db.schema.createTable('tracks'))
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).unique())
    .addColumn('state', 'text', required)
    .execute();

  await clustered(db, db.schema.createTable('points'))
    .addColumn('trackId', 'bigint', ownedBy('tracks.id'))
    .addColumn('recordedAt', 'bigint', required)
    .addColumn('latE7', 'integer', required)
    .addColumn('lngE7', 'integer', required)
    .addColumn('accuracyM', 'integer')
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('points_pkey', ['trackId', 'recordedAt'])
    .execute();

  await db.schema
    .createTable('spots')
    .addColumn('id', 'text', primary)
    .addColumn('familyId', 'text', ownedBy('families.id'))
    // The order in which the family made its spots.
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('radiusM', 'integer', required)
    .addColumn('watchedUserIds', 'text', required)
    .addColumn('notifyArrive', 'boolean', required)
    .addColumn('notifyDepart', 'boolean', required)
    .addColumn('createdBy', 'text', nullOnDelete('users.id'))
    .execute();
  await addIndex(db, 'spots', 'familyId', 'position');
  await addIndex(db, 'spots', 'createdBy');

  await withCountedId(db, db.schema.createTable('spotEvents'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    // Not a reference: an event outlives its spot.
    .addColumn('spotId', 'text', required)
    .addColumn('spotName', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('confirmedAt', 'bigint')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'spotEvents', 'userId', 'at');
  await addIndex(db, 'spotEvents', 'expiresAt');

  await withCountedId(db, db.schema.createTable('notifications'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('aboutUserId', 'text', ownedBy('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('data', 'text', required)
    // When the thing that it tells of happened. Retention counts from here.
    .addColumn('at', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'notifications', 'userId', 'id');
  await addIndex(db, 'notifications', 'aboutUserId');
  await addIndex(db, 'notifications', 'expiresAt');
}

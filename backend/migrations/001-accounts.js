import { addIndex, ownedBy, primary, required } from '../database/columns.js';
import { clustered } from '../database/dialect.js';

export async function up(db) {
  await clustered(db, db.schema.createTable('families'))
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('timeZone', 'text', required)
    .addColumn('organiserId', 'text', required)
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('inviteExpiresAt', 'bigint', required)
    .addColumn('planSubscriberId', 'text')
    .addColumn('planExpiresAt', 'bigint')
    // The longest retention that any of the family's stored history was given.
    .addColumn('historyDays', 'integer', required)
    // Counts changes to the family's spots, so that a copy of them can be checked cheaply.
    .addColumn('spotsVersion', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'families', 'planSubscriberId');

  await clustered(db, db.schema.createTable('users'))
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailProvenAt', 'bigint')
    .addColumn('passwordHash', 'text')
    .addColumn('familyId', 'text', (column) => column.references('families.id'))
    .addColumn('joinedAt', 'bigint')
    .addColumn('nickname', 'text')
    .addColumn('color', 'text')
    .addColumn('character', 'integer')
    .addColumn('notify', 'text', required)
    .addColumn('shareLocation', 'boolean', required)
    // When, and by which sign-in, sharing was last switched. While it is on, that sign-in reports.
    .addColumn('sharingChangedAt', 'bigint', required)
    .addColumn('sharingSessionId', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await addIndex(db, 'users', 'familyId');

  await clustered(db, db.schema.createTable('sessions'))
    // The hash of the token.
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('acknowledgedId', 'bigint', required)
    .addColumn('deviceIssue', 'text')
    .execute();
  await addIndex(db, 'sessions', 'userId');
  await addIndex(db, 'sessions', 'lastUsedAt');

  await db.schema
    .createTable('pushTokens')
    .addColumn('token', 'text', primary)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .execute();
  await addIndex(db, 'pushTokens', 'userId');

  await db.schema
    .createTable('attempts')
    .addColumn('key', 'text', primary)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'attempts', 'expiresAt');
}

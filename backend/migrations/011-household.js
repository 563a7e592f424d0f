import { sql } from 'kysely';
import { addIndex, ownedBy, primary, required } from '../database/columns.js';

const addColumn = (db, table, ...column) =>
  db.schema
    .alterTable(table)
    .addColumn(...column)
    .execute();

/** Nothing recorded which sign-in registered a token, so it goes to its user's latest, or ends if they have none. */
async function tiePushTokensToSessions(db) {
  await addColumn(db, 'pushTokens', 'sessionId', 'text', (column) =>
    column.references('sessions.id').onDelete('cascade'),
  );
  await addIndex(db, 'pushTokens', 'sessionId');
  const latest = db.selectFrom('sessions').select('id').whereRef('sessions.userId', '=', 'pushTokens.userId');
  await db
    .updateTable('pushTokens')
    .set({ sessionId: latest.orderBy('lastUsedAt', 'desc').limit(1) })
    .execute();
  await db.deleteFrom('pushTokens').where('sessionId', 'is', null).execute();
}

export async function up(db) {
  // In place, which SQLite can do since 3.53. Rebuilding the table would set off every cascade from it.
  await sql`alter table "users" alter column "email" drop not null`.execute(db);
  // When the organiser last paired a phone for this member.
  await addColumn(db, 'users', 'pairedAt', 'bigint');
  await addColumn(db, 'users', 'phoneNumber', 'text');
  await addColumn(db, 'sessions', 'deviceName', 'text');
  await addColumn(db, 'families', 'inviteKey', 'text');
  // The sign-in that asked for the link, if any did.
  await addColumn(db, 'signInLinks', 'askerId', 'text');
  await tiePushTokensToSessions(db);

  await db.schema
    .createTable('pairings')
    // The hash of the code.
    .addColumn('id', 'text', primary)
    .addColumn('keyHash', 'text', required)
    .addColumn('userId', 'text', (column) => ownedBy('users.id')(column).unique())
    .addColumn('shownBySessionId', 'text', ownedBy('sessions.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await addIndex(db, 'pairings', 'shownBySessionId');
}

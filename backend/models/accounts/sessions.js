import { preparedQuery } from '../../database/prepared.js';
import { toUser } from './users.js';

/** Two tries of one sign-in that overlap have the same id. */
export const insertSession = (tx, session) =>
  tx
    .insertInto('sessions')
    .values(session)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ lastUsedAt: session.lastUsedAt }))
    .execute();

const selectSignIn = preparedQuery((db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['lastUsedAt', 'acknowledgedId'])
    .where('sessions.id', '=', sessionId),
);

export async function findSignIn(db, sessionId) {
  const [row] = await selectSignIn(db, { sessionId });
  if (!row) return undefined;
  const { lastUsedAt, acknowledgedId, ...user } = row;
  return { ...toUser(user), session: { id: sessionId, lastUsedAt, acknowledgedId } };
}

const selectSession = preparedQuery((db, { id }) => db.selectFrom('sessions').selectAll().where('id', '=', id));

export const findSession = async (db, id) => (await selectSession(db, { id }))[0];

export const listSessionsOf = (db, userId) =>
  db.selectFrom('sessions').selectAll().where('userId', '=', userId).orderBy('lastUsedAt', 'desc').execute();

export const updateSessions = (tx, ids, fields) =>
  tx.updateTable('sessions').set(fields).where('id', 'in', ids).execute();

const raiseAcknowledgedId = preparedQuery((db, { sessionId, userId, throughId }) =>
  db
    .updateTable('sessions')
    .set(({ fn, selectFrom }) => ({
      acknowledgedId: fn.coalesce(
        selectFrom('notifications')
          .select((row) => row.fn.max('notifications.id').as('id'))
          .where('notifications.userId', '=', userId)
          .where('notifications.id', '<=', throughId)
          .whereRef('notifications.id', '>', 'acknowledgedId'),
        'acknowledgedId',
      ),
    }))
    .where('id', '=', sessionId),
);

/** Moves only forwards, and only as far as what exists, or a wrong id would silence every later alert. */
export const acknowledgeThrough = (tx, { sessionId, userId }, throughId) =>
  raiseAcknowledgedId(tx, { sessionId, userId, throughId });

const deleteWhere = async (tx, ...condition) =>
  (
    await tx
      .deleteFrom('sessions')
      .where(...condition)
      .returning('id')
      .execute()
  ).map(({ id }) => id);

// Each returns the ids that it deleted.
export const deleteSession = (tx, id) => deleteWhere(tx, 'id', '=', id);
export const deleteSessionsUnusedSince = (tx, time, limit) =>
  deleteWhere(tx, 'id', 'in', tx.selectFrom('sessions').select('id').where('lastUsedAt', '<=', time).limit(limit));

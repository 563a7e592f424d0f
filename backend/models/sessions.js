import { toUser } from './users.js';

export const insertSession = (tx, session) => tx.insertInto('sessions').values(session).execute();

export async function findSignIn(db, sessionId) {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['lastUsedAt', 'acknowledgedId'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { lastUsedAt, acknowledgedId, ...user } = row;
  return { ...toUser(user), session: { id: sessionId, lastUsedAt, acknowledgedId } };
}

export const findSession = (db, id) => db.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst();

export const updateSessions = (tx, ids, fields) =>
  tx.updateTable('sessions').set(fields).where('id', 'in', ids).execute();

export const raiseAcknowledgedId = (tx, id, acknowledgedId) =>
  tx
    .updateTable('sessions')
    .set({ acknowledgedId })
    .where('id', '=', id)
    .where('acknowledgedId', '<', acknowledgedId)
    .execute();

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
export const deleteSessionsOf = (tx, userId) => deleteWhere(tx, 'userId', '=', userId);
export const deleteSessionsUnusedSince = (tx, time, limit) =>
  deleteWhere(tx, 'id', 'in', tx.selectFrom('sessions').select('id').where('lastUsedAt', '<=', time).limit(limit));

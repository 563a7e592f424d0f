import { toNotification } from '../alerts/notifications.js';

export const insertWarning = (tx, warning) =>
  tx
    .insertInto('warnings')
    .values(warning)
    .onConflict((conflict) => conflict.column('key').doNothing())
    .execute();

const openAt = (db, now) => db.selectFrom('warnings').selectAll().where('expiresAt', '>', now);

export const listWarningsAbout = (db, userId, now) => openAt(db, now).where('userId', '=', userId).execute();

export const listWarningsIn = (db, familyId, now) => openAt(db, now).where('familyId', '=', familyId).execute();

export const findWarningByKey = (db, key, now) => openAt(db, now).where('key', '=', key).executeTakeFirst();

/** The open warnings that a reader was told of, newest first, each with its inbox row as `notification`. */
export async function listWarningsFor(db, { id: readerId, familyId }, now) {
  const rows = await db
    .selectFrom('warnings')
    .innerJoin('notifications', 'notifications.key', 'warnings.key')
    .innerJoin('users', 'users.id', 'warnings.userId')
    .selectAll('notifications')
    .select(['warnings.id as warningId', 'answeredBy', 'answeredAt', 'shareLocation'])
    .where('warnings.familyId', '=', familyId)
    .where('notifications.userId', '=', readerId)
    .where('warnings.expiresAt', '>', now)
    .where('notifications.expiresAt', '>', now)
    .orderBy('notifications.id', 'desc')
    .execute();
  return rows.map(({ warningId, answeredBy, answeredAt, shareLocation, ...row }) => ({
    ...{ id: warningId, answeredBy, answeredAt, isHidden: !shareLocation },
    notification: toNotification(row),
  }));
}

/** The first answer stands. */
export const saveAnswer = (tx, id, answeredBy, answeredAt) =>
  tx
    .updateTable('warnings')
    .set({ answeredBy, answeredAt })
    .where('id', '=', id)
    .where('answeredBy', 'is', null)
    .execute();

export const deleteWarning = (tx, id) => tx.deleteFrom('warnings').where('id', '=', id).execute();

/** What the member had answered is open again, since they are no longer there to see to it. */
export async function deleteWarningsInvolving(tx, userId) {
  await tx.deleteFrom('warnings').where('userId', '=', userId).execute();
  await tx
    .updateTable('warnings')
    .set({ answeredBy: null, answeredAt: null })
    .where('answeredBy', '=', userId)
    .execute();
}

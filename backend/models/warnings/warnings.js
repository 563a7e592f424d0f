import lodash from 'lodash';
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
  const warnings = await db
    .selectFrom('warnings')
    .innerJoin('users', 'users.id', 'warnings.userId')
    .select(['warnings.id', 'key', 'answeredBy', 'answeredAt', 'shareLocation'])
    .where('warnings.familyId', '=', familyId)
    .where('expiresAt', '>', now)
    .execute();
  if (warnings.length === 0) return [];

  // By key alone: given the reader too, SQLite goes through their whole inbox.
  const byKey = lodash.keyBy(warnings, 'key');
  const rows = await db.selectFrom('notifications').selectAll().where('key', 'in', Object.keys(byKey)).execute();
  return rows
    .filter(({ userId, expiresAt }) => userId === readerId && expiresAt > now)
    .sort((a, b) => b.id - a.id)
    .map((row) => {
      const { id, answeredBy, answeredAt, shareLocation } = byKey[row.key];
      return { id, answeredBy, answeredAt, isHidden: !shareLocation, notification: toNotification(row) };
    });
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

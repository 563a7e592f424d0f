import { preparedQuery } from '../../database/prepared.js';

const unreadOf = (db, userId, now) =>
  db.selectFrom('notifications').where('userId', '=', userId).where('readAt', 'is', null).where('expiresAt', '>', now);

export const listUnreadIds = async (db, userId, now, limit) =>
  (await unreadOf(db, userId, now).select('id').orderBy('id', 'desc').limit(limit).execute()).map(({ id }) => id);

/** The ids of the oldest `limit` unread alerts up to `throughId`, expired or not. */
export async function listUnreadIdsThrough(db, userId, throughId, limit) {
  const unread = db.selectFrom('notifications').select('id').where('userId', '=', userId).where('readAt', 'is', null);
  return (await unread.where('id', '<=', throughId).orderBy('id').limit(limit).execute()).map(({ id }) => id);
}

/** Marks a reader's alerts with these `ids`, or else those that quote one of `quotedIds`. */
export const markRead = (tx, userId, { ids, quotedIds }, now) =>
  tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(ids ? 'id' : 'quotedId', 'in', ids ?? quotedIds)
    .returning('wantsReceipt')
    .execute();

const setReceived = preparedQuery((db, { userId, afterId, throughId, now }) =>
  db
    .updateTable('notifications')
    .set({ receivedAt: now })
    .where('userId', '=', userId)
    .where('id', '>', afterId)
    .where('id', '<=', throughId)
    .where((row) => row('wantsReceipt', '=', row.lit(1)))
    .where('receivedAt', 'is', null)
    .returning('id'),
);

/** Returns whether any alert in that range was waiting for a receipt. */
export const markReceived = async (tx, range) => (await setReceived(tx, range)).length > 0;

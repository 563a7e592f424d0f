import { preparedQuery } from '../../database/prepared.js';

const unreadOf = (db, userId, now) =>
  db.selectFrom('notifications').where('userId', '=', userId).where('readAt', 'is', null).where('expiresAt', '>', now);

export const listUnreadIds = async (db, userId, now, limit) =>
  (await unreadOf(db, userId, now).select('id').orderBy('id', 'desc').limit(limit).execute()).map(({ id }) => id);

/** Marks a reader's alerts with these `ids`, or all up to `throughId`, or those that quote one of `quotedIds`. */
export const markRead = (tx, userId, { ids = [], throughId = 0, quotedIds = [] }, now) =>
  tx
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where((row) =>
      row.or([
        row('id', '<=', throughId),
        ...(ids.length > 0 ? [row('id', 'in', ids)] : []),
        ...(quotedIds.length > 0 ? [row('quotedId', 'in', quotedIds)] : []),
      ]),
    )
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

import lodash from 'lodash';
import { bulkQuery, preparedQuery } from '../../database/prepared.js';

export const toNotification = (row) => ({ ...row, data: JSON.parse(row.data) });

const insert = bulkQuery((db, rows) =>
  db
    .insertInto('notifications')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['key', 'userId']).doNothing())
    .returningAll(),
);

/** Returns the rows that are new: one whose reader already has its key is left out. */
export async function insertNotifications(tx, notifications) {
  const rows = notifications.map((row) => ({
    ...{ userId: row.userId, aboutUserId: row.aboutUserId, key: row.key, quotedId: row.quotedId },
    ...{ title: row.title, body: row.body, data: JSON.stringify(row.data) },
    ...{ at: row.at, createdAt: row.createdAt, expiresAt: row.expiresAt },
    ...{ wantsReceipt: Number(row.wantsReceipt), receivedAt: row.receivedAt },
  }));
  return (await insert(tx, rows)).rows.map(toNotification).sort((a, b) => a.id - b.id);
}

export async function findNotification(db, id) {
  const row = await db.selectFrom('notifications').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toNotification(row);
}

export const listNotificationsByKey = async (db, key) =>
  (await db.selectFrom('notifications').selectAll().where('key', '=', key).orderBy('id').execute()).map(toNotification);

export const deleteNotificationsByKey = (tx, key) => tx.deleteFrom('notifications').where('key', '=', key).execute();

// Well under either database's limit on a statement's parameters.
const IDS_PER_STATEMENT = 1000;

/** Returns the ids of the readers who lost one. */
export async function deleteNotificationsQuoting(tx, ids) {
  const deleted = [];
  for (const some of lodash.chunk(ids, IDS_PER_STATEMENT)) {
    deleted.push(...(await tx.deleteFrom('notifications').where('quotedId', 'in', some).returning('userId').execute()));
  }
  return [...new Set(deleted.map(({ userId }) => userId))];
}

const inboxOf = (db, userId, now) =>
  db.selectFrom('notifications').selectAll().where('userId', '=', userId).where('expiresAt', '>', now);

export const listNotificationsBefore = async (db, userId, { id, now, limit }) =>
  (await inboxOf(db, userId, now).where('id', '<', id).orderBy('id', 'desc').limit(limit).execute()).map(
    toNotification,
  );

const selectAfter = preparedQuery((db, { userId, id, now, limit }) =>
  inboxOf(db, userId, now).where('id', '>', id).orderBy('id').limit(limit),
);

export const listNotificationsAfter = async (db, userId, page) =>
  (await selectAfter(db, { userId, ...page })).map(toNotification);

export async function findNewestNotificationId(db, userId) {
  const { id } = await db
    .selectFrom('notifications')
    .select(({ fn }) => fn.max('id').as('id'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return id ?? 0;
}

/** Deletes a member's own inbox, and what others were told about them. */
export const deleteNotificationsInvolving = (tx, userId) =>
  tx
    .deleteFrom('notifications')
    .where((row) => row.or([row('userId', '=', userId), row('aboutUserId', '=', userId)]))
    .execute();

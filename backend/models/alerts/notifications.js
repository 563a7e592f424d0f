import { bulkQuery, preparedQuery } from '../../database/prepared.js';

const toNotification = (row) => ({ ...row, data: JSON.parse(row.data) });

const insert = bulkQuery((db, rows) => db.insertInto('notifications').values(rows).returningAll());

export async function insertNotifications(tx, notifications) {
  const rows = notifications.map(({ userId, aboutUserId, title, body, data, at, createdAt, expiresAt }) => ({
    ...{ userId, aboutUserId, title, body, at, createdAt, expiresAt },
    data: JSON.stringify(data),
  }));
  return (await insert(tx, rows)).rows.map(toNotification).sort((a, b) => a.id - b.id);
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

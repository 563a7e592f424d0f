import { retentionMsAt } from '@family/rules/billing/tiers';
import {
  insertNotifications,
  listNotificationsAfter,
  listNotificationsBefore,
} from '../../models/alerts/notifications.js';
import { deliver } from './push.js';
import { viewNotification } from './views.js';

const PAGE_SIZE = 100;
const UNACKNOWLEDGED_PER_REPLY = 20;

/** The inbox row that tells `reader` of something that happened `at` a time. It expires with that history. */
export const inboxRow = (family, reader, { aboutUserId, title, body, data, at }, now) => ({
  userId: reader.id,
  aboutUserId,
  title,
  body,
  data: { userId: aboutUserId, ...data },
  at,
  createdAt: now,
  expiresAt: at + retentionMsAt(family, now),
});

/** Puts a notice in the inbox of each reader who has its `toggle` on, and pushes it after the commit. */
export async function notify({ context, tx, now, family, afterCommit }, readers, { toggle, ...notice }) {
  const rows = readers
    .filter((reader) => reader.notify[toggle])
    .map((reader) => inboxRow(family, reader, { at: now, ...notice }, now));
  const notifications = await insertNotifications(tx, rows);
  afterCommit(() => notifications.forEach((notification) => deliver(context, notification)));
}

export async function readInbox({ db }, user, cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await listNotificationsBefore(db.read, user.id, { id: cursor, now: Date.now(), limit: PAGE_SIZE + 1 });
  const notifications = rows.slice(0, PAGE_SIZE).map(viewNotification);
  return { notifications, nextCursor: rows.length > PAGE_SIZE ? notifications.at(-1).id : null };
}

export async function listUnacknowledged(db, { userId, acknowledgedId }, now) {
  const rows = await listNotificationsAfter(db, userId, { id: acknowledgedId, now, limit: UNACKNOWLEDGED_PER_REPLY });
  return rows.map(viewNotification);
}

export const readUnacknowledged = ({ db }, user) =>
  listUnacknowledged(db.read, { userId: user.id, ...user.session }, Date.now());

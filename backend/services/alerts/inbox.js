import { isHushed } from '@family/rules/alerts/decision';
import { MINUTE } from '@family/rules/time/durations';
import { findChoices } from '../../models/alerts/choices.js';
import {
  deleteNotificationsQuoting,
  listNotificationsAfter,
  listNotificationsBefore,
} from '../../models/alerts/notifications.js';
import { announceTo } from '../transactions.js';
import { viewNotification } from './views.js';

const PAGE_SIZE = 100;
const UNACKNOWLEDGED_PER_REPLY = 20;

export async function readInbox({ db }, user, cursor = Number.MAX_SAFE_INTEGER) {
  const rows = await listNotificationsBefore(db.read, user.id, { id: cursor, now: Date.now(), limit: PAGE_SIZE + 1 });
  const notifications = rows.slice(0, PAGE_SIZE).map(viewNotification);
  return { notifications, nextCursor: rows.length > PAGE_SIZE ? notifications.at(-1).id : null };
}

export async function listUnacknowledged(db, { userId, acknowledgedId }, now) {
  const rows = await listNotificationsAfter(db, userId, { id: acknowledgedId, now, limit: UNACKNOWLEDGED_PER_REPLY });
  if (!rows.some(({ createdAt }) => now - createdAt > MINUTE)) return rows.map(viewNotification);
  // One that was raised by day may be collected by night.
  const { quietHours } = await findChoices(db, userId);
  const hush = (data) => (isHushed(data, quietHours, now) ? { ...data, silent: true } : data);
  return rows.map((row) => viewNotification({ ...row, data: hush(row.data) }));
}

export const readUnacknowledged = ({ db }, user) =>
  listUnacknowledged(db.read, { userId: user.id, ...user.session }, Date.now());

/** Takes every alert that repeats the words of these entries, messages or check-ins out of every inbox. */
export async function eraseAlertsQuoting(transaction, ids) {
  const readerIds = await deleteNotificationsQuoting(transaction.tx, ids);
  if (readerIds.length > 0) announceTo(transaction, readerIds, 'inbox');
}

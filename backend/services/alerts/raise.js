import { alertsFor } from '@family/rules/alerts/decision';
import { kindOf } from '@family/rules/alerts/kinds';
import { wordAlert } from '@family/rules/alerts/wording';
import { retentionMsAt } from '@family/rules/billing/tiers';
import { toWallTime } from '@family/rules/time/days';
import {
  deleteNotificationsByKey,
  insertNotifications,
  listNotificationsByKey,
} from '../../models/alerts/notifications.js';
import { listReaders } from '../../models/alerts/readers.js';
import { deliverAlerts } from './delivery.js';
import { scheduleMail } from './mail.js';

export const fullKey = (kind, key) => `${kind}:${key}`;

/** "17:05" */
export const clockIn = (timeZone) => (instant) =>
  new Date(toWallTime(Date.parse(instant), timeZone)).toISOString().slice(11, 16);

function toRow({ key, at, aboutUserId, outcome, data: given }, reader, members, now) {
  const { urgency, quotes } = kindOf(given);
  const nickname = members.find(({ id }) => id === given.userId)?.nickname ?? null;
  const data = { nickname, ...given, silent: outcome === 'silent' };
  const voice = {
    name: data.nickname,
    isOwn: data.userId === reader.id,
    clock: clockIn(reader.timeZone),
    omitsDay: true,
  };
  return {
    ...wordAlert(data, voice),
    ...{ userId: reader.id, aboutUserId: aboutUserId ?? data.userId, data },
    ...{ key: fullKey(data.kind, key), quotedId: data[quotes] ?? null },
    ...{ wantsReceipt: urgency !== 'routine', receivedAt: null },
    ...{ at: at ?? now, createdAt: now, expiresAt: (at ?? now) + retentionMsAt(reader, now) },
  };
}

async function store(transaction, rows) {
  const stored = await insertNotifications(transaction.tx, rows);
  // The upload thread has no sockets, so it hands its rows to the main one, which calls `deliverAlerts`.
  if (transaction.raised) transaction.raised.push(...stored);
  else transaction.afterCommit(() => deliverAlerts(transaction.context, stored));
  return stored;
}

/** As `raiseAlert`, for several that are decided together, oldest first. */
export async function raiseAlerts(transaction, alerts) {
  if (alerts.length === 0) return [];
  const { tx, now, family } = transaction;
  const members = await listReaders(tx, family.id);
  const rows = members.flatMap((reader) =>
    alertsFor(reader, alerts, now).map((alert) => toRow(alert, reader, members, now)),
  );
  const stored = await store(transaction, rows);
  await scheduleMail(transaction, stored);
  return stored;
}

/**
 * Puts an alert in the inbox of each reader who should have it, and delivers it after the commit. The family must be
 * locked. Returns the new rows.
 *
 * - `data`: its `kind`, the `userId` of the member whom it is about, and what its words and its tap need.
 * - `key`: names the cause within its kind. A reader who has that key is not told again.
 * - `at`: when it happened, if not now. It expires with the history of that time.
 * - `to`: the only members who may be told.
 * - `aboutUserId`: whose leaving erases it, if not `data.userId`'s.
 */
export const raiseAlert = (transaction, alert) => raiseAlerts(transaction, [alert]);

/** Sounds an alert again. It takes its own place in each inbox under a new id, unread. */
export async function repeatAlert(transaction, kind, key) {
  const { tx, now } = transaction;
  const rows = await listNotificationsByKey(tx, fullKey(kind, key));
  await deleteNotificationsByKey(tx, fullKey(kind, key));
  return store(
    transaction,
    rows.map((row) => ({ ...row, createdAt: now, receivedAt: row.receivedAt ?? row.readAt })),
  );
}

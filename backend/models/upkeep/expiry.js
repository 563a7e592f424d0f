import { DAY } from '@family/rules/time/durations';
import { flushTail } from '../location/points.js';

const KEYS = { attempts: 'key', checkIns: 'id', pairings: 'id', spotEvents: 'id', notifications: 'id', warnings: 'id' };

export const EXPIRING_TABLES = Object.keys(KEYS);

/** Deletes up to `limit` expired rows, and returns how many went. */
export async function deleteExpired(tx, table, now, limit) {
  const expired = tx.selectFrom(table).select(KEYS[table]).where('expiresAt', '<=', now).limit(limit);
  const { numDeletedRows } = await tx.deleteFrom(table).where(KEYS[table], 'in', expired).executeTakeFirst();
  return Number(numDeletedRows);
}

const HISTORY = [
  { table: 'points', owner: 'trackId', time: 'recordedAt' },
  { table: 'spotEvents', owner: 'userId', time: 'at' },
  { table: 'notifications', owner: 'userId', time: 'at' },
];

/** An inbox is indexed by id alone. Nothing is stored a day before it happens, so all from `since` on is past this id. */
async function findInboxIdBefore(tx, userId, since) {
  const older = tx
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('createdAt', '<', since - DAY);
  return (await older.orderBy('id', 'desc').limit(1).executeTakeFirst())?.id ?? 0;
}

/** Gives a new retention to a member's unexpired history, from the time `since` on. */
export async function restampHistory(tx, { trackId, userId }, retentionMs, now, since) {
  await flushTail(tx, trackId);
  const inboxId = await findInboxIdBefore(tx, userId, since);
  for (const { table, owner, time } of HISTORY) {
    const isSince = (row) => row(owner, '=', { trackId, userId }[owner]).and(time, '>=', since);
    const isInRange = table === 'notifications' ? (row) => isSince(row).and('id', '>', inboxId) : isSince;
    const newExpiry = (row) => row(time, '+', retentionMs);
    await tx.deleteFrom(table).where(isInRange).where('expiresAt', '<=', now).execute();
    await tx
      .updateTable(table)
      .set({ expiresAt: newExpiry })
      .where(isInRange)
      .where((row) => row('expiresAt', '!=', row.parens(newExpiry(row))))
      .execute();
  }
}

export const LOG_TABLES = ['spotEvents', 'notifications'];

/** Deletes up to `limit` of a family's events or inbox rows from before `time`, and returns how many went. */
export async function deleteLoggedBefore(tx, table, familyId, time, limit) {
  const members = tx.selectFrom('users').select('id').where('familyId', '=', familyId);
  const old = tx.selectFrom(table).select('id').where('userId', 'in', members).where('at', '<', time).limit(limit);
  const { numDeletedRows } = await tx.deleteFrom(table).where('id', 'in', old).executeTakeFirst();
  return Number(numDeletedRows);
}

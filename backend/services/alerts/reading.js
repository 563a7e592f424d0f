import { listUnreadIds, listUnreadIdsThrough, markRead } from '../../models/alerts/reading.js';
import { inBatches } from '../steps.js';
import { announceTo, inTransaction } from '../transactions.js';
import { announceReceipt } from './receipts.js';

// More than any tray holds, or the bell shows.
const MOST_UNREAD_IDS = 200;

async function describeUnread(db, userId, now) {
  const ids = await listUnreadIds(db, userId, now, MOST_UNREAD_IDS);
  return { count: ids.length, ids: ids.map(String) };
}

export const readUnread = ({ db }, user) => describeUnread(db.read, user.id, Date.now());

/** `which` is as for `markRead`. What is read on one of a member's devices is read on all. */
export async function markAlertsRead(transaction, member, which) {
  const marked = await markRead(transaction.tx, member.id, which, transaction.now);
  if (marked.length > 0) announceTo(transaction, [member.id], 'inbox');
  if (marked.some(({ wantsReceipt }) => wantsReceipt))
    transaction.afterCommit(() => announceReceipt(transaction.context, member.familyId));
}

export async function readAlerts(context, user, { ids = [], throughId = 0 }) {
  async function mark(some) {
    if (some.length > 0)
      await inTransaction(context, (transaction) => markAlertsRead(transaction, user, { ids: some }));
    return some.length;
  }
  await mark(ids);
  await inBatches(async (limit) => mark(await listUnreadIdsThrough(context.db.read, user.id, throughId, limit)));
  return readUnread(context, user);
}

import lodash from 'lodash';
import { acknowledgeThrough } from '../../models/accounts/sessions.js';
import { listNotificationsByKey } from '../../models/alerts/notifications.js';
import { markReceived } from '../../models/alerts/reading.js';
import { inTransaction } from '../transactions.js';
import { fullKey } from './raise.js';

const openGroups = new WeakMap();

/** Has the family's phones refetch whatever shows who has received an alert. */
export const announceReceipt = ({ context, afterCommit }, familyId) =>
  afterCommit(() => familyId && context.realtime.toFamily(familyId, 'changed', { topics: ['receipts'] }));

async function record(transaction, { user: { id: userId, familyId, session }, throughId }) {
  const { tx, now } = transaction;
  await acknowledgeThrough(tx, { sessionId: session.id, userId }, throughId);
  const range = { userId, afterId: session.acknowledgedId, throughId, now };
  if (await markReceived(tx, range)) announceReceipt(transaction, familyId);
}

function openGroup(context) {
  const group = { acknowledgements: [] };
  const close = () => openGroups.get(context) === group && openGroups.delete(context);
  group.written = inTransaction(context, async (transaction) => {
    close();
    // In a fixed order, so that two processes cannot deadlock.
    for (const one of lodash.sortBy(group.acknowledgements, 'user.id', 'user.session.id'))
      await record(transaction, one);
  }).finally(close);
  openGroups.set(context, group);
  return group;
}

/** Every phone acknowledges every alert, so those that wait for the database together share one commit. */
export function acknowledgeAlerts(context, user, throughId) {
  const group = openGroups.get(context) ?? openGroup(context);
  group.acknowledgements.push({ user, throughId });
  return group.written;
}

/** Each reader of an alert that is not routine, with when a device of theirs first showed it, or null. */
export const listReceipts = async (db, kind, key) =>
  (await listNotificationsByKey(db, fullKey(kind, key))).map(({ userId, receivedAt, readAt }) => ({
    userId,
    receivedAt: receivedAt ?? readAt,
  }));

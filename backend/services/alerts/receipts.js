import { signedOut } from '../../errors.js';
import { acknowledgeThrough } from '../../models/accounts/sessions.js';
import { listNotificationsByKey } from '../../models/alerts/notifications.js';
import { markReceived } from '../../models/alerts/reading.js';
import { fullKey } from './raise.js';

/** Has the family's phones refetch whatever shows who has received an alert. */
export const announceReceipt = ({ realtime }, familyId) =>
  familyId && realtime.toFamily(familyId, 'changed', { topics: ['receipts'] });

/** On the upload thread. Returns the family to tell, if anyone waits to hear that one of these alerts has arrived. */
export async function storeAcknowledgement({ tx, now }, { sessionId, userId, familyId, acknowledgedId }, throughId) {
  await acknowledgeThrough(tx, { sessionId, userId }, throughId);
  const isAwaited = await markReceived(tx, { userId, afterId: acknowledgedId, throughId, now });
  return { familyToTell: isAwaited ? familyId : null };
}

/** Every phone acknowledges every alert, so these share the uploads' commits rather than wait for turns of their own. */
export async function acknowledgeAlerts(context, sessionId, throughId) {
  const { refusal, familyToTell } = await context.uploads.submit({ sessionId, throughId });
  if (refusal) throw signedOut();
  announceReceipt(context, familyToTell);
}

/** Each reader of an alert that is not routine, with when a device of theirs first showed it, or null. */
export const listReceipts = async (db, kind, key) =>
  (await listNotificationsByKey(db, fullKey(kind, key))).map(({ userId, receivedAt, readAt }) => ({
    userId,
    receivedAt: receivedAt ?? readAt,
  }));

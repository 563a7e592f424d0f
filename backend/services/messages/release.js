import { findMessage, listDue } from '../../models/messages/messages.js';
import { inFamilyTransaction } from '../transactions.js';
import { deliverMessage } from './delivery.js';

const MESSAGES_PER_BATCH = 50;

const release = (transaction, message) => deliverMessage(transaction, message, 'message:released');

/** A scheduled message's timer. A cancel or a read holds the same lock, and may have come first. */
export async function releaseScheduled(transaction, { key }) {
  const message = await findMessage(transaction.tx, key);
  if (message?.status === 'scheduled') await release(transaction, message);
}

/** Reads call this, so that none answers without a message whose time has come. */
export async function releaseInFamily(context, familyId) {
  const isAnyDue = async () => (await listDue(context.db.read, familyId, Date.now(), 1)).length > 0;
  while (!context.stopping.aborted && !context.clock.isOnHold() && (await isAnyDue())) {
    await inFamilyTransaction(context, familyId, async (transaction) => {
      const due = await listDue(transaction.tx, familyId, transaction.now, MESSAGES_PER_BATCH);
      for (const message of due) await release(transaction, message);
    });
  }
}

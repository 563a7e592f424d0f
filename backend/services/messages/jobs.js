import { listDue, listFamiliesWithDue } from '../../models/messages/messages.js';
import { inFamilyTransaction } from '../transactions.js';
import { deliverMessage } from './delivery.js';

const MESSAGES_PER_BATCH = 50;

/** What is due is read under the family's lock, so a cancel or another process either came first or finds it sent. */
const releaseBatch = (context, familyId) =>
  inFamilyTransaction(context, familyId, async (transaction) => {
    for (const message of await listDue(transaction.tx, familyId, transaction.now, MESSAGES_PER_BATCH)) {
      await deliverMessage(transaction, message, 'message:released');
    }
  });

/** Reads call this too, so that none answers without a message whose time has come. */
export async function releaseInFamily(context, familyId) {
  const isAnyDue = async () => (await listDue(context.db.read, familyId, Date.now(), 1)).length > 0;
  while (!context.stopping.aborted && (await isAnyDue())) await releaseBatch(context, familyId);
}

async function releaseDue(context) {
  let familyIds;
  do {
    familyIds = await listFamiliesWithDue(context.db.read, Date.now(), MESSAGES_PER_BATCH);
    for (const familyId of familyIds) await releaseBatch(context, familyId);
  } while (familyIds.length > 0 && !context.stopping.aborted);
}

export const jobs = [{ name: 'release messages', pattern: '* * * * * *', run: releaseDue }];

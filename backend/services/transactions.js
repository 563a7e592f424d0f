import { noFamily } from '../errors.js';
import { lockFamily } from '../models/families/families.js';
import { findUser } from '../models/accounts/users.js';

/**
 * Runs `work(transaction)` in one transaction. Whatever it hands to `transaction.afterCommit` runs once the transaction is on
 * disk, so nobody hears of a change that did not happen.
 */
export async function inTransaction(context, work) {
  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  const result = await context.db.write((tx) => work({ context, tx, now: Date.now(), afterCommit }));
  // The change has happened, whatever becomes of these.
  const report = (error) => context.log.error({ err: error }, 'could not follow up a change');
  await Promise.all(effects.map(async (effect) => effect()).map((done) => done.catch(report)));
  await context.realtime.settled();
  return result;
}

/** Adds the locked `family` to a transaction, and `announce(...topics)` to have its members' phones refetch. */
export async function withFamily(transaction, familyId) {
  const family = await lockFamily(transaction.tx, familyId);
  const announce = (...topics) =>
    transaction.afterCommit(() => transaction.context.realtime.toFamily(familyId, 'changed', { topics }));
  return { ...transaction, family, announce };
}

/** Does nothing if the family is gone. */
export const inFamilyTransaction = (context, familyId, work) =>
  inTransaction(context, async (transaction) => {
    const locked = await withFamily(transaction, familyId);
    return locked.family && work(locked);
  });

/** For what a member does. `transaction.member` is read under the lock, so someone just removed changes nothing. */
export const inMemberTransaction = (context, user, work) =>
  inTransaction(context, async (transaction) => {
    const locked = await withFamily(transaction, user.familyId);
    const member = await findUser(transaction.tx, user.id);
    if (!locked.family || member?.familyId !== locked.family.id) throw noFamily();
    return work({ ...locked, member });
  });

export const announceTo = ({ context, afterCommit }, userIds, ...topics) =>
  afterCommit(() => context.realtime.toUsers(userIds, 'changed', { topics }));

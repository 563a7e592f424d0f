import { DAY, MINUTE } from '@family/rules/time/durations';
import lodash from 'lodash';
import { conflict } from '../../errors.js';
import { claimPurchase, listPurchases } from '../../models/billing/purchases.js';
import { setPlan } from './tiers.js';
import { hashToken } from '../accounts/tokens.js';

export const SOONEST_RECHECK_MS = 5 * MINUTE;

export const purchaseId = ({ store, reference }) => hashToken(`${store}:${reference}`);

export const purchaseTaken = () => conflict('purchase_taken', 'This purchase already counts for another family');

/** Daily for refunds, at the expiry for a renewal, and after that ever less often for a late payment. */
export function nextCheckAt(expiresAt, now) {
  if (expiresAt > now) return Math.min(expiresAt, now + DAY);
  return now + lodash.clamp(now - expiresAt, SOONEST_RECHECK_MS, DAY);
}

/** A family's plan lasts as long as its longest purchase. Returns the family. */
export async function derivePlan(transaction) {
  const { family } = transaction;
  const [{ subscriberId = null, expiresAt = null } = {}] = await listPurchases(transaction.tx, family.id);
  const isSame = family.planExpiresAt === expiresAt && family.planSubscriberId === subscriberId;
  return isSame ? family : setPlan(transaction, { subscriberId, expiresAt });
}

/** Counts a purchase for the transaction's family, and returns the family. */
export async function creditPurchase(transaction, { store, reference, expiresAt }, subscriberId) {
  const claimed = await claimPurchase(transaction.tx, {
    id: purchaseId({ store, reference }),
    store,
    reference,
    familyId: transaction.family.id,
    subscriberId,
    expiresAt,
    checkAt: nextCheckAt(expiresAt, transaction.now),
  });
  if (!claimed) throw purchaseTaken();
  return derivePlan(transaction);
}

import { DAY } from '@family/rules/time/durations';
import { StoreUnavailable } from '../../adapters/billing/storeCall.js';
import { noFamily, notFound, HttpError } from '../../errors.js';
import { findFamily } from '../../models/families/families.js';
import {
  deletePurchase,
  findPurchase,
  listPurchases,
  listPurchasesDue,
  updatePurchase,
} from '../../models/billing/purchases.js';
import { findUserByEmail } from '../../models/accounts/users.js';
import { inMemberTransaction, inFamilyTransaction } from '../transactions.js';
import { creditPurchase, derivePlan, nextCheckAt, purchaseId, purchaseTaken, SOONEST_RECHECK_MS } from './purchases.js';
import { viewPlan } from './views.js';

// Both stores stop trying to collect a payment by then.
const GIVE_UP_AFTER_MS = 60 * DAY;
const CHECKS_PER_RUN = 500;

const viewStatus = ({ billing }, family) => ({
  plan: viewPlan(family, Date.now()),
  billing: billing.kind,
  shop: billing.shop,
});

export async function readBillingStatus(context, user) {
  const family = await findFamily(context.db.read, user.familyId);
  if (!family) throw noFamily();
  return viewStatus(context, family);
}

async function verify({ billing, log }, user, action, proof) {
  try {
    return await billing[action](proof, user.familyId);
  } catch (error) {
    if (!(error instanceof StoreUnavailable)) throw error;
    log.warn({ err: error }, 'could not verify a purchase');
    throw new HttpError(503, 'store_unavailable', 'The store did not answer. Try again: you will not pay twice');
  }
}

/** A purchase follows its subscriber to a new family, and the old one loses it. Nobody else can move it. */
async function releaseFromOtherFamily(context, user, held) {
  if (!held || held.familyId === user.familyId) return;
  if (held.subscriberId !== null && held.subscriberId !== user.id) throw purchaseTaken();
  await inFamilyTransaction(context, held.familyId, async (transaction) => {
    await deletePurchase(transaction.tx, held);
    await derivePlan(transaction);
  });
}

/** `action` is `purchase` or `restore`. The expiry comes from `Billing`, never from the phone. */
export async function settlePurchase(context, user, action, proof) {
  const purchase = await verify(context, user, action, proof);
  if (!purchase) return readBillingStatus(context, user);
  const held = await findPurchase(context.db.read, purchaseId(purchase));
  await releaseFromOtherFamily(context, user, held);
  // Members who share a store account all see its purchase, and it stays with whoever brought it.
  const subscriberId = (held?.expiresAt > Date.now() && held.subscriberId) || user.id;
  const family = await inMemberTransaction(context, user, (transaction) =>
    creditPurchase(transaction, purchase, subscriberId),
  );
  if (purchase.replaces) await checkSoon(context, purchaseId({ store: purchase.store, reference: purchase.replaces }));
  return viewStatus(context, family);
}

async function checkSoon({ db }, id) {
  const purchase = await findPurchase(db.read, id);
  if (purchase) await db.write((tx) => updatePurchase(tx, purchase, { checkAt: Date.now() }));
}

/** A purchase that the store no longer knows keeps the time that was paid for, since a wrong setting looks the same. */
async function recheck(context, purchase) {
  const { expiresAt } = (await context.billing.status(purchase)) ?? purchase;
  await inFamilyTransaction(context, purchase.familyId, async (transaction) => {
    const { tx, now } = transaction;
    // The subscriber may have bought again while the store was answering.
    if ((await findPurchase(tx, purchase.id))?.expiresAt !== purchase.expiresAt) return;
    if (now - expiresAt > GIVE_UP_AFTER_MS) await deletePurchase(tx, purchase);
    else await updatePurchase(tx, purchase, { expiresAt, checkAt: nextCheckAt(expiresAt, now) });
    if (expiresAt !== purchase.expiresAt) await derivePlan(transaction);
  });
}

/** Asks whether a lapsed plan was renewed, and applies the answer. Throws if the store cannot say. */
export async function checkForRenewal(context, family) {
  for (const purchase of await listPurchases(context.db.read, family.id)) await recheck(context, purchase);
}

/** Finds renewals and refunds. A store that is down is asked again at the next run. */
export async function checkPurchases(context) {
  const { db, log, stopping } = context;
  for (const purchase of await listPurchasesDue(db.read, Date.now(), CHECKS_PER_RUN)) {
    if (stopping.aborted) return;
    await recheck(context, purchase).catch(async (error) => {
      log.warn({ err: error, familyId: purchase.familyId }, 'could not check a purchase');
      await db.write((tx) => updatePurchase(tx, purchase, { checkAt: Date.now() + SOONEST_RECHECK_MS }));
    });
  }
}

/** The operator's gift, to the family of the member with this address. It replaces an earlier one. */
export async function grantPlan(context, email, days) {
  const { familyId } = (await findUserByEmail(context.db.read, email)) ?? {};
  if (!familyId) throw notFound(`No member of a family has the address ${email}`);
  return inFamilyTransaction(context, familyId, (transaction) =>
    creditPurchase(
      transaction,
      { store: 'operator', reference: familyId, expiresAt: transaction.now + days * DAY },
      null,
    ),
  );
}

export const jobs = [{ name: 'purchases', pattern: '* * * * *', run: checkPurchases }];

import { noFamily } from '../errors.js';
import { findFamily } from '../models/families.js';
import { changeAsMember } from './changes.js';
import { setPlan } from './plans.js';
import { viewPlan } from './views.js';

const viewStatus = ({ billing }, family) => ({ plan: viewPlan(family, Date.now()), billing: billing.kind });

export async function readBillingStatus(context, user) {
  const family = await findFamily(context.db.read, user.familyId);
  if (!family) throw noFamily();
  return viewStatus(context, family);
}

/** `action` is `purchase` or `restore`. */
export async function settlePurchase(context, user, action, proof) {
  const grant = await context.billing[action](proof);
  return changeAsMember(context, user, async (change) => {
    const isLonger = grant?.expiresAt > (change.family.planExpiresAt ?? 0);
    return viewStatus(context, isLonger ? await setPlan(change, { ...grant, subscriberId: user.id }) : change.family);
  });
}

/** Asks whether a lapsed plan was renewed, and applies the answer. Throws if the store cannot say. */
export async function checkForRenewal({ billing }, family) {
  await billing.status(family);
}

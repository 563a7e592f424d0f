import { localBilling } from './local.js';
import { createStoreBilling } from './stores.js';

/**
 * The `Billing` interface. A purchase is `{ store, reference, expiresAt, replaces? }`.
 * - `purchase(proof, familyId)` and `restore(proof, familyId)` turn what a phone sent into a purchase, or refuse it.
 *   `restore` gives null if there is nothing to restore.
 * - `status(purchase)` gives a purchase as it now stands, or null if there is nobody to ask. It throws if the store
 *   does not answer.
 * - `kind` and `shop` tell the phone how to buy.
 */
export const createBilling = (config) =>
  config.billing === 'local' ? localBilling : createStoreBilling(config.stores);

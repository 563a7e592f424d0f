import { invalid, needsPlan, HttpError } from '../../errors.js';
import { createAppStore } from './appStore.js';
import { createPlayStore } from './playStore.js';
import { PurchaseRefused } from './storeCall.js';

const noStore = () =>
  new HttpError(403, 'no_store', 'This server is not set up to sell the regular plan here. Ask its operator');

/** The `Billing` that believes only the stores. With no store's keys, it sells nothing. */
export function createStoreBilling(settings) {
  const stores = new Map([
    ...(settings.apple ? [['apple', createAppStore(settings)]] : []),
    ...(settings.google ? [['google', createPlayStore(settings)]] : []),
  ]);

  async function status({ store, reference }) {
    if (!stores.has(store)) return null;
    try {
      return { store, ...(await stores.get(store).lookUp(reference)) };
    } catch (error) {
      if (error instanceof PurchaseRefused) return null;
      throw error;
    }
  }

  async function verify({ store, reference }) {
    if (stores.size === 0 || (store && !stores.has(store))) throw noStore();
    if (!store || !reference) throw invalid('Send the store and its reference for the purchase', 'reference');
    const purchase = await status({ store, reference });
    if (purchase?.expiresAt > Date.now()) return purchase;
    throw needsPlan('purchase_refused', 'The store has no active subscription for this purchase');
  }

  return {
    kind: stores.size > 0 ? 'stores' : 'none',
    shop: stores.size > 0 ? { stores: [...stores.keys()], productId: settings.productId } : undefined,
    purchase: verify,
    restore: verify,
    status,
  };
}

import { useQuery } from '@tanstack/react-query';
import { store } from '../device/purchases';
import { logFailure } from '../utils/logFailure';
import { ApiError, http } from './client';
import { refreshMe } from './me';
import { queryClient } from './queryClient';

const BILLING_KEY = ['billing'];

/** The query for `{plan, billing, shop}`. */
export const useBilling = ({ enabled } = {}) =>
  useQuery({
    queryKey: BILLING_KEY,
    queryFn: async ({ signal }) => (await http.get('/billing/status', { signal })).data,
    enabled,
    meta: { persist: true, topics: ['plan'] },
  });

/** How the plan can be had on this device: "local", "store", "otherDevice" or "operator". */
export function sellerOf({ billing, shop }) {
  if (billing === 'stores') return shop.stores.includes(store?.name) ? 'store' : 'otherDevice';
  return billing === 'local' ? 'local' : 'operator';
}

export const usePrice = (status) =>
  useQuery({
    queryKey: ['price', status.shop?.productId],
    queryFn: () => store.readPrice(status.shop.productId),
    enabled: sellerOf(status) === 'store',
    retry: false,
  });

/** Each of these ends with an outcome: "upgraded", "pending", "cancelled" or "nothing". */
async function settle(action, purchase) {
  if (!purchase) return 'nothing';
  if (purchase.isPending) return 'pending';
  const { data } = await http.post(`/billing/${action}`, purchase.proof);
  queryClient.setQueryData(BILLING_KEY, data);
  // The plan has begun, whatever becomes of these. Both are done again when the app next comes to the front.
  await Promise.all([purchase.finish?.(), refreshMe()]).catch(logFailure('follow up a purchase'));
  return data.plan.tier === 'regular' ? 'upgraded' : 'nothing';
}

async function shop(action, status, askStore) {
  try {
    return await settle(action, sellerOf(status) === 'local' ? { proof: {} } : await askStore(status.shop.productId));
  } catch (error) {
    if (!(error instanceof ApiError) && store?.isCancellation(error)) return 'cancelled';
    throw error;
  }
}

/** What the store account already has comes first, so that trying again never pays twice. */
export const buyPlan = (status) =>
  shop('purchase', status, async (productId) => (await store.findOwned(productId)) ?? store.buy(productId));

export const restorePlan = (status) =>
  shop('restore', status, (productId) => store.findOwned(productId, { refresh: true }));

export async function settleUnfinished(productId) {
  for (const purchase of await store.listUnfinished(productId)) {
    await settle('purchase', purchase).catch((error) => {
      // Apple hands back a renewal for as long as it is unfinished, even one that has lapsed or counts elsewhere.
      if (store.name === 'apple' && ['purchase_refused', 'purchase_taken'].includes(error.code))
        return purchase.finish();
      throw error;
    });
  }
}

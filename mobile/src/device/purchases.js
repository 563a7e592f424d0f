import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

const isApple = Platform.OS === 'ios';
const name = isApple ? 'apple' : 'google';

/** `proof` is for the server. Call `finish` once it has counted: Google refunds a purchase that is never finished. */
const describe = (purchase) => ({
  isPending: purchase.purchaseState === 'pending',
  proof: { store: name, reference: isApple ? purchase.transactionId : purchase.purchaseToken },
  finish: async () => purchase.isAcknowledgedAndroid || finishTransaction({ purchase, isConsumable: false }),
});

const ofProduct = (purchases, productId) => purchases.filter((it) => it.productId === productId).map(describe);

async function findProduct(productId) {
  await initConnection();
  const [product] = await fetchProducts({ skus: [productId], type: 'subs' });
  if (!product) throw new Error(`The store does not sell ${productId}`);
  return product;
}

/** The phone's own store. In a browser it is null. */
export const store = {
  name,

  /** Google lists a trial's price before the lasting one. */
  async readPrice(productId) {
    const { displayPrice, subscriptionOffers } = await findProduct(productId);
    return subscriptionOffers?.[0]?.pricingPhasesAndroid?.pricingPhaseList.at(-1).formattedPrice ?? displayPrice;
  },

  /** The subscription that this phone's store account has. With `refresh`, Apple may ask the user to sign in. */
  async findOwned(productId, { refresh = false } = {}) {
    await initConnection();
    if (refresh) await restorePurchases();
    return ofProduct(await getAvailablePurchases(), productId)[0];
  },

  /** Shows the store's sheet. Gives `{isPending: true}` while someone else, such as a parent, has to approve. */
  async buy(productId) {
    const { subscriptionOffers } = await findProduct(productId);
    const offerToken = subscriptionOffers?.[0]?.offerTokenAndroid;
    const google = { skus: [productId], subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [] };
    try {
      const bought = await requestPurchase({ type: 'subs', request: { apple: { sku: productId }, google } });
      return ofProduct([bought].flat(), productId)[0] ?? { isPending: true };
    } catch (error) {
      if ([ErrorCode.DeferredPayment, ErrorCode.Pending].includes(error.code)) return { isPending: true };
      throw error;
    }
  },

  isCancellation: (error) => error.code === ErrorCode.UserCancelled,

  /** Paid for, but never finished: the app was closed, the server was away, or the approval came later. */
  async listUnfinished(productId) {
    await initConnection();
    const purchases = isApple
      ? await getPendingTransactionsIOS()
      : (await getAvailablePurchases()).filter((purchase) => !purchase.isAcknowledgedAndroid);
    return ofProduct(purchases, productId).filter(({ isPending }) => !isPending);
  },

  async openSubscriptions(productId) {
    await initConnection();
    await deepLinkToSubscriptions({
      skuAndroid: productId,
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};

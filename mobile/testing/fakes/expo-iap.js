import { Platform } from 'react-native';
import { nativeCalls, phonePart } from '../hardware';

export const ErrorCode = { DeferredPayment: 'deferred-payment', Pending: 'pending', UserCancelled: 'user-cancelled' };

// A test sets `pay`, which is the store's sheet: it gives `{reference, purchaseState?}`, or throws an error with a code.
// With `cannotFinish`, the store is out of reach once the purchase is paid for.
const shop = phonePart('shop', () => ({
  isConnected: false,
  owned: [],
  pay: null,
  sheetsShown: 0,
  cannotFinish: false,
}));
const native = nativeCalls();
const isApple = Platform.OS === 'ios';
const OFFER = {
  offerTokenAndroid: 'offer-1',
  pricingPhasesAndroid: { pricingPhaseList: [{ formattedPrice: 'Free' }, { formattedPrice: '€2.99' }] },
};

const failure = (code) => Object.assign(new Error(code), { code });

const connected = (call) =>
  native((...details) => {
    if (!shop.isConnected) throw failure('not-prepared');
    return call(...details);
  });

const asPurchase = ({ productId, reference, purchaseState = 'purchased', isFinished }) =>
  isApple
    ? { productId, purchaseState, store: 'apple', transactionId: reference, purchaseToken: 'a.signed.transaction' }
    : {
        productId,
        purchaseState,
        store: 'google',
        purchaseToken: reference,
        isAcknowledgedAndroid: Boolean(isFinished),
      };

export const initConnection = native(() => (shop.isConnected = true));

export const fetchProducts = connected(({ skus: [id], type }) =>
  type === 'subs'
    ? [isApple ? { id, displayPrice: '€2.99' } : { id, displayPrice: 'Free', subscriptionOffers: [OFFER] }]
    : [],
);

// Apple answers with one purchase, and Google with a list.
export const requestPurchase = connected(({ request: { apple, google } }) => {
  if (!isApple && google.subscriptionOffers[0]?.offerToken !== OFFER.offerTokenAndroid)
    throw failure('developer-error');
  if (shop.owned.length > 0) throw failure('already-owned');
  shop.sheetsShown += 1;
  const record = { productId: isApple ? apple.sku : google.skus[0], ...shop.pay() };
  shop.owned.push(record);
  return isApple ? asPurchase(record) : [asPurchase(record)];
});

export const getAvailablePurchases = connected(() => shop.owned.map(asPurchase));

export const getPendingTransactionsIOS = connected(() => {
  if (!isApple) throw new Error('getPendingTransactionsIOS is only available on iOS');
  return shop.owned.filter(({ isFinished }) => !isFinished).map(asPurchase);
});

export const finishTransaction = connected(({ purchase }) => {
  if (shop.cannotFinish) throw failure('service-error');
  const reference = isApple ? purchase.transactionId : purchase.purchaseToken;
  shop.owned.find((record) => record.reference === reference).isFinished = true;
});

export const restorePurchases = connected(() => undefined);

export const deepLinkToSubscriptions = connected((options) => void (shop.openedWith = options));

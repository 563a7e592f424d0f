import { useEffect } from 'react';
import { sellerOf, settleUnfinished, useBilling } from '../../api/billing';
import { onForeground } from '../../device/appState';
import { store } from '../../device/purchases';
import { logFailure } from '../../utils/logFailure';

/** Whenever the app comes to the front, hands the server any purchase that it has not yet counted. */
export function UnfinishedPurchases() {
  const { data: status } = useBilling({ enabled: store !== null });
  const productId = status && sellerOf(status) === 'store' ? status.shop.productId : null;

  useEffect(() => {
    if (!productId) return undefined;
    const settle = () => settleUnfinished(productId).catch(logFailure('settle a purchase'));
    settle();
    return onForeground(settle);
  }, [productId]);

  return null;
}

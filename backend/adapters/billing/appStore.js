import { decodeJwt } from 'jose/jwt/decode';
import { SignJWT } from 'jose/jwt/sign';
import { callStore, PurchaseRefused } from './storeCall.js';

const ACTIVE = 1;
const IN_GRACE_PERIOD = 4;

/** The reply comes straight from Apple over TLS, so its signed parts are read without checking their chain. */
function readSubscription({ status, originalTransactionId, signedTransactionInfo, signedRenewalInfo }) {
  const { productId, expiresDate, revocationDate } = decodeJwt(signedTransactionInfo);
  const paidUntil = status === IN_GRACE_PERIOD ? decodeJwt(signedRenewalInfo).gracePeriodExpiresDate : expiresDate;
  const isEntitled = [ACTIVE, IN_GRACE_PERIOD].includes(status);
  return {
    productId,
    reference: originalTransactionId,
    expiresAt: isEntitled ? paidUntil : Math.min(revocationDate ?? expiresDate, Date.now()),
  };
}

/** The App Store Server API's "Get All Subscription Statuses". A reference is a transaction id. */
export function createAppStore({ appId, productId, acceptsTests, timeoutMs, apple }) {
  async function statusesFrom(origin, reference) {
    const token = await new SignJWT({ bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: apple.keyId, typ: 'JWT' })
      .setIssuer(apple.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(apple.key);
    return callStore(`${origin}/inApps/v1/subscriptions/${reference}`, {
      headers: { authorization: `Bearer ${token}` },
      refusals: [400, 404],
      timeoutMs,
    });
  }

  async function statuses(reference) {
    try {
      return await statusesFrom(apple.url, reference);
    } catch (liveError) {
      // Before an app's first release the live service answers 401 where it later answers 404.
      if (!acceptsTests) throw liveError;
      return statusesFrom(apple.sandboxUrl, reference).catch(() => Promise.reject(liveError));
    }
  }

  return {
    async lookUp(reference) {
      if (!/^\d+$/.test(reference)) throw new PurchaseRefused('not a transaction id');
      const [latest] = (await statuses(reference)).data
        .flatMap((group) => group.lastTransactions.map(readSubscription))
        .filter((subscription) => subscription.productId === productId)
        .sort((a, b) => b.expiresAt - a.expiresAt);
      if (!latest) throw new PurchaseRefused('another product');
      return { reference: latest.reference, expiresAt: latest.expiresAt };
    },
  };
}

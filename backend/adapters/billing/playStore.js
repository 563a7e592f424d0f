import { MINUTE, SECOND } from '@family/rules/time/durations';
import { SignJWT } from 'jose/jwt/sign';
import { callStore, PurchaseRefused } from './storeCall.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// A cancelled subscription will not renew, but is paid for until it expires.
const ENTITLED = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map((state) => `SUBSCRIPTION_STATE_${state}`);

/** The Play Developer API's `purchases.subscriptionsv2.get`. A reference is a purchase token. */
export function createPlayStore({ appId, productId, acceptsTests, timeoutMs, google }) {
  const { account, key, tokenUrl } = google;
  let access = { expiresAt: 0 };

  async function accessToken() {
    if (access.expiresAt > Date.now() + MINUTE) return access.token;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(account)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const grant = await callStore(tokenUrl, { method: 'POST', body, timeoutMs });
    access = { token: grant.access_token, expiresAt: Date.now() + grant.expires_in * SECOND };
    return access.token;
  }

  return {
    async lookUp(reference) {
      if (!/^\w[\w.-]*$/.test(reference)) throw new PurchaseRefused('not a purchase token');
      const path = `/androidpublisher/v3/applications/${appId}/purchases/subscriptionsv2/tokens/${reference}`;
      const purchase = await callStore(google.url + path, {
        headers: { authorization: `Bearer ${await accessToken()}` },
        refusals: [400, 404, 410],
        timeoutMs,
      });
      if (purchase.testPurchase && !acceptsTests) throw new PurchaseRefused('a test purchase');
      const item = purchase.lineItems.find((line) => line.productId === productId);
      if (!item?.expiryTime) throw new PurchaseRefused('another product, or not yet paid for');
      const expiry = Date.parse(item.expiryTime);
      return {
        reference,
        replaces: purchase.linkedPurchaseToken,
        expiresAt: ENTITLED.includes(purchase.subscriptionState) ? expiry : Math.min(expiry, Date.now()),
      };
    },
  };
}

// Stand-ins for both stores' servers on loopback, written from their API references. No real store has checked them.
import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const APP_ID = 'org.familyplanner.app';
const [ISSUER, KEY_ID, ACCOUNT] = [randomUUID(), 'KEY1234567', 'billing@example.iam.gserviceaccount.com'];
const APPLE_STATUS = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const GOOGLE_STATE = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
};

const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
const bearer = ({ headers }) => headers.authorization?.replace('Bearer ', '');
const verified = (token, { publicKey }, claims) => jwtVerify(token, publicKey, claims).catch(() => null);

function serveAppStore(app, { subscriptions, keys, prefix, isSandbox }) {
  const sign = (payload) => new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(keys.privateKey);
  app.get(`${prefix}/inApps/v1/subscriptions/:id`, async (request, reply) => {
    const jwt = await verified(bearer(request), keys, { issuer: ISSUER, audience: 'appstoreconnect-v1', typ: 'JWT' });
    if (jwt?.payload.bid !== APP_ID || jwt.protectedHeader.kid !== KEY_ID) return reply.code(401).send();
    const found = subscriptions.get(request.params.id);
    if (found?.store !== 'apple' || found.isTest !== isSandbox) {
      return reply.code(404).send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const { state, productId, expiresAt, reference: originalTransactionId } = found;
    const last = {
      originalTransactionId,
      status: APPLE_STATUS[state],
      signedTransactionInfo: await sign({
        productId,
        expiresDate: state === 'grace' ? Date.now() - 1 : expiresAt,
        revocationDate: state === 'refunded' ? Date.now() : undefined,
      }),
      signedRenewalInfo: await sign({ gracePeriodExpiresDate: state === 'grace' ? expiresAt : undefined }),
    };
    return { bundleId: APP_ID, data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }] };
  });
}

function servePlayStore(app, { subscriptions, keys }) {
  const accessToken = randomUUID();
  app.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, async (_request, body) =>
    Object.fromEntries(new URLSearchParams(body)),
  );
  app.post('/token', async ({ body, host }, reply) => {
    const jwt = await verified(body.assertion, keys, { issuer: ACCOUNT, audience: `http://${host}/token` });
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isGranted) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' };
  });
  app.get(`/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:id`, (request, reply) => {
    if (bearer(request) !== accessToken) return reply.code(401).send({ error: { code: 401 } });
    const found = subscriptions.get(request.params.id);
    if (found?.store !== 'google') return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
    return reply.send({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[found.state]}`,
      lineItems: [{ productId: found.productId, expiryTime: new Date(found.expiresAt).toISOString() }],
      linkedPurchaseToken: found.replaces,
      testPurchase: found.isTest ? {} : undefined,
    });
  });
}

/** `env` points a server at them. Set `fault` to a status code, or to `silence`, and every call fails that way. */
export async function startFakeStores() {
  const subscriptions = new Map();
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRequest', (_request, reply, done) => {
    if (!stores.fault) done();
    else if (stores.fault !== 'silence') reply.code(stores.fault).send();
  });
  serveAppStore(app, { subscriptions, keys: appleKeys, prefix: '/live', isSandbox: false });
  serveAppStore(app, { subscriptions, keys: appleKeys, prefix: '/sandbox', isSandbox: true });
  servePlayStore(app, { subscriptions, keys: googleKeys });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const folder = await mkdtemp(join(tmpdir(), 'family-store-keys-'));
  const env = {
    BILLING: 'stores',
    APPLE_KEY_FILE: join(folder, 'apple.p8'),
    APPLE_KEY_ID: KEY_ID,
    APPLE_ISSUER_ID: ISSUER,
    APPLE_API_URL: `${url}/live`,
    APPLE_SANDBOX_API_URL: `${url}/sandbox`,
    GOOGLE_KEY_FILE: join(folder, 'google.json'),
    GOOGLE_API_URL: url,
  };
  const serviceAccount = { client_email: ACCOUNT, private_key: pem(googleKeys), token_uri: `${url}/token` };
  await writeFile(env.APPLE_KEY_FILE, pem(appleKeys));
  await writeFile(env.GOOGLE_KEY_FILE, JSON.stringify(serviceAccount));

  const stores = {
    env,
    fault: null,
    /** Returns the store's record of a new subscription. Change its `state` or `expiresAt`, and the store says so. */
    sell(store, fields) {
      const reference = store === 'apple' ? `2000${randomInt(1e12)}` : `${randomUUID()}.AO-J1Oy`;
      const subscription = { store, reference, productId: 'regular_plan', state: 'active', isTest: false, ...fields };
      subscriptions.set(reference, subscription);
      return subscription;
    },
    /** Apple gives each renewal a transaction id of its own, which leads to the same subscription. */
    alias(subscription) {
      const reference = `3000${randomInt(1e12)}`;
      subscriptions.set(reference, subscription);
      return { ...subscription, reference };
    },
    async close() {
      await app.close();
      await rm(folder, { recursive: true });
    },
  };
  return stores;
}

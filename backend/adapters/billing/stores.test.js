import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '@family/rules/time/durations';
import { readConfig } from '../../config.js';
import { createBilling } from './index.js';
import { StoreUnavailable } from './storeCall.js';
import { startFakeStores } from './testing/fakeStores.js';

const stores = await startFakeStores();
after(() => stores.close());

const billingWith = (env) => createBilling(readConfig({ ...stores.env, ...env }));
const sell = (store, fields) => stores.sell(store, { expiresAt: Date.now() + DAY, ...fields });

test('with no keys nothing is sold', async () => {
  const billing = createBilling(readConfig({}));
  assert.equal(billing.kind, 'none');
  await assert.rejects(billing.purchase({}), { status: 403, code: 'no_store' });
});

test("with one store's keys, the other's purchases are turned down", async () => {
  const billing = billingWith({ APPLE_KEY_FILE: '' });
  assert.deepEqual(billing.shop, { stores: ['google'], productId: 'regular_plan' });
  await assert.rejects(billing.purchase(sell('apple')), { code: 'no_store' });
});

test('test purchases count when the operator allows them', async () => {
  const billing = billingWith({ STORE_TEST_PURCHASES: 'true' });
  for (const store of ['apple', 'google']) {
    const subscription = sell(store, { isTest: true });
    assert.equal((await billing.purchase(subscription)).expiresAt, subscription.expiresAt);
  }
});

test('keys that the store rejects say nothing about a purchase', async () => {
  await assert.rejects(billingWith({ APPLE_KEY_ID: 'OTHER' }).status(sell('apple')), StoreUnavailable);
});

test('a missing or wrong key stops the server from starting, and names the setting', () => {
  assert.throws(() => billingWith({ APPLE_KEY_ID: '' }), /APPLE_KEY_ID is needed with APPLE_KEY_FILE/);
  assert.throws(() => billingWith({ APPLE_KEY_FILE: 'nowhere.p8' }), /APPLE_KEY_FILE must name .*ENOENT/);
  assert.throws(() => billingWith({ GOOGLE_KEY_FILE: stores.env.APPLE_KEY_FILE }), /GOOGLE_KEY_FILE must name/);
});

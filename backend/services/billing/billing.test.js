import assert from 'node:assert/strict';
import { after, afterEach, describe, test } from 'node:test';
import { DAY, MINUTE } from '@family/rules/time/durations';
import { startFakeStores } from '../../adapters/billing/testing/fakeStores.js';
import { findFamily } from '../../models/families/families.js';
import { startTestApp } from '../../testing/testApp.js';
import { checkPurchases } from './billing.js';
import { cleanUp } from '../upkeep/cleanup.js';

const stores = await startFakeStores();
const server = await startTestApp({ ...stores.env, STORE_TIMEOUT_SECONDS: '5' });
after(() => Promise.all([server.close(), stores.close()]));
afterEach(() => (stores.fault = null));

const planOf = async (member) => (await member.ok('GET', '/billing/status')).plan;
const proofOf = ({ store, reference }) => ({ store, reference });
const sell = (store, fields) => stores.sell(store, { expiresAt: server.now() + 30 * DAY, ...fields });
const attempt = (member, subscription, action = 'purchase') =>
  member.refusal('POST', `/billing/${action}`, proofOf(subscription));
const historyDaysOf = async ({ familyId }) => (await findFamily(server.context.db.read, familyId)).historyDays;

async function subscribedFamily(store) {
  const [a, b] = await server.family('A', 'B');
  const subscription = sell(store);
  await b.ok('POST', '/billing/purchase', proofOf(subscription));
  return { a, b, subscription };
}

async function pass(ms) {
  server.advance(ms);
  await checkPurchases(server.context);
}

for (const store of ['apple', 'google']) {
  describe(`a purchase from ${store}`, () => {
    test("upgrades the whole family until the store's expiry, whatever the phone says", async () => {
      const [a, b] = await server.family('A', 'B');
      const subscription = sell(store);
      await b.ok('POST', '/billing/purchase', { ...proofOf(subscription), expiresAt: '2099-01-01T00:00:00Z' });
      const { tier, subscriberId, expiresAt } = await planOf(a);
      assert.deepEqual([tier, subscriberId, Date.parse(expiresAt)], ['regular', b.id, subscription.expiresAt]);
    });

    test('is refused if unknown, malformed, of another product, a test, over, on hold or refunded', async () => {
      const [a] = await server.family('A');
      const refused = [
        { store, reference: '12345' },
        { store, reference: '../other' },
        sell(store, { productId: 'stickers' }),
        sell(store, { isTest: true }),
        ...['expired', 'onHold', 'refunded'].map((state) => sell(store, { state })),
      ];
      for (const subscription of refused) assert.deepEqual(await attempt(a, subscription), [402, 'purchase_refused']);
      assert.equal((await planOf(a)).tier, 'free');
    });

    test('counts while cancelled but paid for, and in a grace period', async () => {
      for (const state of ['cancelled', 'grace']) {
        const [a] = await server.family('A');
        const { plan } = await a.ok('POST', '/billing/purchase', proofOf(sell(store, { state })));
        assert.equal(plan.tier, 'regular');
      }
    });

    test('leaves the plan free while the store fails or is silent, and counts on a retry', async () => {
      const [a] = await server.family('A');
      const subscription = sell(store);
      for (stores.fault of [500, 429, 401, 'silence']) {
        assert.deepEqual(await attempt(a, subscription), [503, 'store_unavailable']);
      }
      assert.equal((await planOf(a)).tier, 'free');
      stores.fault = null;
      assert.equal((await a.ok('POST', '/billing/restore', proofOf(subscription))).plan.tier, 'regular');
    });

    test('renews with no phone involved', async () => {
      const { a, subscription } = await subscribedFamily(store);
      await pass(30 * DAY - MINUTE);
      subscription.expiresAt += 30 * DAY;
      await pass(MINUTE);
      assert.equal(Date.parse((await planOf(a)).expiresAt), subscription.expiresAt);
    });

    test('ends within a day of a refund', async () => {
      const { a, subscription } = await subscribedFamily(store);
      subscription.state = 'refunded';
      await pass(DAY);
      assert.equal((await planOf(a)).tier, 'free');
    });

    test('comes back when a late payment goes through', async () => {
      const { a, subscription } = await subscribedFamily(store);
      subscription.state = 'onHold';
      await pass(35 * DAY);
      assert.equal((await planOf(a)).tier, 'free');
      Object.assign(subscription, { state: 'active', expiresAt: server.now() + 30 * DAY });
      await pass(DAY);
      assert.equal((await planOf(a)).tier, 'regular');
    });

    test('keeps the history while the store cannot say whether it renewed', async () => {
      const { a, subscription } = await subscribedFamily(store);
      server.advance(31 * DAY);
      stores.fault = 500;
      await cleanUp(server.context);
      assert.equal(await historyDaysOf(a), 90);
      stores.fault = null;
      subscription.state = 'expired';
      await cleanUp(server.context);
      assert.equal(await historyDaysOf(a), 3);
    });

    test('counts for one of two families that claim it at once', async () => {
      const claimants = [...(await server.family('A')), ...(await server.family('X'))];
      const subscription = sell(store);
      const replies = await Promise.all(claimants.map((member) => attempt(member, subscription)));
      assert.deepEqual(replies.sort(), [
        [200, undefined],
        [409, 'purchase_taken'],
      ]);
    });

    test('follows its subscriber to a new family, and the old one loses it', async () => {
      const { a, b, subscription } = await subscribedFamily(store);
      await b.ok('DELETE', `/members/${b.id}`);
      assert.equal((await planOf(a)).tier, 'regular');
      await b.ok('POST', '/families', { name: 'New', timeZone: 'UTC', nickname: 'B', character: 0 });
      await b.ok('POST', '/billing/restore', proofOf(subscription));
      assert.deepEqual([(await planOf(a)).tier, (await planOf(b)).tier], ['free', 'regular']);
    });
  });
}

test("a renewal's own transaction id is still the same purchase", async () => {
  const { subscription } = await subscribedFamily('apple');
  const [stranger] = await server.family('X');
  assert.deepEqual(await attempt(stranger, stores.alias(subscription), 'restore'), [409, 'purchase_taken']);
});

test('a Google subscription that is replaced stops counting at the next check', async () => {
  const { a, subscription } = await subscribedFamily('google');
  const [other] = await server.family('X');
  subscription.state = 'expired';
  await other.ok('POST', '/billing/purchase', proofOf(sell('google', { replaces: subscription.reference })));
  await pass(MINUTE);
  assert.equal((await planOf(a)).tier, 'free');
});

test("a deleted account's purchase can be restored by a new one, and still counts once", async () => {
  const { a, b, subscription } = await subscribedFamily('apple');
  await b.ok('DELETE', '/me');
  assert.equal((await planOf(a)).subscriberId, null);
  const [again] = await server.family('B');
  await again.ok('POST', '/billing/restore', proofOf(subscription));
  assert.deepEqual([(await planOf(a)).tier, (await planOf(again)).subscriberId], ['free', again.id]);
});

test("one member's refund leaves another's subscription in force", async () => {
  const { a, b, subscription } = await subscribedFamily('apple');
  const longer = sell('google', { expiresAt: subscription.expiresAt + DAY });
  await a.ok('POST', '/billing/purchase', proofOf(longer));
  longer.state = 'refunded';
  await pass(DAY);
  const { tier, subscriberId } = await planOf(a);
  assert.deepEqual([tier, subscriberId], ['regular', b.id]);
});

test('a purchase with no proof is invalid', async () => {
  const [a] = await server.family('A');
  assert.deepEqual(await a.refusal('POST', '/billing/purchase', {}), [400, 'invalid']);
});

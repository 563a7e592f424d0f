import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFakeStores } from '../backend/adapters/billing/testing/fakeStores.js';
import { assertAccessible, goOffline, goOnline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

async function restartWith(t, settings) {
  const { env } = server;
  const restart = (next) => server.stop().then(() => Object.assign(server, { env: next }).start());
  await restart({ ...env, ...settings });
  t.after(() => restart(env));
}

test('one member buys the plan, and another sees at once who subscribes', async (t) => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const buyer = await open(t, ben, { path: '/plan' });
  const other = await open(t, ann, { path: '/plan', theme: 'light' });
  await see(other, 'You are on the free plan');
  await buyer.getByLabel('Spots. Free: 3. Regular: 50.').waitFor();
  await buyer.getByLabel('History. Free: 3 days. Regular: 90 days.').waitFor();
  await assertAccessible(buyer);

  await tap(buyer, 'Get the regular plan');
  await see(buyer, 'You subscribe for the whole family');
  await see(buyer.getByRole('status'), 'Your family has the regular plan');
  await see(other, 'Ben subscribes for the whole family');
  await seeNo(other, 'Get the regular plan');
  await assertAccessible(other);
});

test('a purchase that fails leaves the plan free and offers a retry', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann, { path: '/plan', size: 'small' });
  await tap(page, 'Restore a purchase');
  await see(page, 'There is no subscription to restore');

  await goOffline(page);
  await tap(page, 'Get the regular plan');
  await see(page, 'That did not go through');
  assert.equal((await ann.ok('GET', '/billing/status')).plan.tier, 'free');
  await goOnline(page);
  await tap(page, 'Try again');
  await see(page, 'You are on the regular plan');
});

test('a server with no store keys says so', async (t) => {
  await restartWith(t, { BILLING: 'stores' });
  const page = await open(t, (await server.family('Ann'))[0], { path: '/plan' });
  await see(page, 'This server does not sell the plan');
  await seeNo(page, 'Get the regular plan');
});

test('a browser is sent to the phone app to subscribe', async (t) => {
  const stores = await startFakeStores();
  t.after(() => stores.close());
  await restartWith(t, stores.env);
  const page = await open(t, (await server.family('Ann'))[0], { path: '/plan' });
  await see(page, 'Open this screen in the iPhone or Android app');
});

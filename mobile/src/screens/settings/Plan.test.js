import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { DAY } from '@family/rules/time/durations';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '../../../App';
import { thisPhone } from '../../../testing/phone';
import { startServer } from '../../../testing/server';

const STORE = Platform.OS === 'ios' ? 'apple' : 'google';
let stores, server, phone, shop, mum, subscription;

async function askStores(request) {
  stores.send(request);
  return (await once(stores, 'message'))[0];
}

beforeAll(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  stores = fork(path.join(__dirname, '../../../../backend/adapters/billing/testing/forkedStores.js'), { execArgv: [] });
  server = await startServer((await once(stores, 'message'))[0]);
  phone = await thisPhone(server);
  ({ shop } = phone.parts);
});
beforeEach(async () => {
  subscription = await askStores({ sell: { store: STORE, expiresAt: Date.now() + 30 * DAY } });
  Object.assign(shop, {
    owned: [],
    sheetsShown: 0,
    cannotFinish: false,
    pay: () => ({ reference: subscription.reference }),
  });
  [mum] = await server.createFamily('Mum');
  await phone.signIn(mum);
  await phone.app.finishConsent();
});
afterEach(() => phone.app.endSession());
afterAll(() => {
  phone.close();
  stores.disconnect();
  return server.stop();
});

const tap = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));
const tierOnServer = async () => (await mum.api.get('/billing/status')).data.plan.tier;
const UPGRADED = 'Done. Your family has the regular plan.';
const seeUpgrade = () => screen.findByText(UPGRADED);
const failWith = (code) => () => {
  throw Object.assign(new Error(code), { code });
};

async function openPlan() {
  render(<App />);
  await tap('Settings', 'tab');
  await tap('Plan');
  await screen.findByText(/^€2.99 a month/);
}

test("buying shows the store's sheet, has the server verify it, and only then finishes it", async () => {
  await openPlan();
  await tap('Get the regular plan');
  await seeUpgrade();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(UPGRADED);
  expect([await tierOnServer(), shop.owned[0].isFinished]).toEqual(['regular', true]);
  await tap('Manage your subscription');
  await waitFor(() => expect(shop.openedWith.skuAndroid).toBe('regular_plan'));
});

test('when the store does not answer the server, the plan stays free and a retry does not pay again', async () => {
  await askStores({ fault: 500 });
  await openPlan();
  await tap('Get the regular plan');
  await screen.findByText(/The store did not answer/);
  expect([await tierOnServer(), shop.owned[0].isFinished]).toEqual(['free', undefined]);
  await askStores({ fault: null });
  await tap('Try again');
  await seeUpgrade();
  expect(shop.sheetsShown).toBe(1);
});

test('a purchase that the server has counted is no failure if it cannot be finished, and is finished later', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openPlan();
  shop.cannotFinish = true;
  await tap('Get the regular plan');
  await seeUpgrade();
  expect(screen.queryByText('That did not go through')).toBeNull();

  shop.cannotFinish = false;
  phone.setAppState('active');
  await waitFor(() => expect(shop.owned[0].isFinished).toBe(true));
});

test('a refusal offers a retry, and closing the sheet is no error', async () => {
  await openPlan();
  shop.pay = failWith('service-error');
  await tap('Get the regular plan');
  await screen.findByText(/The store refused/);
  shop.pay = failWith('user-cancelled');
  await tap('Try again');
  await waitFor(() => expect(shop.sheetsShown).toBe(2));
  await screen.findByRole('button', { name: 'Get the regular plan', busy: false });
  expect(screen.queryByText('That did not go through')).toBeNull();
  expect(await tierOnServer()).toBe('free');
});

test('a purchase that waits for approval counts when the app next comes to the front', async () => {
  await openPlan();
  shop.pay = STORE === 'apple' ? failWith('deferred-payment') : () => ({ ...subscription, purchaseState: 'pending' });
  await tap('Get the regular plan');
  await screen.findByText(/waiting for approval/);
  expect(await tierOnServer()).toBe('free');

  shop.owned = [subscription];
  phone.setAppState('active');
  await screen.findByText('You are on the regular plan');
  await waitFor(() => expect(subscription.isFinished).toBe(true));
});

test("restoring finds the store account's subscription, or says that there is none", async () => {
  await openPlan();
  await tap('Restore a purchase');
  await screen.findByText(/no subscription to restore/);
  shop.owned = [{ ...subscription, isFinished: true }];
  await tap('Restore a purchase');
  await seeUpgrade();
  expect([await tierOnServer(), shop.sheetsShown]).toEqual(['regular', 0]);
});

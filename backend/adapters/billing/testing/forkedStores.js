// The fake stores in a process of their own, for the app's tests, which cannot load ES modules.
import { startFakeStores } from './fakeStores.js';

const stores = await startFakeStores();

process.on('message', ({ sell, fault = null }) => {
  stores.fault = fault;
  process.send(sell ? stores.sell(sell.store, sell) : {});
});
process.on('disconnect', () => stores.close());
process.send(stores.env);

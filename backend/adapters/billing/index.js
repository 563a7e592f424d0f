import { Refusal } from '../../errors.js';
import { localBilling } from './local.js';

async function refuse() {
  throw new Refusal(403, 'no_store', 'This server is not set up to sell the regular plan. Ask its operator');
}

const noBilling = { kind: 'none', purchase: refuse, restore: refuse, status: async () => null };

export const createBilling = (config) => (config.billing === 'local' ? localBilling : noBilling);

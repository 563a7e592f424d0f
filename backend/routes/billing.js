import { purchaseSchema } from '@family/rules/billing/billingSchemas';
import { BillingStatus } from '../replies/billing.js';
import { readBillingStatus, settlePurchase } from '../services/billing/billing.js';

// Each call costs a request to a store.
const config = { perMinute: 10 };

export default async function billingRoutes(api, { context }) {
  api.get(
    '/billing/status',
    { schema: { summary: "Read the family's plan, and how it is sold", response: { 200: BillingStatus } } },
    ({ user }) => readBillingStatus(context, user),
  );

  api.post(
    '/billing/purchase',
    {
      config,
      schema: {
        summary: 'Count a new purchase for the family',
        body: purchaseSchema,
        response: { 200: BillingStatus },
      },
    },
    ({ user, body }) => settlePurchase(context, user, 'purchase', body),
  );

  api.post(
    '/billing/restore',
    {
      config,
      schema: { summary: 'Restore an earlier purchase', body: purchaseSchema, response: { 200: BillingStatus } },
    },
    ({ user, body }) => settlePurchase(context, user, 'restore', body),
  );
}

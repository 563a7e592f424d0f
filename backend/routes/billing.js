import { readBillingStatus, settlePurchase } from '../services/billing.js';

export default async function billingRoutes(api, { context }) {
  api.get('/billing/status', { schema: { summary: "Read the family's plan" } }, ({ user }) =>
    readBillingStatus(context, user),
  );

  api.post('/billing/purchase', { schema: { summary: 'Buy the regular plan' } }, ({ user, body }) =>
    settlePurchase(context, user, 'purchase', body),
  );

  api.post('/billing/restore', { schema: { summary: 'Restore an earlier purchase' } }, ({ user, body }) =>
    settlePurchase(context, user, 'restore', body),
  );
}

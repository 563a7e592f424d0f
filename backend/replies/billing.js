import { TIERS } from '@family/rules/billing/tiers';
import { Type } from '@sinclair/typebox';
import { Enum, Id, Instant, Nullable } from './common.js';

export const Subscription = Type.Object(
  {
    tier: Enum(Object.keys(TIERS)),
    spotLimit: Type.Integer(),
    retentionDays: Type.Integer(),
    hasRoute: Type.Boolean(),
    subscriberId: Nullable(Id),
    expiresAt: Nullable(Instant),
  },
  { title: 'Plan' },
);

export const BillingStatus = Type.Object(
  {
    plan: Subscription,
    billing: Enum(['stores', 'local', 'none']),
    shop: Type.Optional(Type.Object({ stores: Type.Array(Enum(['apple', 'google'])), productId: Type.String() })),
  },
  { title: 'Billing' },
);

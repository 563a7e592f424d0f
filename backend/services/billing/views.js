import { planAt } from '@family/rules/billing/tiers';
import { iso } from '@family/rules/time/iso';

export const viewPlan = (family, now) => ({
  ...planAt(family, now),
  subscriberId: family.planSubscriberId,
  expiresAt: iso(family.planExpiresAt),
});

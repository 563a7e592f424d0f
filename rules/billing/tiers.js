import { DAY } from '../time/durations.js';

export const TIERS = {
  free: { spotLimit: 3, retentionDays: 3, hasRoute: false },
  regular: { spotLimit: 50, retentionDays: 90, hasRoute: true },
};

/** A family's plan derives from its expiry alone, so it lapses without anyone switching it off. */
export function planAt({ planExpiresAt }, now) {
  const tier = planExpiresAt > now ? 'regular' : 'free';
  return { tier, ...TIERS[tier] };
}

export const retentionMsAt = (family, now) => planAt(family, now).retentionDays * DAY;

import { DAY } from '@family/rules/time/durations';
import { TIERS, planAt } from '@family/rules/billing/tiers';
import { POINT_MAX_AGE_MS } from '@family/rules/location/points';
import { restampHistory } from '../../models/upkeep/expiry.js';
import { updateFamily } from '../../models/families/families.js';
import { listTracks } from '../../models/location/tracks.js';

/** Gives the family's unexpired history, or the part of it `since` a time, the retention of its present plan. */
export async function alignHistory({ tx, now }, family, since = 0) {
  const historyDays = planAt(family, now).retentionDays;
  for (const { id, userId } of await listTracks(tx, family.id)) {
    await restampHistory(tx, { trackId: id, userId }, historyDays * DAY, now, since);
  }
  return updateFamily(tx, family.id, { historyDays });
}

/** Until cleanup shortens a lapsed plan's history, only what came after the lapse has the free tier's retention. */
function shortLivedSince({ historyDays, planExpiresAt }, now) {
  if (historyDays === TIERS.free.retentionDays) return 0;
  return Math.min((planExpiresAt ?? 0) - POINT_MAX_AGE_MS, now - TIERS.free.retentionDays * DAY);
}

/** Sets a family's plan and returns the family. An upgrade extends its history now; a downgrade waits for cleanup. */
export async function setPlan(transaction, { subscriberId, expiresAt }) {
  const { tx, now, family } = transaction;
  const changed = await updateFamily(tx, family.id, { planSubscriberId: subscriberId, planExpiresAt: expiresAt });
  transaction.announce('me', 'plan', 'spots');
  const isUpgrade = planAt(changed, now).retentionDays > planAt(family, now).retentionDays;
  return isUpgrade ? alignHistory(transaction, changed, shortLivedSince(family, now)) : changed;
}

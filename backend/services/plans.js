import { DAY } from '@family/rules/durations';
import { planAt } from '@family/rules/plans';
import { restampHistory } from '../models/expiry.js';
import { updateFamily } from '../models/families.js';
import { listTracks } from '../models/tracks.js';

/** Gives the family's unexpired history the retention of its present plan. */
export async function alignHistory({ tx, now }, family) {
  const historyDays = planAt(family, now).retentionDays;
  for (const { id, userId } of await listTracks(tx, family.id)) {
    await restampHistory(tx, { trackId: id, userId }, historyDays * DAY, now);
  }
  return updateFamily(tx, family.id, { historyDays });
}

/** Sets a family's plan and returns the family. An upgrade extends its history now; a downgrade waits for cleanup. */
export async function setPlan(change, { subscriberId, expiresAt }) {
  const { tx, now, family } = change;
  const changed = await updateFamily(tx, family.id, { planSubscriberId: subscriberId, planExpiresAt: expiresAt });
  change.announce('me', 'plan', 'spots');
  const isUpgrade = planAt(changed, now).retentionDays > planAt(family, now).retentionDays;
  return isUpgrade ? alignHistory(change, changed) : changed;
}

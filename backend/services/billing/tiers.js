import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { DAY, SECOND } from '@family/rules/time/durations';
import { TIERS, planAt } from '@family/rules/billing/tiers';
import { POINT_MAX_AGE_MS } from '@family/rules/location/points';
import { restampHistory } from '../../models/upkeep/expiry.js';
import { updateFamily } from '../../models/families/families.js';
import { listMembers } from '../../models/accounts/users.js';
import { findTrack } from '../../models/location/tracks.js';
import { claimTimer } from '../../models/timers.js';
import { setTimer } from '../timers/timers.js';
import { inFamilyTransaction } from '../transactions.js';

const RESUME_AFTER_MS = 10 * SECOND;

/** Gives one member's history, from the time `since` on, the family's retention. What had expired `at` stays so. */
async function alignMember({ tx, family }, { userId, since, at }) {
  const track = await findTrack(tx, userId);
  await restampHistory(tx, { trackId: track.id, userId }, family.historyDays * DAY, at, since);
}

const timerFor = (userId, since) => ({ kind: 'alignHistory', key: `${since} ${userId}`, userId });

/** Finishes for a member what a server that stopped halfway had begun. */
export const resumeAligning = (transaction, { key, userId, dueAt }) =>
  alignMember(transaction, { userId, since: parseInt(key), at: dueAt - RESUME_AFTER_MS });

async function alignInTurn(context, familyId, timers, { since, at }) {
  for (const timer of timers) {
    await letRequestsIn();
    await inFamilyTransaction(context, familyId, async (transaction) => {
      // A timer that has gone has been run, or its member has left.
      if (await claimTimer(transaction.tx, { familyId, ...timer }, at + RESUME_AFTER_MS)) {
        await alignMember(transaction, { userId: timer.userId, since, at });
      }
    });
  }
}

/**
 * Gives the family's unexpired history, or the part of it `since` a time, the retention of its present plan. The rows
 * follow the commit, in a transaction for each member, so that a large family holds up nobody's alerts.
 */
export async function alignHistory(transaction, family, since = 0) {
  const { context, tx, now, afterCommit } = transaction;
  const timers = (await listMembers(tx, family.id)).map(({ id }) => timerFor(id, since));
  for (const timer of timers) await setTimer(transaction, { ...timer, dueAt: now + RESUME_AFTER_MS });
  afterCommit(() => alignInTurn(context, family.id, timers, { since, at: now }));
  return updateFamily(tx, family.id, { historyDays: planAt(family, now).retentionDays });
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

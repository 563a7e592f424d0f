import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { DAY } from '@family/rules/time/durations';
import { planAt, retentionMsAt } from '@family/rules/billing/tiers';
import { forgetUntil } from '@family/rules/location/track';
import { EXPIRING_TABLES, LOG_TABLES, deleteExpired, deleteLoggedBefore } from '../../models/upkeep/expiry.js';
import { forgetRunsBefore } from '../../models/upkeep/serverRuns.js';
import { listFamiliesAfter } from '../../models/families/families.js';
import { deletePointsUntil } from '../../models/location/points.js';
import { deleteSessionsUnusedSince } from '../../models/accounts/sessions.js';
import { listTracks, saveTracks } from '../../models/location/tracks.js';
import { checkForRenewal } from '../billing/billing.js';
import { POINTS_PER_BATCH, inBatches } from '../steps.js';
import { inFamilyTransaction, inTransaction } from '../transactions.js';
import { alignHistory } from '../billing/tiers.js';
import { SESSION_LIFE_MS, disconnectSessions } from '../accounts/sessions.js';

const FAMILIES_PER_PAGE = 200;
const RUNS_KEPT_MS = 90 * DAY;

const hasLapsed = (family, now) => planAt(family, now).retentionDays < family.historyDays;

async function shortenHistory(context, family) {
  try {
    await checkForRenewal(context, family);
  } catch (error) {
    // The family may have paid, and deleted history cannot come back.
    context.log.warn({ err: error, familyId: family.id }, 'kept a history whose renewal could not be checked');
    return;
  }
  // The family is read again under its lock each time, since it may just have renewed.
  const whileLapsed = (work) =>
    inFamilyTransaction(
      context,
      family.id,
      (transaction) => hasLapsed(transaction.family, transaction.now) && work(transaction),
    );
  const cutoff = Date.now() - retentionMsAt(family, Date.now());
  for (const table of LOG_TABLES) {
    const deleteSome = (limit) => whileLapsed(({ tx }) => deleteLoggedBefore(tx, table, family.id, cutoff, limit));
    await inBatches(deleteSome, context.stopping);
  }
  if (!context.stopping.aborted)
    await whileLapsed((transaction) => alignHistory(transaction, transaction.family, cutoff));
}

/** Returns how many points went. The family is read again under its lock, since it may just have upgraded. */
const deleteOldPoints = (context, familyId, limit) =>
  inFamilyTransaction(context, familyId, async ({ tx, now, family }) => {
    const cutoff = now - family.historyDays * DAY;
    let count = 0;
    for (const track of await listTracks(tx, familyId)) {
      count += await deletePointsUntil(tx, track.id, cutoff, limit - count);
      const state = forgetUntil(track.state, cutoff);
      if (state !== track.state) await saveTracks(tx, [{ ...track, state }]);
    }
    return count;
  });

const deleteOldSessions = (context, limit) =>
  inTransaction(context, async (transaction) => {
    const ids = await deleteSessionsUnusedSince(transaction.tx, transaction.now - SESSION_LIFE_MS, limit);
    disconnectSessions(transaction, ids);
    return ids.length;
  });

async function cleanUpFamily(context, family) {
  if (hasLapsed(family, Date.now())) await shortenHistory(context, family);
  await inBatches((limit) => deleteOldPoints(context, family.id, limit), context.stopping, POINTS_PER_BATCH);
  await letRequestsIn();
}

/** Shortens the history of families whose plan has lapsed, and deletes all that has expired. */
export async function cleanUp(context) {
  const { db, log, stopping } = context;
  // What fails is tried again the next night, and holds up nothing else meanwhile.
  const report = (details) => (error) => log.error({ err: error, ...details }, 'part of the cleanup failed');
  let families = await listFamiliesAfter(db.read, '', FAMILIES_PER_PAGE);
  while (families.length > 0 && !stopping.aborted) {
    for (const family of families) await cleanUpFamily(context, family).catch(report({ familyId: family.id }));
    families = await listFamiliesAfter(db.read, families.at(-1).id, FAMILIES_PER_PAGE);
  }
  for (const table of EXPIRING_TABLES) {
    const deleteSome = (limit) => db.write((tx) => deleteExpired(tx, table, Date.now(), limit));
    await inBatches(deleteSome, stopping).catch(report({ table }));
  }
  await inBatches((limit) => deleteOldSessions(context, limit), stopping);
  await db.write((tx) => forgetRunsBefore(tx, Date.now() - RUNS_KEPT_MS));
}

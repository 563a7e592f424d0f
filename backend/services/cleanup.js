import { setImmediate as letOthersRun } from 'node:timers/promises';
import { DAY } from '@family/rules/durations';
import { planAt } from '@family/rules/plans';
import { forgetUntil } from '@family/rules/track';
import { EXPIRING_TABLES, deleteExpired } from '../models/expiry.js';
import { listFamiliesAfter } from '../models/families.js';
import { deletePointsUntil } from '../models/points.js';
import { deleteSessionsUnusedSince } from '../models/sessions.js';
import { listTracks, saveTracks } from '../models/tracks.js';
import { checkForRenewal } from './billing.js';
import { changeFamily, transact } from './changes.js';
import { alignHistory } from './plans.js';
import { SESSION_LIFE_MS, disconnectSessions } from './sessions.js';

// Small enough that an upload waiting behind one batch does not notice.
const ROWS_PER_BATCH = 1000;
const FAMILIES_PER_PAGE = 200;

async function inBatches({ stopping }, deleteSome) {
  do await letOthersRun();
  while (!stopping.aborted && (await deleteSome(ROWS_PER_BATCH)) === ROWS_PER_BATCH);
}

const hasLapsed = (family, now) => planAt(family, now).retentionDays < family.historyDays;

async function shortenHistory(context, family) {
  try {
    await checkForRenewal(context, family);
  } catch (error) {
    // The family may have paid, and deleted history cannot come back.
    context.log.warn({ err: error, familyId: family.id }, 'kept a history whose renewal could not be checked');
    return;
  }
  await changeFamily(context, family.id, async (change) => {
    if (hasLapsed(change.family, change.now)) await alignHistory(change, change.family);
  });
}

/** Returns how many points went. The family is read again under its lock, since it may just have upgraded. */
const deleteOldPoints = (context, familyId, limit) =>
  changeFamily(context, familyId, async ({ tx, now, family }) => {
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
  transact(context, async (change) => {
    const ids = await deleteSessionsUnusedSince(change.tx, change.now - SESSION_LIFE_MS, limit);
    disconnectSessions(change, ids);
    return ids.length;
  });

/** Shortens the history of families whose plan has lapsed, and deletes all that has expired. */
export async function cleanUp(context) {
  const { db, stopping } = context;
  let families = await listFamiliesAfter(db.read, '', FAMILIES_PER_PAGE);
  while (families.length > 0 && !stopping.aborted) {
    for (const family of families) {
      if (hasLapsed(family, Date.now())) await shortenHistory(context, family);
      await inBatches(context, (limit) => deleteOldPoints(context, family.id, limit));
    }
    families = await listFamiliesAfter(db.read, families.at(-1).id, FAMILIES_PER_PAGE);
  }
  for (const table of EXPIRING_TABLES) {
    await inBatches(context, (limit) => db.write((tx) => deleteExpired(tx, table, Date.now(), limit)));
  }
  await inBatches(context, (limit) => deleteOldSessions(context, limit));
}

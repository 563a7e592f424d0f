import { listMembers } from '../../models/accounts/users.js';
import { deletePointsUntil } from '../../models/location/points.js';
import { findTrack } from '../../models/location/tracks.js';
import { shedContentOf, shedLogsOf, shedScoresOf } from '../../models/upkeep/shedding.js';
import { shedAssignments, shedAuthorship } from '../entries/leaving.js';
import { shedMessages } from '../messages/leaving.js';
import { POINTS_PER_BATCH, ROWS_PER_BATCH } from '../steps.js';

async function shedHistory({ tx }, member) {
  const track = await findTrack(tx, member.id);
  const points = track && (await deletePointsUntil(tx, track.id, Number.MAX_SAFE_INTEGER, POINTS_PER_BATCH));
  return points === POINTS_PER_BATCH || (await shedLogsOf(tx, member.id, ROWS_PER_BATCH)) === ROWS_PER_BATCH;
}

const shedAccount = async (transaction, user) =>
  (await shedMessages(transaction, user, ROWS_PER_BATCH)) ||
  (await shedAuthorship(transaction, user)) ||
  (await shedScoresOf(transaction.tx, user.id, ROWS_PER_BATCH)) === ROWS_PER_BATCH;

async function shedFromFamily(transaction, member) {
  const { tx, family } = transaction;
  const isLast = (await listMembers(tx, family.id)).length === 1;
  if (!isLast) return shedAssignments(transaction, member);
  return (await shedContentOf(tx, family.id, ROWS_PER_BATCH)) === ROWS_PER_BATCH;
}

/**
 * Deletes a batch of the bulk that goes with a member, and with their account if it `isErased`. Returns whether more may
 * be left. A member who has little loses it all in the transaction that takes them out.
 */
export async function shed(transaction, member, { isErased }) {
  if (await shedHistory(transaction, member)) return true;
  // Before they are taken off their entries, while it shows which are theirs alone.
  if (isErased && (await shedAccount(transaction, member))) return true;
  return Boolean(member.familyId) && shedFromFamily(transaction, member);
}

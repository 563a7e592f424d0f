import { retentionMsAt } from '@family/rules/billing/tiers';
import { advanceTrack } from '@family/rules/location/advance';
import { watches } from '@family/rules/location/spots';
import { isPending } from '@family/rules/location/track';
import lodash from 'lodash';
import { updateUser } from '../../models/accounts/users.js';
import { insertPoints, toPointRow } from '../../models/location/points.js';
import { addToTail, rowsInTail } from '../../models/location/tails.js';
import { recordEvents } from '../location/events.js';
import { settleAfterSilence } from '../location/settling.js';
import { isSwitchedInFuture } from '../location/sharing.js';
import { whereaboutsOf } from '../location/tracks.js';
import { afterUpload } from '../warnings/afterUpload.js';

/** The points from the time that sharing has been on. */
async function keepShared({ tx, now }, sender, points) {
  if (points.length > 0 && isSwitchedInFuture(sender, now)) {
    sender.sharingChangedAt = Math.min(points[0].recordedAt, now);
    await updateUser(tx, sender.userId, { sharingChangedAt: sender.sharingChangedAt });
  }
  return points.filter(({ recordedAt }) => recordedAt >= sender.sharingChangedAt);
}

/** Runs new points past the rules, and returns what to announce. */
async function advance(transaction, { userId, track, spots, hasWarnings }, points) {
  const before = track.state;
  const { track: state, ...found } = advanceTrack(before, points, spots);
  track.state = state;
  const hasFound = found.events.length + found.confirmations.length > 0;
  const logged = hasFound ? await recordEvents(transaction, userId, found) : undefined;
  await settleAfterSilence(transaction, userId, { before, track: state, points });
  state.warnings = await afterUpload(transaction, { userId, hasWarnings, before, track: state, points, spots });
  return { userId, familyId: transaction.family.id, whereabouts: whereaboutsOf(state, spots), logged };
}

/** Stores one upload. Its track and new points, the bulk of the work, are left in `batch` to be written together. */
export async function applyUpload({ tx, now }, batch, sender, points) {
  const { userId, family, track, spots } = sender;
  // This thread has no sockets, so what follows the commit goes to the main one in the outcome.
  const outcome = {};
  const announce = (...topics) => (outcome.topics ??= []).push(...topics);
  const transaction = { tx, now, family, raised: [], announce };
  const shared = await keepShared(transaction, sender, points);
  const fresh = shared.filter(({ recordedAt }) => recordedAt > track.state.newestAt);
  const overtaken = shared.slice(0, shared.length - fresh.length);
  const retentionMs = retentionMsAt(family, now);
  const toRow = (point) => toPointRow(track.id, point, retentionMs);
  outcome.accepted = fresh.length;

  if (overtaken.length > 0) {
    // The table knows which of the others are repeats, once it holds the batch's earlier points.
    const others = lodash.differenceBy(overtaken, rowsInTail(track), 'recordedAt');
    await insertPoints(tx, batch.points.splice(0));
    outcome.accepted += await insertPoints(tx, others.map(toRow));
  }
  if (fresh.length > 0) {
    const rows = fresh.map(toRow);
    if (track.state.newestAt > 0 && !track.state.marker) rows[0].afterHidden = true;
    batch.points.push(...addToTail(track, rows));
    batch.tracks.add(track);
    outcome.moved = await advance(transaction, sender, fresh);
  }
  if (transaction.raised.length > 0) outcome.raised = transaction.raised;
  outcome.pending = isPending(
    track.state,
    spots.filter((spot) => watches(spot, userId)),
  );
  return outcome;
}

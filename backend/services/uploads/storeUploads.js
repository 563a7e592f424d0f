import { retentionMsAt } from '@family/rules/billing/tiers';
import { advanceTrack, currentSpot, isPending, watches } from '@family/rules/location/track';
import { insertPoints, toPointRow } from '../../models/location/points.js';
import { acknowledgeThrough, updateSessions } from '../../models/accounts/sessions.js';
import { saveTracks } from '../../models/location/tracks.js';
import { listUnacknowledged } from '../alerts/inbox.js';
import { isDueForTouch } from '../accounts/sessions.js';
import { recordEvents } from './recordEvents.js';
import { loadSenders } from './senders.js';

/** Runs one upload past the rules. Its new points, the bulk of the work, are left in `batch` to be written together. */
async function applyUpload(tx, batch, sender, points, now) {
  const { userId, familyId, track, spots } = sender;
  const shared = points.filter(({ recordedAt }) => recordedAt >= sender.sharingChangedAt);
  const fresh = shared.filter(({ recordedAt }) => recordedAt > track.state.newestAt);
  const overtaken = shared.slice(0, shared.length - fresh.length);
  const retentionMs = retentionMsAt(sender, now);
  const toRow = (point) => toPointRow(track.id, point, retentionMs);
  const isWatched = ({ spot }) => watches(spot, userId);
  const outcome = { accepted: fresh.length };

  if (overtaken.length > 0) {
    // Only the table knows which of these are repeats, so it must first hold the batch's earlier points.
    await insertPoints(tx, batch.points.splice(0));
    outcome.accepted += await insertPoints(tx, overtaken.map(toRow));
  }
  if (fresh.length > 0) {
    const { track: state, events, confirmations } = advanceTrack(track.state, fresh, spots);
    track.state = state;
    batch.tracks.add(track);
    batch.points.push(...fresh.map(toRow));
    outcome.moved = { userId, familyId, marker: state.marker, spot: currentSpot(state, spots) };
    if (events.length + confirmations.length > 0) {
      outcome.news = await recordEvents(tx, sender, events.filter(isWatched), confirmations.filter(isWatched), now);
    }
  }
  const watching = spots.filter((spot) => watches(spot, userId));
  outcome.pending = isPending(track.state, watching);
  return outcome;
}

async function answer(tx, batch, sender, { points, throughId }, now) {
  if (!sender) return { refusal: 'signed_out' };
  if (throughId !== undefined) {
    await acknowledgeThrough(tx, sender, throughId);
    return {};
  }
  if (sender.shareLocation && !sender.isReporting) return { refusal: 'not_reporting' };
  const outcome = sender.track ? await applyUpload(tx, batch, sender, points, now) : { accepted: 0, pending: false };
  outcome.sharing = Boolean(sender.track);
  if (sender.hasUnacknowledged) outcome.notifications = await listUnacknowledged(tx, sender, now);
  return outcome;
}

/**
 * Stores uploads that arrived together, in one transaction and in order, and returns an outcome for each. An upload
 * holds `points`, or the `throughId` of alerts that its phone has shown. Access is checked here, under the same lock
 * as the write, so that a removal or a switch counts at once.
 */
export async function storeUploads(tx, uploads, now) {
  const senders = await loadSenders(
    tx,
    uploads.map(({ sessionId }) => sessionId),
    now,
  );
  const batch = { points: [], tracks: new Set() };
  const outcomes = [];
  for (const upload of uploads) outcomes.push(await answer(tx, batch, senders.get(upload.sessionId), upload, now));

  await insertPoints(tx, batch.points);
  await saveTracks(tx, [...batch.tracks]);
  const used = [...senders.values()].filter((sender) => isDueForTouch(sender, now)).map(({ sessionId }) => sessionId);
  if (used.length > 0) await updateSessions(tx, used, { lastUsedAt: now });
  return outcomes;
}

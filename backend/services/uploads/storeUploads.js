import { retentionMsAt } from '@family/rules/plans';
import { advanceTrack, currentSpot, isPending, watches } from '@family/rules/track';
import lodash from 'lodash';
import { insertPoints, toPointRow } from '../../models/points.js';
import { updateSessions } from '../../models/sessions.js';
import { listSpotsOfFamilies } from '../../models/spots.js';
import { saveTracks } from '../../models/tracks.js';
import { lockUploaders } from '../../models/uploaders.js';
import { listUnacknowledged } from '../inbox.js';
import { isDueForTouch, isLive } from '../sessions.js';
import { recordEvents } from './recordEvents.js';

const unique = (values) => [...new Set(values)];

/** The batch's live senders by session id, each with its family's spots and, if it reports, its track. */
async function loadSenders(tx, uploads, now) {
  const rows = await lockUploaders(tx, unique(uploads.map(({ sessionId }) => sessionId)));
  const senders = rows.filter((row) => isLive(row, now));
  const reporters = senders.filter(({ shareLocation, isReporting }) => shareLocation && isReporting);
  const familyIds = unique(reporters.map(({ familyId }) => familyId));
  const spots = lodash.groupBy(await listSpotsOfFamilies(tx, familyIds), 'familyId');
  for (const sender of reporters) {
    sender.spots = spots[sender.familyId] ?? [];
    sender.track = { id: sender.trackId, userId: sender.userId, state: JSON.parse(sender.trackState) };
  }
  return new Map(senders.map((sender) => [sender.sessionId, sender]));
}

/** Runs one upload past the rules. Its new points, the bulk of the work, are left in `batch` to be written together. */
async function applyUpload(tx, batch, sender, points, now) {
  const { userId, familyId, track, spots } = sender;
  const [fresh, overtaken] = lodash.partition(
    points.filter(({ recordedAt }) => recordedAt >= sender.sharingChangedAt),
    ({ recordedAt }) => recordedAt > track.state.newestAt,
  );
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

/**
 * Stores uploads that arrived together, in one transaction and in order. Access is checked here, under the same lock
 * as the write, so there is no cache for a removal or a switch to outrun. Returns one outcome for each upload.
 */
export async function storeUploads(tx, uploads, now) {
  const senders = await loadSenders(tx, uploads, now);
  const batch = { points: [], tracks: new Set() };
  const outcomes = [];
  for (const { sessionId, points } of uploads) {
    const sender = senders.get(sessionId);
    if (!sender || (sender.shareLocation && !sender.isReporting)) {
      outcomes.push({ refusal: sender ? 'not_reporting' : 'signed_out' });
      continue;
    }
    const outcome = sender.track ? await applyUpload(tx, batch, sender, points, now) : { accepted: 0, pending: false };
    outcome.sharing = Boolean(sender.track);
    if (sender.hasUnacknowledged) outcome.notifications = await listUnacknowledged(tx, sender, now);
    outcomes.push(outcome);
  }

  await insertPoints(tx, batch.points);
  await saveTracks(tx, [...batch.tracks]);
  const used = [...senders.values()].filter((sender) => isDueForTouch(sender, now)).map(({ sessionId }) => sessionId);
  if (used.length > 0) await updateSessions(tx, used, { lastUsedAt: now });
  return outcomes;
}

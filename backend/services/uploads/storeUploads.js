import { insertPoints } from '../../models/location/points.js';
import { updateSessions } from '../../models/accounts/sessions.js';
import { saveTracksWithTails } from '../../models/location/tracks.js';
import { listUnacknowledged } from '../alerts/inbox.js';
import { storeAcknowledgement } from '../alerts/receipts.js';
import { isDueForTouch } from '../accounts/sessions.js';
import { applyUpload } from './applyUpload.js';
import { loadSenders } from './senders.js';

async function answer(tx, batch, sender, { points, throughId }, now) {
  if (!sender) return { refusal: 'signed_out' };
  if (!points) return storeAcknowledgement({ tx, now }, sender, throughId);
  if (sender.shareLocation && !sender.isReporting) return { refusal: 'not_reporting' };
  const outcome = sender.track
    ? await applyUpload({ tx, now }, batch, sender, points)
    : { accepted: 0, pending: false };
  outcome.sharing = Boolean(sender.track);
  if (sender.hasUnacknowledged) outcome.notifications = await listUnacknowledged(tx, sender, now);
  return outcome;
}

/**
 * Stores uploads that arrived together, in one transaction and in order, and returns an outcome for each. One holds
 * `points`, or acknowledges alerts `throughId`. Access is checked here, under the same lock as the write, so that a
 * removal or a switch counts at once.
 */
export async function storeUploads(tx, { uploads, now, earliest }) {
  const senders = await loadSenders(
    tx,
    uploads.map(({ sessionId }) => sessionId),
    { now, earliest },
  );
  const batch = { points: [], tracks: new Set() };
  const outcomes = [];
  for (const upload of uploads) outcomes.push(await answer(tx, batch, senders.get(upload.sessionId), upload, now));

  await insertPoints(tx, batch.points);
  await saveTracksWithTails(tx, [...batch.tracks]);
  const used = [...senders.values()].filter((sender) => isDueForTouch(sender, now)).map(({ sessionId }) => sessionId);
  if (used.length > 0) await updateSessions(tx, used, { lastUsedAt: now });
  return outcomes;
}

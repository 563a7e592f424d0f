import { LruMap } from 'toad-cache';
import { listSpotsOfFamilies } from '../../models/location/spots.js';
import { decodeState } from '../../models/location/tracks.js';
import { lockUploaders } from '../../models/location/uploaders.js';
import { isLive } from '../accounts/sessions.js';
import { currentTrack } from '../location/tracks.js';

// Keyed by the family's count of spot changes, which is read under its lock, so a copy is never out of date.
const rememberedSpots = new LruMap(5000);

async function loadSpots(tx, reporters) {
  const missing = new Map();
  for (const reporter of reporters) {
    const { familyId, spotsVersion } = reporter;
    const known = missing.get(familyId) ?? rememberedSpots.get(familyId);
    if (known?.spotsVersion !== spotsVersion) missing.set(familyId, { spotsVersion, spots: [] });
    reporter.spots = (missing.get(familyId) ?? known).spots;
  }
  for (const spot of await listSpotsOfFamilies(tx, [...missing.keys()])) missing.get(spot.familyId).spots.push(spot);
  for (const [familyId, loaded] of missing) rememberedSpots.set(familyId, loaded);
}

/** The live sign-ins among these, by id. Those that report their member's location have `family`, `track` and `spots`. */
export async function loadSenders(tx, sessionIds, { now, earliest }) {
  const senders = (await lockUploaders(tx, [...new Set(sessionIds)])).filter((sender) => isLive(sender, earliest));
  const reporters = senders.filter(({ shareLocation, isReporting }) => shareLocation && isReporting);
  await loadSpots(tx, reporters);
  for (const reporter of reporters) {
    const { userId, familyId, planExpiresAt, historyDays, trackId, trackState, tail } = reporter;
    reporter.family = { id: familyId, planExpiresAt, historyDays };
    const state = currentTrack(decodeState(trackState), reporter.family, now);
    reporter.track = { id: trackId, userId, state, tail };
  }
  return new Map(senders.map((sender) => [sender.sessionId, sender]));
}

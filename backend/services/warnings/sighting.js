import { iso } from '@family/rules/time/iso';
import { listSpots } from '../../models/location/spots.js';
import { findTrack } from '../../models/location/tracks.js';
import { currentTrack, whereaboutsOf } from '../location/tracks.js';
import { viewWhereabouts } from '../location/views.js';

/** A sharing member's `track`, and where and when they were `lastSeen`, or null. It holds no coordinates. */
export async function findSighting({ context, tx, now, family }, userId) {
  const track = currentTrack((await findTrack(tx, userId)).state, family, now);
  const whereabouts = whereaboutsOf(track, await listSpots(tx, family.id));
  const { location, placeName, spot } = viewWhereabouts(context.gazetteer, whereabouts);
  const lastSeen = location && {
    ...{ at: iso(track.newestAt), placeName, isSpot: Boolean(spot) },
    batteryPct: location.batteryPct ?? null,
  };
  return { track, lastSeen };
}

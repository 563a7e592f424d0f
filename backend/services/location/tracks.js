import { retentionMsAt } from '@family/rules/billing/tiers';
import { currentSpot, ridingUntil, trackAsOf } from '@family/rules/location/track';
import { DAY } from '@family/rules/time/durations';

/** A stored track as its family may see it now. A lapsed plan's history lasts until the cleanup has shortened it. */
export const currentTrack = (state, family, now) =>
  trackAsOf(state, now, Math.max(retentionMsAt(family, now), family.historyDays * DAY));

/** The part of a track that says where the member is, for `viewWhereabouts`. */
export const whereaboutsOf = (track, spots) => ({
  marker: track.marker,
  heardAt: track.newestAt,
  ridingUntil: ridingUntil(track),
  spot: currentSpot(track, spots),
});

import { attendanceOf, firstArrival } from '@family/rules/entries/attendance';
import { MINUTE } from '@family/rules/time/durations';
import { ridingUntil } from '@family/rules/location/track';
import { listPoints } from '../../models/location/points.js';
import { listSpots } from '../../models/location/spots.js';
import { findTrack } from '../../models/location/tracks.js';
import { currentTrack } from './tracks.js';

// Enough of the way there to tell a ride from a walk.
const LEAD_IN_MS = 5 * MINUTE;
// One a second for two hours.
const MAX_POINTS = 7200;

/**
 * As `attendanceOf`, but a member who stayed at the place at any time from `since` on is `there`, with `arrivedAt`.
 * `lastSeen` is the newest position of a member who shares, if there is one.
 */
export async function findAttendance({ tx, now, family }, { id, shareLocation }, place, since) {
  if (!shareLocation) return attendanceOf({ shareLocation }, place, now);
  const [stored, spots] = [await findTrack(tx, id), await listSpots(tx, family.id)];
  const track = currentTrack(stored.state, family, now);
  const lastSeen = track.marker ?? undefined;

  const points = await listPoints(tx, stored.id, { from: since - LEAD_IN_MS, to: now, now, limit: MAX_POINTS });
  const arrivedAt = firstArrival(points, place, { since, now, spots });
  if (arrivedAt !== null) return { state: 'there', arrivedAt, lastSeen };

  const location = lastSeen && { ...lastSeen, ridingUntil: ridingUntil(track) };
  const present = attendanceOf({ shareLocation, location }, place, now, spots);
  return { ...present, ...(present.state === 'there' && { arrivedAt: lastSeen.recordedAt }), lastSeen };
}

import { isFromTheFuture } from '../stamps.js';
import { MINUTE } from '../time/durations.js';
import { SILENCE_SETTLES_MS } from './advance.js';
import { metresBetween } from './geo.js';
import { NO_MOTION, isRiding } from './motion.js';
import { excludes } from './position.js';
import { AWAY, isConfirmedIn, isPlainlyAway, presenceAt } from './presence.js';

const ON_THE_MOVE_MS = 5 * MINUTE;
const THRESHOLD_M = 25;

/** A track is all that the rules remember of a member. `advance.js` moves it on, and this file reads and mends it. */
export const EMPTY_TRACK = {
  // The time of the newest point, the position to show, and the last point that was good enough to make events.
  newestAt: 0,
  marker: null,
  lastUsable: null,
  // The last impossible jump, and the last long silence that ended far away, as `{ from, to }`. One that has
  // outlasted the history is still open.
  jumpedAt: 0,
  gap: null,
  motion: NO_MOTION,
  // By spot id, from the first usable point on. Most spots are plainly left, and those have no entry.
  presences: null,
};

/** Forgets where the member was, so that their next point only sets the state. */
export const restartTrack = ({ newestAt }) => ({ ...EMPTY_TRACK, newestAt });

function withPresences(track, change) {
  const changed = Object.entries(track.presences).map(([id, presence]) => [id, change(presence, id)]);
  return { ...track, presences: Object.fromEntries(changed.filter(([, presence]) => !isPlainlyAway(presence))) };
}

/**
 * The track without any position or time of arrival from `time` or before, or the same track if it holds none. It still
 * knows which side of each spot the member was on, so that their next crossing is told, with its span.
 */
export function forgetUntil(track, time) {
  const isOld = (moment) => moment > 0 && moment <= time;
  const forgetStay = (presence) =>
    isOld(presence.knownFrom) ? { ...presence, since: null, unheardMs: 0, knownFrom: null } : presence;
  const { marker, lastUsable, motion, presences } = track;
  let kept = track;
  if (isOld(marker?.recordedAt)) kept = { ...kept, marker: null };
  if (isOld(motion.movedAt)) kept = { ...kept, motion: NO_MOTION, jumpedAt: 0, gap: null };
  if (isOld(lastUsable?.recordedAt)) {
    kept = { ...kept, lastUsable: null, motion: NO_MOTION, gap: { from: lastUsable.recordedAt, to: null } };
  }
  const hasOldStay = Object.values(presences ?? {}).some(({ knownFrom }) => isOld(knownFrom));
  return hasOldStay ? withPresences(kept, forgetStay) : kept;
}

/** Times from a fast clock would outrank every new point, so only the spots that the member is known to be in are kept. */
function withoutFuture(track, now) {
  if (!isFromTheFuture(track.newestAt, now)) return track;
  const sides = { ...EMPTY_TRACK, presences: track.presences ?? {} };
  const rewound = withPresences(sides, (presence) =>
    presence.knownFrom <= now
      ? { ...presence, inside: isConfirmedIn(presence), leavingAt: null, unsettled: null }
      : { ...AWAY, inside: isConfirmedIn(presence), knownFrom: now },
  );
  return track.presences ? rewound : EMPTY_TRACK;
}

/** A stored track as it may be used `now`: with nothing older than the history, and nothing from the future. */
export const trackAsOf = (track, now, retentionMs) => forgetUntil(withoutFuture(track, now), now - retentionMs);

/** A spot that was made, moved, resized or newly watching takes its state from the last usable point. */
export function rebaseSpot(track, spot) {
  if (!track.lastUsable) return { ...track, presences: null };
  const before = track.presences[spot.id] ?? AWAY;
  const fresh = presenceAt(track.lastUsable, spot);
  // A member whom the spot still holds keeps their time of arrival, and one riding through is still only passing.
  const kept = before.inside ? { ...before, leavingAt: null } : { ...before, inside: true, unsettled: null };
  const stillHolds = fresh.inside && (before.inside || isConfirmedIn(before));
  const presences = { ...track.presences, [spot.id]: stillHolds ? kept : fresh };
  return withPresences({ ...track, presences }, (presence) => presence);
}

/** Whether the member was travelling when last heard from. */
export const isOnTheMove = ({ newestAt, motion }) => motion.movedAt > 0 && newestAt - motion.movedAt < ON_THE_MOVE_MS;

/** Until when the last point counts as part of a ride if no other follows, or null if it is no such point. */
export const ridingUntil = ({ lastUsable, motion }) =>
  lastUsable && isRiding(motion, lastUsable.recordedAt) ? lastUsable.recordedAt + SILENCE_SETTLES_MS : null;

/** The last few steps into a spot are too short to be recorded, and indoors there may be no more fixes. */
function isOnThreshold({ lastUsable }, spot) {
  const beyondM = metresBetween(lastUsable, spot) - spot.radiusM;
  return beyondM > 0 && beyondM < THRESHOLD_M;
}

/** Whether another point could well turn into an alert, so the phone should take extra fixes. */
export function isPending(track, spots) {
  const isMoving = isOnTheMove(track);
  return spots.some((spot) => {
    const { unsettled, leavingAt } = track.presences?.[spot.id] ?? AWAY;
    return Boolean(unsettled ?? leavingAt) || (isMoving && isOnThreshold(track, spot));
  });
}

/** The smallest spot that the member is known to be in, as `{ id, name, since, unheardMs? }`, or null. */
export function currentSpot({ marker, presences }, spots) {
  if (!marker || !presences) return null;
  const [smallest] = spots
    .filter((spot) => isConfirmedIn(presences[spot.id] ?? AWAY) && !excludes(marker, spot))
    .sort((a, b) => a.radiusM - b.radiusM);
  if (!smallest) return null;
  const { since, unheardMs } = presences[smallest.id];
  return { id: smallest.id, name: smallest.name, since, ...(unheardMs > 0 && { unheardMs }) };
}

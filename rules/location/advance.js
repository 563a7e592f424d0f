import { MINUTE } from '../time/durations.js';
import { isImpossibleJump } from './confirmation.js';
import { metresBetween } from './geo.js';
import { nextMotion } from './motion.js';
import { excludes, isUsable } from './position.js';
import { AWAY, confirm, isAtRest, isPlainlyAway, presenceAt, stepPresence } from './presence.js';

/** A phone may be switched off at the school gate, so nothing that is held waits longer for its next point. */
export const SILENCE_SETTLES_MS = 2 * MINUTE;
const GAP_MS = 30 * MINUTE;
const FAR_M = 1000;

const departuresFirst = (a, b) => a.at - b.at || b.type.localeCompare(a.type);

function nextMarker(marker, point) {
  if (!marker || isUsable(point) || excludes(point, marker)) return point;
  return { ...marker, batteryPct: point.batteryPct };
}

/** When silence will settle what the track holds back, or null if it holds nothing. */
export const settlesAt = ({ lastUsable, presences }) =>
  lastUsable && Object.values(presences ?? {}).some(({ unsettled }) => unsettled?.isHeld)
    ? lastUsable.recordedAt + SILENCE_SETTLES_MS
    : null;

/** Confirms all that is held, as of `settlesAt`. */
export function settleTrack(track, spots) {
  const confirmedAt = settlesAt(track);
  const presences = {};
  const confirmations = [];
  for (const spot of spots) {
    const before = track.presences[spot.id] ?? AWAY;
    const { presence, confirmed } = before.unsettled?.isHeld ? confirm(before, confirmedAt) : { presence: before };
    if (!isPlainlyAway(presence)) presences[spot.id] = presence;
    if (confirmed) confirmations.push({ spot, ...confirmed });
  }
  return { track: { ...track, presences }, confirmations: confirmations.sort(departuresFirst) };
}

/** What a usable point says of the way from the last one, whatever the spot. */
function readStep({ lastUsable, jumpedAt, gap, motion }, point) {
  const silentMs = lastUsable ? point.recordedAt - lastUsable.recordedAt : 0;
  const isFar = Boolean(lastUsable) && metresBetween(lastUsable, point) > FAR_M;
  const openedAt = gap?.to === null ? gap.from : null;
  const gapFrom = isFar && silentMs > GAP_MS ? lastUsable.recordedAt : openedAt;
  return {
    point,
    silentMs,
    isFar,
    jumpedAt: isFar && isImpossibleJump(lastUsable, point) ? point.recordedAt : jumpedAt,
    gap: gapFrom ? { from: gapFrom, to: point.recordedAt } : gap,
    motion: nextMotion(motion, lastUsable, point),
    mayBeStray: false,
  };
}

/** A phone at rest throws the odd fix, but seldom one that lands in another of the family's spots, far away. */
function mayBeStray({ point, isFar }, nearby) {
  const isInside = ({ spot, distanceM }) => distanceM <= spot.radiusM;
  const leavesRest = nearby.some((near) => isAtRest(near.before, point.recordedAt) && !isInside(near));
  return leavesRest && !(isFar && nearby.some((near) => isInside(near) && !near.before.inside));
}

function stepPresences(presences, step, spots, { events, confirmations }) {
  const nearby = [];
  for (const spot of spots) {
    const before = presences[spot.id] ?? AWAY;
    const distanceM = metresBetween(step.point, spot);
    if (before !== AWAY || distanceM <= spot.radiusM) nearby.push({ spot, before, distanceM });
  }
  step.mayBeStray = mayBeStray(step, nearby);
  const next = {};
  for (const { spot, before, distanceM } of nearby) {
    const { presence, event, confirmed } = stepPresence(before, step, distanceM, spot);
    if (!isPlainlyAway(presence)) next[spot.id] = presence;
    if (event) events.push({ spot, ...event });
    if (confirmed) confirmations.push({ spot, ...confirmed });
  }
  return next;
}

const firstPresences = (point, spots) =>
  Object.fromEntries(
    spots.map((spot) => [spot.id, presenceAt(point, spot)]).filter(([, presence]) => !isPlainlyAway(presence)),
  );

/**
 * Runs points, oldest first and all newer than the track, past a family's spots. Returns the new track, the events
 * for the log, and the events that became certain, which may have been logged by an earlier call.
 */
export function advanceTrack(before, points, spots) {
  let track = { ...before };
  const found = { events: [], confirmations: [] };
  for (const point of points) {
    if (point.recordedAt > (settlesAt(track) ?? Infinity)) {
      const settled = settleTrack(track, spots);
      track = settled.track;
      found.confirmations.push(...settled.confirmations);
    }
    track.newestAt = point.recordedAt;
    track.marker = nextMarker(track.marker, point);
    if (!isUsable(point)) continue;
    const step = readStep(track, point);
    track.presences = track.presences
      ? stepPresences(track.presences, step, spots, found)
      : firstPresences(point, spots);
    track.lastUsable = point;
    track.jumpedAt = step.jumpedAt;
    track.gap = step.gap;
    track.motion = step.motion;
  }
  return {
    track,
    events: found.events.sort(departuresFirst),
    confirmations: found.confirmations.sort(departuresFirst),
  };
}

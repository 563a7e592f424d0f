import { isImpossibleJump, settles } from './confirmation.js';
import { metresBetween } from './geo.js';
import { excludes, isUsable } from './position.js';
import { applySpotRule } from './spotRule.js';

/**
 * A track is all that the rules remember of a member: the time of the newest point, the position to show, the
 * last usable point, and a presence for each spot. Most spots are plainly left, and those have no entry.
 */
export const EMPTY_TRACK = { newestAt: 0, marker: null, lastUsable: null, jumpedAt: 0, presences: {} };

const AWAY = { inside: false, leavingAt: null, since: null, unsettled: null };

export const watches = ({ watchedUserIds }, userId) => watchedUserIds === null || watchedUserIds.includes(userId);

/** Forgets where the member was, so that their next point only sets the state. */
export const restartTrack = ({ newestAt }) => ({ ...EMPTY_TRACK, newestAt });

function silentPresences(point, spots) {
  const around = point ? spots.filter((spot) => metresBetween(point, spot) <= spot.radiusM) : [];
  return Object.fromEntries(around.map(({ id }) => [id, { ...AWAY, inside: true }]));
}

/** A spot that was made, moved, resized or newly watching takes its state from the last usable point. */
export function rebaseSpot(track, spot) {
  const { [spot.id]: outdated, ...others } = track.presences;
  return { ...track, presences: { ...others, ...silentPresences(track.lastUsable, [spot]) } };
}

function stepPresence(presence, point, spot, jumpedAt) {
  const distanceM = metresBetween(point, spot);
  const { inside, leavingAt, event } = applySpotRule(presence, point, distanceM, spot);
  let { unsettled, since } = presence;
  // Crossing back cancels an unsettled event, and is itself no news.
  if (event) unsettled = unsettled ? null : { ...event, afterJump: jumpedAt >= event.at };
  const confirmed = unsettled && settles(unsettled, point, distanceM, spot) ? unsettled : null;
  if (confirmed) [unsettled, since] = [null, confirmed.at];
  return { presence: inside || unsettled ? { inside, leavingAt, since, unsettled } : null, event, confirmed };
}

function nextMarker(marker, point) {
  if (!marker || isUsable(point) || excludes(point, marker)) return point;
  return { ...marker, batteryPct: point.batteryPct };
}

const departuresFirst = (a, b) => a.at - b.at || b.type.localeCompare(a.type);

/**
 * Runs points, oldest first and all newer than the track, past a family's spots. Returns the new track, the events
 * for the log, and the events that became certain, which may have been logged by an earlier call.
 */
export function advanceTrack(track, points, spots) {
  let { newestAt, marker, lastUsable, jumpedAt, presences } = track;
  const events = [];
  const confirmations = [];
  for (const point of points) {
    newestAt = point.recordedAt;
    marker = nextMarker(marker, point);
    if (!isUsable(point)) continue;
    if (lastUsable) {
      if (isImpossibleJump(lastUsable, point)) jumpedAt = point.recordedAt;
      const next = {};
      for (const spot of spots) {
        const { presence, event, confirmed } = stepPresence(presences[spot.id] ?? AWAY, point, spot, jumpedAt);
        if (presence) next[spot.id] = presence;
        if (event) events.push({ spot, ...event });
        if (confirmed) confirmations.push({ spot, type: confirmed.type, at: confirmed.at, confirmedAt: newestAt });
      }
      presences = next;
    } else {
      presences = silentPresences(point, spots);
    }
    lastUsable = point;
  }
  return {
    track: { newestAt, marker, lastUsable, jumpedAt, presences },
    events: events.sort(departuresFirst),
    confirmations: confirmations.sort(departuresFirst),
  };
}

/** Whether another point could still turn into an alert, so the phone should take extra fixes. */
export const isPending = ({ presences }, spots) =>
  spots.some(({ id }) => Boolean(presences[id]?.unsettled ?? presences[id]?.leavingAt));

/** The smallest spot that the member is known to be in, as `{ id, name, since }`, or null. */
export function currentSpot({ marker, presences }, spots) {
  const isIn = ({ inside, unsettled }) => (unsettled ? !inside : inside);
  const [smallest] = spots
    .filter((spot) => isIn(presences[spot.id] ?? AWAY) && !excludes(marker, spot))
    .sort((a, b) => a.radiusM - b.radiusM);
  return smallest ? { id: smallest.id, name: smallest.name, since: presences[smallest.id].since } : null;
}

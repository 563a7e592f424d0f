import { isGuess, isImpossibleJump, settles } from './confirmation.js';
import { metresBetween } from './geo.js';
import { excludes, isUsable } from './position.js';
import { applySpotRule } from './spotRule.js';

/**
 * A track is all that the rules remember of a member: the time of the newest point, the position to show, the
 * last usable point, and, from the first such point on, a presence for each spot. Most spots are plainly left, and
 * those have no entry.
 */
export const EMPTY_TRACK = { newestAt: 0, marker: null, lastUsable: null, jumpedAt: 0, presences: null };

const AWAY = { inside: false, leavingAt: null, since: null, unsettled: null, guessed: false };

const isPlainlyAway = ({ inside, unsettled, guessed }) => !inside && !unsettled && !guessed;

export const watches = ({ watchedUserIds }, userId) => watchedUserIds === null || watchedUserIds.includes(userId);

/** Forgets where the member was, so that their next point only sets the state. */
export const restartTrack = ({ newestAt }) => ({ ...EMPTY_TRACK, newestAt });

/** The track without any position recorded by `time`. A track that holds none is returned as it is. */
export function forgetUntil(track, time) {
  const isOld = (point) => point !== null && point.recordedAt <= time;
  if (isOld(track.marker)) return { ...track, marker: null, lastUsable: null };
  return isOld(track.lastUsable) ? { ...track, lastUsable: null } : track;
}

function silentPresences(point, spots) {
  const presenceAt = (spot) => {
    const distanceM = metresBetween(point, spot);
    return [spot.id, { ...AWAY, inside: distanceM <= spot.radiusM, guessed: isGuess(point, distanceM, spot) }];
  };
  return Object.fromEntries(spots.map(presenceAt).filter(([, presence]) => !isPlainlyAway(presence)));
}

/** A spot that was made, moved, resized or newly watching takes its state from the last usable point. */
export function rebaseSpot(track, spot) {
  if (!track.lastUsable) return { ...track, presences: null };
  const { [spot.id]: outdated, ...others } = track.presences;
  return { ...track, presences: { ...others, ...silentPresences(track.lastUsable, [spot]) } };
}

function stepPresence(before, point, distanceM, spot, jumpedAt) {
  const { inside, leavingAt, event } = applySpotRule(before, point, distanceM, spot);
  const presence = { ...before, inside, leavingAt };
  if (before.guessed) {
    // A crossing from a guessed state may be only the phone finding where it was all along.
    presence.guessed = leavingAt !== null || isGuess(point, distanceM, spot);
  } else if (event) {
    // Crossing back cancels an unsettled event, and is itself no news.
    presence.unsettled = before.unsettled ? null : { ...event, afterJump: jumpedAt >= event.at };
  }
  const confirmed = presence.unsettled && settles(presence, point, distanceM, spot) ? presence.unsettled : null;
  if (confirmed) Object.assign(presence, { unsettled: null, since: inside ? confirmed.at : null });
  return { presence, event, confirmed };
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
    if (presences) {
      if (lastUsable && isImpossibleJump(lastUsable, point)) jumpedAt = point.recordedAt;
      const next = {};
      for (const spot of spots) {
        const before = presences[spot.id] ?? AWAY;
        const distanceM = metresBetween(point, spot);
        if (before === AWAY && distanceM > spot.radiusM) continue;
        const { presence, event, confirmed } = stepPresence(before, point, distanceM, spot, jumpedAt);
        if (!isPlainlyAway(presence)) next[spot.id] = presence;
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
  spots.some(({ id }) => Boolean(presences?.[id]?.unsettled ?? presences?.[id]?.leavingAt));

/** The smallest spot that the member is known to be in, as `{ id, name, since }`, or null. */
export function currentSpot({ marker, presences }, spots) {
  if (!marker || !presences) return null;
  const isIn = ({ inside, unsettled }) => (unsettled ? !inside : inside);
  const [smallest] = spots
    .filter((spot) => isIn(presences[spot.id] ?? AWAY) && !excludes(marker, spot))
    .sort((a, b) => a.radiusM - b.radiusM);
  return smallest ? { id: smallest.id, name: smallest.name, since: presences[smallest.id].since } : null;
}

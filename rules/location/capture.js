import { CLOCK_SLACK_MS } from './clockErrors.js';
import { MINUTE, SECOND } from '../time/durations.js';
import { metresBetween } from './geo.js';
import { errorOf, isUsable } from './position.js';

// Which of a phone's fixes become points. Android joins its time and distance filters with AND and iOS has no time
// filter, so "50 m or 10 minutes" is decided here. A `state` is what the phone remembers between fixes:
// `{since, last, rest, pendingSince, wokenAt, silence, issue, issueAt}`, all optional, with times in epoch milliseconds
// by the server's clock.

const MOVE_M = 50;
export const STILL_FIX_EVERY_MS = 2 * MINUTE;
// One fix early, so that a point comes within 10 minutes rather than just after.
const HEARTBEAT_MS = 10 * MINUTE - STILL_FIX_EVERY_MS;
const STILL_AFTER_MS = 5 * MINUTE;
// A sharp fix can take this long to come after a geofence has fired.
const AWAKE_FOR_MS = 2 * MINUTE;
const EXTRA_FIX_EVERY_MS = 20 * SECOND;
// A departure settles within 10 minutes of good fixes. With none to be had, the battery matters more.
const EXTRA_FIXES_FOR_MS = 15 * MINUTE;
const QUIET_AFTER_MS = 60 * MINUTE;
const JUST_ENDED_MS = MINUTE;

const wantsExtraFixes = ({ pendingSince }, now) => Boolean(pendingSince) && now - pendingSince < EXTRA_FIXES_FOR_MS;

export function isPointDue(state, now) {
  const interval = wantsExtraFixes(state, now) ? EXTRA_FIX_EVERY_MS : HEARTBEAT_MS;
  return !state.last || now - state.last.recordedAt >= interval;
}

const isInside = (point, circle) => metresBetween(point, circle) <= circle.radiusM;

const crossesEdge = (last, fix, spots) =>
  errorOf(fix) <= MOVE_M && spots.some((spot) => isInside(fix, spot) !== isInside(last, spot));

export const isResting = ({ rest }, now) => Boolean(rest) && now - rest.recordedAt >= STILL_AFTER_MS;

/** A phone at rest may fall silent. Without this point, the server could not tell that from one that died on the way. */
const showsRest = (state, fix) => isResting(state, fix.recordedAt) && !isResting(state, state.last.recordedAt);

function isWorthRecording(state, fix, spots) {
  if (isPointDue(state, fix.recordedAt) || showsRest(state, fix) || crossesEdge(state.last, fix, spots)) return true;
  return metresBetween(state.last, fix) >= MOVE_M || (isUsable(fix) && !isUsable(state.last));
}

/** Indoors a fix wanders, so only a move beyond its own error ends a rest. */
const hasLeft = (rest, fix) => !rest || metresBetween(rest, fix) >= Math.max(MOVE_M, errorOf(fix));

/** A memory from the future was made before the clock was set back, and would block every fix until then. */
const withoutFuture = (state, now) =>
  Math.max(state.since ?? 0, state.last?.recordedAt ?? 0) > now + CLOCK_SLACK_MS ? {} : state;

/** Time spent with a known issue, such as no permission, is no fault of the task's. */
function silentSince({ last, since, issue, issueAt }, now) {
  const heardAt = Math.max(last?.recordedAt ?? 0, since ?? 0, issueAt ?? 0);
  return heardAt > 0 && !issue && now - heardAt > QUIET_AFTER_MS ? heardAt : null;
}

function withPoint(state, point) {
  const from = silentSince(state, point.recordedAt);
  return { ...state, last: point, ...(from && { silence: { from, to: point.recordedAt } }) };
}

/** Gives the `points` to record and the next `state`. `spots` are circles. With `keepAll`, any new fix is recorded. */
export function filterFixes(before, fixes, now, { spots = [], keepAll = false } = {}) {
  let state = withoutFuture(before, now);
  const points = [];
  for (const fix of [...fixes].sort((a, b) => a.recordedAt - b.recordedAt)) {
    if (fix.recordedAt < state.since || fix.recordedAt <= state.last?.recordedAt) continue;
    if (hasLeft(state.rest, fix)) state = { ...state, rest: fix };
    if (keepAll || isWorthRecording(state, fix, spots)) {
      points.push(fix);
      state = withPoint(state, fix);
    }
  }
  return { points, state };
}

/** Setting a geofence fires it, to say which side the phone is on. Only a side that the last point is not on matters. */
export const isUnforeseen = ({ last }, crossing) => !last || isInside(last, crossing) !== crossing.isInside;

const isAwake = ({ wokenAt }, now) => Math.abs(now - wokenAt) < AWAKE_FOR_MS;

/** A still phone can do with cheap, rare fixes. */
export const paceOf = (state, now) =>
  isResting(state, now) && !wantsExtraFixes(state, now) && !isAwake(state, now) ? 'still' : 'moving';

/** When the background task last gave a sign of life, if that was so long ago that the system must have stopped it. */
export function quietSince(state, now) {
  // Opening the app revives the task, whose first point may come before anyone has looked.
  return silentSince(state, now) ?? (now - state.silence?.to < JUST_ENDED_MS ? state.silence.from : null);
}

/** The time of the first of `points` if they go somewhere, beyond what their errors explain, and otherwise null. */
export function journeyStart(points) {
  const usable = points.filter(isUsable);
  const [first] = usable;
  const isAway = (point) => metresBetween(first, point) > MOVE_M + errorOf(first) + errorOf(point);
  return usable.some(isAway) ? first.recordedAt : null;
}

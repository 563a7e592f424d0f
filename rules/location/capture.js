import { CLOCK_SLACK_MS } from './clockErrors.js';
import { MINUTE, SECOND } from '../time/durations.js';
import { metresBetween } from './geo.js';
import { errorOf, isUsable } from './position.js';

// Which of a phone's fixes become points. Android joins its time and distance filters with AND and iOS has no time
// filter, so "50 m or 10 minutes" is decided here. A `track` is what the phone remembers between fixes:
// `{since, last, rest, pendingSince, silence, issue, issueAt}`, all optional, with times in epoch milliseconds by the
// server's clock.

const MOVE_M = 50;
export const STILL_FIX_EVERY_MS = MINUTE;
// One fix early, so that a point comes within 10 minutes rather than just after.
const HEARTBEAT_MS = 10 * MINUTE - STILL_FIX_EVERY_MS;
const STILL_AFTER_MS = 5 * MINUTE;
const EXTRA_FIX_EVERY_MS = 20 * SECOND;
// A departure settles within 10 minutes of good fixes. With none to be had, the battery matters more.
const EXTRA_FIXES_FOR_MS = 15 * MINUTE;
const QUIET_AFTER_MS = 60 * MINUTE;
const JUST_ENDED_MS = MINUTE;

const wantsExtraFixes = ({ pendingSince }, now) => Boolean(pendingSince) && now - pendingSince < EXTRA_FIXES_FOR_MS;

export function isPointDue(track, now) {
  const interval = wantsExtraFixes(track, now) ? EXTRA_FIX_EVERY_MS : HEARTBEAT_MS;
  return !track.last || now - track.last.recordedAt >= interval;
}

function isWorthRecording(track, fix) {
  if (isPointDue(track, fix.recordedAt)) return true;
  return metresBetween(track.last, fix) >= MOVE_M || (isUsable(fix) && !isUsable(track.last));
}

/** Indoors a fix wanders, so only a move beyond its own error ends a rest. */
const hasLeft = (rest, fix) => !rest || metresBetween(rest, fix) >= Math.max(MOVE_M, errorOf(fix));

/** A memory from the future was made before the clock was set back, and would block every fix until then. */
const withoutFuture = (track, now) =>
  Math.max(track.since ?? 0, track.last?.recordedAt ?? 0) > now + CLOCK_SLACK_MS ? {} : track;

/** Time spent with a known issue, such as no permission, is no fault of the task's. */
function silentSince({ last, since, issue, issueAt }, now) {
  const heardAt = Math.max(last?.recordedAt ?? 0, since ?? 0, issueAt ?? 0);
  return heardAt > 0 && !issue && now - heardAt > QUIET_AFTER_MS ? heardAt : null;
}

function withPoint(track, point) {
  const from = silentSince(track, point.recordedAt);
  return { ...track, last: point, ...(from && { silence: { from, to: point.recordedAt } }) };
}

/** Gives the `points` to record and the next `track`. With `keepAll`, any fix that is new is recorded. */
export function filterFixes(before, fixes, now, { keepAll = false } = {}) {
  let track = withoutFuture(before, now);
  const points = [];
  for (const fix of [...fixes].sort((a, b) => a.recordedAt - b.recordedAt)) {
    if (fix.recordedAt < track.since || fix.recordedAt <= track.last?.recordedAt) continue;
    if (hasLeft(track.rest, fix)) track = { ...track, rest: fix };
    if (keepAll || isWorthRecording(track, fix)) {
      points.push(fix);
      track = withPoint(track, fix);
    }
  }
  return { points, track };
}

/** A still phone can do with cheap, rare fixes. */
export const paceOf = (track, now) =>
  track.rest && now - track.rest.recordedAt >= STILL_AFTER_MS && !wantsExtraFixes(track, now) ? 'still' : 'moving';

/** When the background task last gave a sign of life, if that was so long ago that the system must have stopped it. */
export function quietSince(track, now) {
  // Opening the app revives the task, whose first point may come before anyone has looked.
  return silentSince(track, now) ?? (now - track.silence?.to < JUST_ENDED_MS ? track.silence.from : null);
}

import { MINUTE, SECOND } from './durations.js';
import { metresBetween } from './geo.js';
import { errorOf, isUsable } from './position.js';

// Which of a phone's fixes become points. Android joins its time and distance filters with AND and iOS has no time
// filter, so "50 m or 10 minutes" is decided here. A `track` is what the phone remembers between fixes:
// `{since, last, rest, pendingSince}`, all optional, with times in epoch milliseconds by the server's clock.

export const MOVE_M = 50;
export const STILL_FIX_EVERY_MS = MINUTE;
// One fix early, so that a point comes within 10 minutes rather than just after.
const HEARTBEAT_MS = 10 * MINUTE - STILL_FIX_EVERY_MS;
const STILL_AFTER_MS = 5 * MINUTE;
const EXTRA_FIX_EVERY_MS = 20 * SECOND;
// A departure settles within 10 minutes of good fixes. With none to be had, the battery matters more.
const EXTRA_FIXES_FOR_MS = 15 * MINUTE;
const QUIET_AFTER_MS = 60 * MINUTE;
const CLOCK_SLACK_MS = 30 * SECOND;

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

/** Gives the `points` to record and the next `track`. With `keepAll`, any fix that is new is recorded. */
export function filterFixes(before, fixes, now, { keepAll = false } = {}) {
  let track = withoutFuture(before, now);
  const points = [];
  for (const fix of [...fixes].sort((a, b) => a.recordedAt - b.recordedAt)) {
    if (fix.recordedAt < track.since || fix.recordedAt <= track.last?.recordedAt) continue;
    if (hasLeft(track.rest, fix)) track = { ...track, rest: fix };
    if (keepAll || isWorthRecording(track, fix)) {
      points.push(fix);
      track = { ...track, last: fix };
    }
  }
  return { points, track };
}

/** A still phone can do with cheap, rare fixes. */
export const paceOf = (track, now) =>
  track.rest && now - track.rest.recordedAt >= STILL_AFTER_MS && !wantsExtraFixes(track, now) ? 'still' : 'moving';

/** When the background task last gave a sign of life, if that was so long ago that the system must have stopped it. */
export function quietSince({ last, since }, now) {
  const heardAt = last?.recordedAt ?? since;
  return now - heardAt > QUIET_AFTER_MS ? heardAt : null;
}

/** A fix is stamped by the phone's clock, or on some Android phones by the satellites', which needs no correction. */
export function correctFixTime(stamp, phoneNow, offset) {
  const isNear = (time) => Math.abs(stamp - time) < CLOCK_SLACK_MS;
  return Math.round(isNear(phoneNow + offset) && !isNear(phoneNow) ? stamp : stamp + offset);
}

/**
 * Mends `times`, in the order recorded, after the phone's clock was set at an unknown moment between `from` and `to`.
 * All are by the clock as it read then, and later ones are out by `-correction`. The change shows as the step that comes
 * nearest to its size.
 */
export function mendClockJump(times, { from, to, correction }) {
  const line = [from, ...times, to];
  // Time never runs backwards, so only a step at least as long as a forward change can hold it.
  const steps = line.slice(1).map((time, index) => time - line[index] + correction);
  const misfits = steps.map((step) => (step < -CLOCK_SLACK_MS ? Infinity : Math.abs(step)));
  const jump = misfits.reduce((best, misfit, index) => (misfit < misfits[best] ? index : best), 0);
  return times.map((time, index) => (index >= jump ? time + correction : time));
}

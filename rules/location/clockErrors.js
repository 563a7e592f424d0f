import { DAY, HOUR, MINUTE, SECOND } from '../time/durations.js';

// A phone's clock can be wrong, and can be set while there is no server to check it against. Times are in epoch
// milliseconds, and a list of them is in the order recorded.

export const CLOCK_SLACK_MS = 30 * SECOND;
const USUAL_GAP_MS = 10 * MINUTE;
const LONGEST_SURE_GAP_MS = HOUR;

// No server has run this app before then.
const EARLIEST_TIME = Date.UTC(2025, 0, 1);
const MOST_SET_BACK_MS = 5 * MINUTE;

const stepsOf = (times) => times.slice(1).map((time, index) => time - times[index]);

/** The index of the shortest step that can hold a forward change of `size`, or -1. Time itself never runs backwards. */
function stepHolding(steps, size) {
  const misfits = steps.map((step) => (step - size < -CLOCK_SLACK_MS ? Infinity : Math.abs(step - size)));
  return misfits.reduce((best, misfit, index) => (misfit < (misfits[best] ?? Infinity) ? index : best), -1);
}

const shiftBetween = (times, start, end, by) =>
  times.map((time, index) => (index >= start && index < end ? time + by : time));

/** A fix is stamped by the phone's clock, or on some Android phones by the satellites', which needs no correction. */
export function correctFixTime(stamp, phoneNow, offset) {
  const isNear = (time) => Math.abs(stamp - time) < CLOCK_SLACK_MS;
  return Math.round(isNear(phoneNow + offset) && !isNear(phoneNow) ? stamp : stamp + offset);
}

/**
 * Whether a server's clock has fallen behind, as on a computer with no battery. `offset` and `checkedAt` are from its
 * last good reply. One that goes back towards the phone's own time was fast, and has been put right.
 */
export function isServerBehind(serverTime, phoneNow, { offset, checkedAt }) {
  if (serverTime < EARLIEST_TIME) return true;
  return serverTime < checkedAt - MOST_SET_BACK_MS && Math.abs(serverTime - phoneNow) > Math.abs(offset);
}

export const runsBackwards = (times) => stepsOf(times).some((step) => step < -CLOCK_SLACK_MS);

/** How many of `times` are surely over a day before the last. A long gap may be a clock set forward, so counts as short. */
export function countExpired(times) {
  let age = 0;
  return stepsOf(times).findLastIndex((step) => (age += Math.min(Math.max(step, 0), LONGEST_SURE_GAP_MS)) > DAY) + 1;
}

/** The change that is still in force shows as the step that comes nearest to its size. */
function undoLastingChange(line, correction) {
  const jump = Math.max(stepHolding(stepsOf(line), -correction), 0);
  return shiftBetween(line, jump + 1, line.length, correction);
}

/** A clock set wrong and then right again leaves a step back, and a step forward that is at least as long. */
function undoPassingChange(line, back) {
  const steps = stepsOf(line);
  const forth = stepHolding(steps, -steps[back]);
  if (forth < 0) return line;
  // What the two steps leave over really passed. The phone was recording when it was set right, so little of it then.
  const lastGap = Math.min(Math.round((steps[forth] + steps[back]) / 2), USUAL_GAP_MS);
  const [start, end] = [Math.min(back, forth), Math.max(back, forth)];
  return shiftBetween(line, start + 1, end + 1, steps[end] - lastGap);
}

/**
 * Mends `times` after the clock was set at unknown moments between `from` and `to`. All are by the clock as it read
 * then, and `to` is out by `-correction`.
 */
export function mendTimes(times, { from, to, correction }) {
  let line = undoLastingChange([from, ...times, to], correction);
  for (let index = 0; index <= times.length; index += 1) {
    if (line[index + 1] - line[index] < -CLOCK_SLACK_MS) line = undoPassingChange(line, index);
  }
  return line.slice(1, -1);
}

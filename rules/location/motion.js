import { MINUTE, SECOND } from '../time/durations.js';
import { bearingBetween, metresBetween } from './geo.js';

const MOVE_M = 50;
const RIDING_MPS = 3;
// One long step is what a walker's phone gives when it wakes, and steps to and fro are what a bad fix gives.
const QUICK_STEPS = 3;
const SHARPEST_TURN_DEGREES = 120;
// Longer than a red light or a bus stop.
const HALT_MS = 2 * MINUTE;
// Traffic crawls too, but seldom at an even walking pace for this long.
const WALK = { slowestMps: 0.7, fastestMps: 2, steps: 2, lastsMs: 40 * SECOND };

/** How a member has been moving: when they last did, when they last rode, and the run of quick or walked steps. */
export const NO_MOTION = { movedAt: 0, rodeAt: 0, quickSteps: 0, heading: 0, walkedSteps: 0, walkedMs: 0 };

/** Whether a ride may still be going on, since it has not halted for long nor turned into a walk. */
export const isRiding = ({ rodeAt }, time) => time - rodeAt < HALT_MS;

const turnBetween = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

/** The motion after a step between usable points. `from` is null for a first point, which has only its own speed. */
export function nextMotion(motion, from, to) {
  const metres = from ? metresBetween(from, to) : 0;
  const tookMs = from ? to.recordedAt - from.recordedAt : Infinity;
  const paceMps = metres / (tookMs / SECOND);
  const hasMoved = metres >= Math.max(MOVE_M, to.accuracyM / 2);

  const isQuick = hasMoved && paceMps >= RIDING_MPS;
  const heading = isQuick ? Math.round(bearingBetween(from, to)) : 0;
  const goesOn = turnBetween(heading, motion.heading) <= SHARPEST_TURN_DEGREES;
  const quickSteps = isQuick ? (goesOn ? motion.quickSteps : 0) + 1 : 0;
  const rides =
    to.speedMps >= RIDING_MPS || quickSteps >= QUICK_STEPS || (isQuick && isRiding(motion, from.recordedAt));

  const walks = paceMps >= WALK.slowestMps && Math.max(paceMps, to.speedMps ?? 0) < WALK.fastestMps;
  const walkedSteps = walks ? motion.walkedSteps + 1 : 0;
  const walkedMs = walks ? motion.walkedMs + tookMs : 0;
  const isOnFoot = walkedSteps >= WALK.steps && walkedMs >= WALK.lastsMs;

  const movedAt = hasMoved || rides ? to.recordedAt : motion.movedAt;
  const rodeAt = rides ? to.recordedAt : motion.rodeAt;
  return { movedAt, rodeAt: isOnFoot ? 0 : rodeAt, quickSteps, heading, walkedSteps, walkedMs };
}

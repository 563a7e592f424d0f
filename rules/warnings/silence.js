import { metresBetween } from '../location/geo.js';
import { errorOf } from '../location/position.js';
import { MINUTE, SECOND } from '../time/durations.js';

export const SILENT_AFTER_MS = 30 * MINUTE;
export const FIX_ASKED_BEFORE_MS = 3 * MINUTE;
export const SILENCE_HOURS = [3, 6, 12, 24];

const STEP_M = 50;
// A phone on a bedside table also gives points 50 m apart, but hours apart too.
const SLOWEST_MPS = 0.3;
const WALKING_MPS = 1;
const RESTS_AFTER_MS = 5 * MINUTE;

function isTravel(from, to) {
  if (to.speedMps >= WALKING_MPS) return true;
  if (!from) return false;
  const metres = metresBetween(from, to);
  const paceMps = metres / ((to.recordedAt - from.recordedAt) / SECOND);
  return metres >= Math.max(STEP_M, errorOf(from), errorOf(to)) && paceMps >= SLOWEST_MPS;
}

/** When, among `points` that follow the point `before`, the member last covered ground. */
export function lastTravelAt(before, points) {
  for (let index = points.length - 1; index >= 0; index -= 1) {
    if (isTravel(points[index - 1] ?? before, points[index])) return points[index].recordedAt;
  }
  return undefined;
}

/** Whether a member was on their way somewhere at the time of their newest point. */
export const wasTravelling = (newestAt, travelledAt) => newestAt - travelledAt < RESTS_AFTER_MS;

import { MINUTE } from '../time/durations.js';
import { metresBetween } from './geo.js';
import { errorOf, PLACE_RADIUS_M, UNHEARD_AFTER_MS } from './position.js';

// A sharing phone records each 50 m, so a long hop means that the way between was not recorded.
const GAP = { afterMs: 15 * MINUTE, movedM: 250, alwaysM: 5000 };
const SPIKE = { shortestM: 100, errors: 4, fastestMps: 70 };
const STILL_M = 15;
const STAY_MS = 10 * MINUTE;

function isGap(a, b, metres) {
  const silentMs = b.at - a.until;
  if (a.stretch !== b.stretch || silentMs > UNHEARD_AFTER_MS) return true;
  return metres > GAP.alwaysM || (silentMs > GAP.afterMs && metres > GAP.movedM);
}

/** There and straight back, by a point that is too vague or too fast to believe. */
function isSpike(before, point, after) {
  const reach = Math.min(metresBetween(before, point), metresBetween(point, after));
  if (reach < SPIKE.shortestM || metresBetween(before, after) > reach / 2) return false;
  const speed = (2 * reach) / ((after.at - before.at) / 1000);
  return reach < SPIKE.errors * point.errorM || speed > SPIKE.fastestMps;
}

function believable(points) {
  // A stretch is an unbroken time with sharing on.
  let stretch = 0;
  const sharp = points.flatMap((point) => {
    const { lat, lng, accuracyM: errorM, recordedAt, afterHidden } = point;
    if (afterHidden) stretch += 1;
    return errorOf(point) <= PLACE_RADIUS_M ? { lat, lng, errorM, stretch, at: new Date(recordedAt).getTime() } : [];
  });
  const kept = [];
  sharp.forEach((point, index) => {
    const [before, after] = [kept.at(-1), sharp[index + 1]];
    if (!before || !after || !isSpike(before, point, after)) kept.push(point);
  });
  return kept;
}

/**
 * Turns recorded points, oldest first, into legs: unbroken runs of `{lat, lng, errorM, at, until}` with a gap in the record
 * between each and the next. The wobble of a phone that is lying still becomes one step that lasts from `at` to `until`.
 */
export function traceRoute(points) {
  const legs = [];
  let [last, stretch] = [null, 0];
  for (const point of believable(points)) {
    const metres = last ? metresBetween(last, point) : Infinity;
    if (!last || isGap({ ...last, stretch }, point, metres)) {
      legs.push([]);
    } else if (metres <= Math.max(STILL_M, point.errorM)) {
      last.until = point.at;
      continue;
    } else if (point.at - last.until > GAP.afterMs) {
      // A phone may say nothing while it lies still, and speaks within a minute or so of setting off.
      last.until = point.at - MINUTE;
    }
    stretch = point.stretch;
    last = { lat: point.lat, lng: point.lng, errorM: point.errorM, at: point.at, until: point.at };
    legs.at(-1).push(last);
  }
  return legs;
}

export const isStay = ({ at, until }) => until - at >= STAY_MS;

function countWhile(steps, holds) {
  let [low, high] = [0, steps.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(steps[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The steps that touch a span of time. When that is all of them it gives the same array, so nothing is redrawn. */
export function stepsDuring(steps, { from, to }) {
  const start = countWhile(steps, (step) => step.until < from);
  const end = countWhile(steps, (step) => step.at <= to);
  return start === 0 && end === steps.length ? steps : steps.slice(start, end);
}

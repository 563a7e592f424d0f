import { MINUTE, SECOND } from './durations.js';
import { metresBetween } from './geo.js';

const JUMP_M = 5000;
const JUMP_SPEED_M_PER_S = 300;
const CLEAR_MARGIN_M = 50;
const LINGER_MS = 10 * MINUTE;

/** A moved Wi-Fi router can place a phone in another town, with good accuracy. */
export function isImpossibleJump(from, to) {
  const metres = metresBetween(from, to);
  return metres > JUMP_M && metres / ((to.recordedAt - from.recordedAt) / SECOND) > JUMP_SPEED_M_PER_S;
}

function settlesArrival(event, point, distanceM, { radiusM }) {
  if (distanceM > radiusM) return false;
  return point.recordedAt > event.at || (point.accuracyM <= radiusM && !event.afterJump);
}

function settlesDeparture(event, point, distanceM, { radiusM }) {
  const isClear = distanceM - radiusM > Math.max(point.accuracyM, CLEAR_MARGIN_M);
  const hasLingered = point.accuracyM <= radiusM / 2 && point.recordedAt - event.at >= LINGER_MS;
  return (isClear && !event.afterJump) || hasLingered;
}

/** Whether a usable point puts an event beyond doubt, so that the family may be told. */
export const settles = (event, point, distanceM, spot) =>
  (event.type === 'arrive' ? settlesArrival : settlesDeparture)(event, point, distanceM, spot);

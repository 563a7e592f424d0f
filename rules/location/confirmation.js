import { MINUTE, SECOND } from '../time/durations.js';
import { metresBetween } from './geo.js';

const JUMP_M = 5000;
const JUMP_SPEED_M_PER_S = 300;
const CLEAR_MARGIN_M = 50;
const LINGER_MS = 10 * MINUTE;
// No phone is better than this, whatever it claims, so a point this near the edge is on it.
const EDGE_M = 5;

/** A moved Wi-Fi router can place a phone in another town, with good accuracy. */
export function isImpossibleJump(from, to) {
  const metres = metresBetween(from, to);
  return metres > JUMP_M && metres / ((to.recordedAt - from.recordedAt) / SECOND) > JUMP_SPEED_M_PER_S;
}

/** Whether a point is so vague that it says nothing of which side of the edge the phone is on. */
export const isGuess = ({ accuracyM }, distanceM, { radiusM }) =>
  accuracyM > radiusM && accuracyM > Math.abs(distanceM - radiusM);

function settlesArrival({ unsettled }, point, distanceM, { radiusM }) {
  if (distanceM > radiusM) return false;
  return point.recordedAt > unsettled.at || (point.accuracyM <= radiusM && !unsettled.afterJump);
}

function settlesDeparture({ unsettled, since }, point, distanceM, { radiusM }) {
  const beyondM = distanceM - radiusM;
  // Someone who has just arrived is often still parking, or walking round to the door.
  const hasJustArrived = since !== null && point.recordedAt - since < LINGER_MS;
  const marginM = Math.max(point.accuracyM, CLEAR_MARGIN_M) + (hasJustArrived ? CLEAR_MARGIN_M : 0);
  if (beyondM > marginM && !unsettled.afterJump) return true;
  return beyondM > EDGE_M && point.accuracyM <= radiusM / 2 && point.recordedAt - unsettled.at >= LINGER_MS;
}

/**
 * Whether a usable point puts a presence's `unsettled` event beyond doubt, so that the family may be told.
 * `since` is the time of the confirmed arrival before it, if that is known.
 */
export const settles = (presence, point, distanceM, spot) =>
  (presence.unsettled.type === 'arrive' ? settlesArrival : settlesDeparture)(presence, point, distanceM, spot);

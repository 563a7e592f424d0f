import { MINUTE, SECOND } from '../time/durations.js';
import { metresBetween } from './geo.js';
import { isRiding } from './motion.js';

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

function arrivalVerdict({ unsettled }, { point, motion, mayBeStray }, distanceM, { radiusM }) {
  if (distanceM > radiusM) return 'doubtful';
  if (point.recordedAt === unsettled.at) {
    if (point.accuracyM > radiusM) return 'doubtful';
    if (unsettled.afterJump || mayBeStray) return 'held';
  }
  return unsettled.onRide && isRiding(motion, point.recordedAt) ? 'held' : 'certain';
}

function departureVerdict({ unsettled, since }, { point, mayBeStray }, distanceM, { radiusM }) {
  const beyondM = distanceM - radiusM;
  if (unsettled.isHeld) return 'certain';
  // Someone who has just arrived is often still parking, or walking round to the door.
  const hasJustArrived = since !== null && point.recordedAt - since < LINGER_MS;
  const marginM = Math.max(point.accuracyM, CLEAR_MARGIN_M) + (hasJustArrived ? CLEAR_MARGIN_M : 0);
  if (beyondM > marginM && !unsettled.afterJump)
    return mayBeStray && point.recordedAt === unsettled.at ? 'held' : 'certain';
  const hasLingered =
    beyondM > EDGE_M && point.accuracyM <= radiusM / 2 && point.recordedAt - unsettled.at >= LINGER_MS;
  return hasLingered ? 'certain' : 'doubtful';
}

/**
 * What a step makes of a presence's `unsettled` event. `certain`: the family may be told. `held`: it stands unless the
 * next point says otherwise, so silence settles it too. `doubtful`: only a better point can.
 */
export const verdictOn = (presence, step, distanceM, spot) =>
  (presence.unsettled.type === 'arrive' ? arrivalVerdict : departureVerdict)(presence, step, distanceM, spot);

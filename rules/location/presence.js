import { MINUTE, SECOND } from '../time/durations.js';
import { isGuess, verdictOn } from './confirmation.js';
import { metresBetween } from './geo.js';
import { UNHEARD_AFTER_MS } from './position.js';
import { applySpotRule } from './spotRule.js';

const REST_MS = 30 * MINUTE;
// A bus may slow down just where it enters the circle.
const RIDES_IN_MS = 45 * SECOND;

/** A presence is what the rules remember of one member and one spot. This one is of a spot that is plainly left. */
export const AWAY = {
  // The spot rule's own state.
  inside: false,
  leavingAt: null,
  // The logged event that the family has not been told of yet.
  unsettled: null,
  // The state came from a point that could have been on either side.
  guessed: false,
  // The confirmed arrival, if it was seen, and how much of the stay since then passed in long silences.
  since: null,
  unheardMs: 0,
  // From when the member is known to have been inside, by an arrival or not. Null is long ago.
  knownFrom: null,
};

export const isPlainlyAway = ({ inside, unsettled, guessed }) => !inside && !unsettled && !guessed;

/** Where the family believes the member to be: an unsettled crossing has not happened yet. */
export const isConfirmedIn = ({ inside, unsettled }) => (unsettled ? !inside : inside);

export const isAtRest = (presence, time) =>
  presence.inside && !presence.unsettled && time - presence.knownFrom >= REST_MS;

/** The presence that a point sets with no event. */
export function presenceAt(point, spot) {
  const distanceM = metresBetween(point, spot);
  const inside = distanceM <= spot.radiusM;
  return { ...AWAY, inside, guessed: isGuess(point, distanceM, spot), knownFrom: inside ? point.recordedAt : null };
}

/** Gives the presence once its unsettled event is certain, and that event as `confirmed`. */
export function confirm(presence, confirmedAt) {
  const { type, at, notBefore } = presence.unsettled;
  const since = presence.inside ? at : null;
  return {
    presence: { ...presence, unsettled: null, since, knownFrom: since, unheardMs: 0 },
    confirmed: { type, at, notBefore, confirmedAt },
  };
}

/** `notBefore` opens the span of a crossing found after a gap. A departure may end a `stay`, or a ride that `passed`. */
function describe(crossing, before, { gap }) {
  const isDeparture = crossing.type === 'depart';
  return {
    ...crossing,
    notBefore: gap?.to === crossing.at ? gap.from : null,
    passed: isDeparture && Boolean(before.unsettled?.onRide),
    stay: isDeparture && before.since !== null ? { unheardMs: before.unheardMs } : null,
  };
}

/** Takes one step past one spot. Gives the next `presence`, any `event` for the log, and any that is now `confirmed`. */
export function stepPresence(before, step, distanceM, spot) {
  const { point, silentMs, jumpedAt, motion } = step;
  const { inside, leavingAt, event: crossing } = applySpotRule(before, point, distanceM, spot);
  const presence = { ...before, inside, leavingAt };
  const isSpan = step.gap?.to === point.recordedAt;
  // The silence before a crossing that is told with its span lies outside the stay.
  if (presence.since !== null && silentMs > UNHEARD_AFTER_MS && !isSpan) presence.unheardMs += silentMs;
  const event = crossing && describe(crossing, presence, step);

  if (before.guessed) {
    // A crossing from a guessed state may be only the phone finding where it was all along.
    presence.guessed = leavingAt !== null || isGuess(point, distanceM, spot);
    presence.knownFrom ??= point.recordedAt;
  } else if (event && before.unsettled) {
    // Crossing back cancels an unsettled event, and is itself nothing to tell.
    presence.unsettled = null;
  } else if (event) {
    const { type, at, notBefore } = event;
    presence.unsettled = { type, at, notBefore, afterJump: jumpedAt >= at, onRide: at - motion.rodeAt < RIDES_IN_MS };
  }
  if (!presence.unsettled) return { presence, event };

  const verdict = verdictOn(presence, step, distanceM, spot);
  if (verdict === 'certain') return { event, ...confirm(presence, point.recordedAt) };
  return { event, presence: { ...presence, unsettled: { ...presence.unsettled, isHeld: verdict === 'held' } } };
}

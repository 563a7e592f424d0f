import { LIMITS } from '@family/rules/limits';
import { newestTimeOf, readPoints } from '@family/rules/location/points';
import { iso } from '@family/rules/time/iso';
import { conflict, invalid, signedOut, tooLarge } from '../../errors.js';
import { deliverAlerts } from '../alerts/delivery.js';
import { announceEvents, announceMove } from '../location/events.js';

const REFUSALS = {
  signed_out: signedOut,
  not_reporting: () => conflict('not_reporting', 'Another phone is sharing your location'),
};

function announce(context, { moved: { userId, familyId, whereabouts, logged }, raised, topics }) {
  announceMove(context, familyId, userId, whereabouts);
  if (logged) announceEvents(context, familyId, logged);
  if (raised) deliverAlerts(context, raised);
  if (topics) context.realtime.toFamily(familyId, 'changed', { topics });
}

/** A point's whole way: read, stored with its events and alerts, announced, and only then acknowledged. */
export async function receiveUpload(context, sessionId, given) {
  if (!Array.isArray(given)) throw invalid('points must be a list', 'points');
  if (given.length > LIMITS.pointsPerUpload) {
    throw tooLarge(`An upload can have at most ${LIMITS.pointsPerUpload} points`);
  }
  const points = readPoints(given, Date.now());
  const outcome = await context.uploads.submit({ sessionId, points });
  if (outcome.refusal) throw REFUSALS[outcome.refusal]();
  if (outcome.moved) announce(context, outcome);
  // The sound points count either way, and sending them again changes nothing.
  if (points.length < given.length) context.clock.refuseIfBehind(newestTimeOf(given));
  const { accepted, pending, sharing, notifications = [] } = outcome;
  return { accepted, pending, sharing, serverTime: iso(Date.now()), notifications };
}

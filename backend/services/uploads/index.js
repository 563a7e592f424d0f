import { LIMITS } from '@family/rules/limits';
import { readPoints } from '@family/rules/points';
import { conflict, invalid, signedOut, tooLarge } from '../../errors.js';
import { deliver } from '../push.js';
import { iso, viewSpotEvent, viewWhereabouts } from '../views.js';

const REFUSALS = {
  signed_out: signedOut,
  not_reporting: () => conflict('not_reporting', 'Another phone is sharing your location'),
};

function announce(context, { moved: { userId, familyId, marker, spot }, news }) {
  const { realtime, gazetteer } = context;
  if (realtime.hasListeners(familyId)) {
    realtime.toFamily(familyId, 'location:update', { userId, ...viewWhereabouts(gazetteer, marker, spot) });
  }
  if (!news) return;
  for (const event of news.confirmed) realtime.toFamily(familyId, 'spot:event', viewSpotEvent(event));
  if (news.hasEvents) realtime.toFamily(familyId, 'changed', { topics: ['events'] });
  for (const notification of news.notifications) deliver(context, notification);
}

/** A point's whole way: read, stored with its events and alerts, announced, and only then acknowledged. */
export async function receiveUpload(context, sessionId, given) {
  if (!Array.isArray(given)) throw invalid('points must be a list', 'points');
  if (given.length > LIMITS.pointsPerUpload) {
    throw tooLarge(`An upload can have at most ${LIMITS.pointsPerUpload} points`);
  }
  const outcome = await context.uploads.submit({ sessionId, points: readPoints(given, Date.now()) });
  if (outcome.refusal) throw REFUSALS[outcome.refusal]();
  if (outcome.moved) announce(context, outcome);
  const { accepted, pending, sharing, notifications = [] } = outcome;
  return { accepted, pending, sharing, serverTime: iso(Date.now()), notifications };
}

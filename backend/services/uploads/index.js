import { LIMITS } from '@family/rules/limits';
import { readPoints } from '@family/rules/location/points';
import { iso } from '@family/rules/time/iso';
import { conflict, invalid, signedOut, tooLarge } from '../../errors.js';
import { deliverAlerts } from '../alerts/delivery.js';
import { viewSpotEvent, viewWhereabouts } from '../location/views.js';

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
  deliverAlerts(context, news.notifications);
}

async function submit({ uploads }, upload) {
  const outcome = await uploads.submit(upload);
  if (outcome.refusal) throw REFUSALS[outcome.refusal]();
  return outcome;
}

/** Every alert is acknowledged by every phone in the family, so these share the uploads' transaction. */
export const receiveAcknowledgement = (context, sessionId, throughId) =>
  submit(context, { sessionId, points: [], throughId });

/** A point's whole way: read, stored with its events and alerts, announced, and only then acknowledged. */
export async function receiveUpload(context, sessionId, given) {
  if (!Array.isArray(given)) throw invalid('points must be a list', 'points');
  if (given.length > LIMITS.pointsPerUpload) {
    throw tooLarge(`An upload can have at most ${LIMITS.pointsPerUpload} points`);
  }
  const outcome = await submit(context, { sessionId, points: readPoints(given, Date.now()) });
  if (outcome.moved) announce(context, outcome);
  const { accepted, pending, sharing, notifications = [] } = outcome;
  return { accepted, pending, sharing, serverTime: iso(Date.now()), notifications };
}

import { retentionMsAt } from '@family/rules/billing/tiers';
import { watches } from '@family/rules/location/spots';
import { confirmSpotEvent, insertSpotEvents, toSpotEventRow } from '../../models/location/spotEvents.js';
import { raiseSpotAlerts } from '../alerts/spotAlerts.js';
import { viewSpotEvent, viewWhereabouts } from './views.js';

/** Logs a member's events at the spots that watch them, and alerts the family to those now beyond doubt. */
export async function recordEvents(transaction, userId, found) {
  const { tx, now, family } = transaction;
  const [events, confirmations] = [found.events, found.confirmations].map((list) =>
    list.filter(({ spot }) => watches(spot, userId)),
  );
  const retentionMs = retentionMsAt(family, now);
  await insertSpotEvents(
    tx,
    events.map((event) => toSpotEventRow(userId, event, retentionMs)),
  );

  const confirmed = [];
  for (const { spot, at, confirmedAt } of confirmations) {
    const event = await confirmSpotEvent(tx, { userId, spotId: spot.id, at, confirmedAt });
    if (event) confirmed.push(event);
  }
  await raiseSpotAlerts(transaction, userId, confirmations);
  return { hasEvents: events.length > 0, confirmed };
}

/** Takes what `recordEvents` returned, once it is on disk. */
export function announceEvents({ realtime }, familyId, { hasEvents, confirmed }) {
  for (const event of confirmed) realtime.toFamily(familyId, 'spot:event', viewSpotEvent(event));
  if (hasEvents) realtime.toFamily(familyId, 'changed', { topics: ['events'] });
}

export function announceMove({ realtime, gazetteer }, familyId, userId, whereabouts) {
  if (!realtime.hasListeners(familyId)) return;
  realtime.toFamily(familyId, 'location:update', { userId, ...viewWhereabouts(gazetteer, whereabouts) });
}

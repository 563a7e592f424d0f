import { retentionMsAt } from '@family/rules/billing/tiers';
import { confirmSpotEvent, insertSpotEvents } from '../../models/location/spotEvents.js';
import { raiseSpotAlerts } from '../alerts/spotAlerts.js';

/** Logs one upload's events, and puts those now beyond doubt in the family's inboxes. Returns what to announce. */
export async function recordEvents(tx, sender, events, confirmations, now) {
  const { userId } = sender;
  const retentionMs = retentionMsAt(sender, now);
  await insertSpotEvents(
    tx,
    events.map(({ spot, type, at }) => ({
      userId,
      spotId: spot.id,
      spotName: spot.name,
      type,
      at,
      expiresAt: at + retentionMs,
    })),
  );

  const confirmed = [];
  for (const { spot, at, confirmedAt } of confirmations) {
    const event = await confirmSpotEvent(tx, { userId, spotId: spot.id, at, confirmedAt });
    if (event) confirmed.push(event);
  }
  const notifications = [];
  await raiseSpotAlerts({ tx, now, family: { id: sender.familyId }, raised: notifications }, userId, confirmations);
  return { hasEvents: events.length > 0, confirmed, notifications };
}

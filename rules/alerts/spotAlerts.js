import { MINUTE } from '../time/durations.js';
import { iso } from '../time/iso.js';

const DELAYED_AFTER_MS = 15 * MINUTE;
// Two phones in one car confirm the same crossing a few fixes apart.
export const TOGETHER_MS = 5 * MINUTE;

const isAnnounced = ({ type, spot }) => (type === 'arrive' ? spot.notifyArrive : spot.notifyDepart);

const isSameCrossing = (event, { spot, type, at }) =>
  event.spotId === spot.id && event.type === type && Math.abs(event.at - at) <= TOGETHER_MS;

/**
 * The alerts for one member's confirmed events, given the family's `otherEvents` of that time. A backlog gives one
 * delayed alert for each spot, which says how many `more` the log holds.
 */
export function spotAlertsOf(userId, confirmations, otherEvents, now) {
  const delayed = confirmations.filter(({ confirmedAt }) => now - confirmedAt > DELAYED_AFTER_MS);
  return confirmations.filter(isAnnounced).map((event) => {
    const { spot, type, at, notBefore } = event;
    const isDelayed = delayed.includes(event);
    const more = isDelayed ? delayed.filter((other) => other.spot.id === spot.id).length - 1 : 0;
    return {
      key: [userId, spot.id, type, at].join(),
      at,
      batch: isDelayed && spot.id,
      knownTo: otherEvents.filter((other) => isSameCrossing(other, event)).map((other) => other.userId),
      data: {
        ...{ kind: 'spot', type, userId, spotId: spot.id, spotName: spot.name },
        ...{ at: iso(at), notBefore: iso(notBefore), late: isDelayed, more },
      },
    };
  });
}

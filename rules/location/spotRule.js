/**
 * Decides whether one usable point, `distanceM` from a spot's centre, is an arrival or a departure.
 * `leavingAt` holds the time of a vague point outside, which waits for a second one.
 */
export function applySpotRule({ inside, leavingAt }, point, distanceM, { radiusM }) {
  if (distanceM <= radiusM) {
    return { inside: true, leavingAt: null, event: inside ? null : { type: 'arrive', at: point.recordedAt } };
  }
  if (!inside) return { inside: false, leavingAt: null, event: null };
  if (leavingAt === null && point.accuracyM > radiusM / 2) {
    return { inside: true, leavingAt: point.recordedAt, event: null };
  }
  return { inside: false, leavingAt: null, event: { type: 'depart', at: leavingAt ?? point.recordedAt } };
}

import { planAt } from '@family/rules/billing/tiers';

// How stored things appear in replies. Each names its fields, so a new column never leaks by itself.

export const iso = (time) => (time == null ? null : new Date(time).toISOString());

export const viewPlan = (family, now) => ({
  ...planAt(family, now),
  subscriberId: family.planSubscriberId,
  expiresAt: iso(family.planExpiresAt),
});

export const viewSpotEvent = ({ id, spotId, spotName, userId, type, at, confirmedAt }) => ({
  id: String(id),
  spotId,
  spotName,
  userId,
  type,
  at: iso(at),
  confirmedAt: iso(confirmedAt),
});

export const viewNotification = ({ id, title, body, data, createdAt }) => ({
  id: String(id),
  title,
  body,
  data,
  createdAt: iso(createdAt),
});

/** Where a member is, from their track's marker and the spot that they are in. */
export function viewWhereabouts(gazetteer, marker, spot) {
  if (!marker) return { location: null, placeName: null, spot: null };
  const { lat, lng, accuracyM, recordedAt, batteryPct } = marker;
  const town = spot ? null : gazetteer.nearestTown(marker);
  return {
    location: { lat, lng, accuracyM, recordedAt: iso(recordedAt), batteryPct },
    placeName: spot?.name ?? (town ? `Near ${town}` : null),
    spot: spot && { ...spot, since: iso(spot.since) },
  };
}

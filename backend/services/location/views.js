import { iso } from '@family/rules/time/iso';

export const viewSpotEvent = ({ id, spotId, spotName, userId, type, at, confirmedAt }) => ({
  id: String(id),
  spotId,
  spotName,
  userId,
  type,
  at: iso(at),
  confirmedAt: iso(confirmedAt),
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

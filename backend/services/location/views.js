import { iso } from '@family/rules/time/iso';

export const viewSpotEvent = ({
  id,
  spotId,
  spotName,
  userId,
  type,
  at,
  notBefore,
  confirmedAt,
  passed,
  unheardMs,
}) => ({
  id: String(id),
  spotId,
  spotName,
  userId,
  type,
  at: iso(at),
  notBefore: iso(notBefore),
  confirmedAt: iso(confirmedAt),
  passed: Boolean(passed),
  stay: unheardMs === null ? null : { unheardMs },
});

/** Takes what `whereaboutsOf` gives, or nothing for a member who is hidden. */
export function viewWhereabouts(gazetteer, { marker, heardAt, ridingUntil, spot } = {}) {
  if (!marker) return { location: null, heardAt: null, placeName: null, spot: null };
  const { lat, lng, accuracyM, recordedAt, batteryPct } = marker;
  const nearby = spot ? null : gazetteer.nameOf(marker);
  return {
    location: { lat, lng, accuracyM, recordedAt: iso(recordedAt), batteryPct, ridingUntil: iso(ridingUntil) },
    heardAt: iso(heardAt),
    placeName: spot?.name ?? (nearby && `Near ${nearby}`),
    spot: spot && { ...spot, since: iso(spot.since) },
  };
}

export const viewPoint = ({ lat, lng, accuracyM, recordedAt, afterHidden }) => ({
  lat,
  lng,
  accuracyM,
  recordedAt: iso(recordedAt),
  ...(afterHidden && { afterHidden }),
});

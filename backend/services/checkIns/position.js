import { metresBetween } from '@family/rules/location/geo';
import { readPoints } from '@family/rules/location/points';
import { isUsable } from '@family/rules/location/position';
import { iso } from '@family/rules/time/iso';
import lodash from 'lodash';
import { listSpots } from '../../models/location/spots.js';
import { viewWhereabouts } from '../location/views.js';

/** A check-in's columns for a point as it was sent, or undefined if there is no sound one. */
export async function locate({ context, tx, now, family }, given) {
  const [marker] = readPoints([{ ...given, recordedAt: given?.recordedAt ?? iso(now) }], now);
  if (!marker) return undefined;
  const holds = (spot) => isUsable(marker) && metresBetween(marker, spot) <= spot.radiusM;
  const spot = lodash.minBy((await listSpots(tx, family.id)).filter(holds), 'radiusM');
  const { lat, lng, accuracyM, recordedAt } = marker;
  return { lat, lng, accuracyM, recordedAt, placeName: viewWhereabouts(context.gazetteer, { marker, spot }).placeName };
}

import { metresBetween } from '@family/rules/location/geo';
import lodash from 'lodash';
import { beginsWords, fold, wordsOf } from '../../adapters/gazetteer/words.js';
import { listSpots } from '../../models/location/spots.js';

const AS_SPOT = { kind: 'spot', area: '', otherName: null, street: null, town: null, radiusM: null };

function matchingSpots(spots, query, near) {
  const words = wordsOf(query);
  // A spot may be named in emoji alone, which are not words.
  const matches = ({ name }) => (words.length > 0 ? beginsWords(words, fold(name)) : name.includes(query));
  const nearestFirst = lodash.sortBy(spots.filter(matches), (spot) => near && metresBetween(near, spot));
  return nearestFirst.map(({ name, lat, lng }) => ({ name, lat, lng, ...AS_SPOT }));
}

/** The family's own spots come before anything in the gazetteer. */
export async function searchPlaces({ db, gazetteer }, user, { q: query, lat, lng }) {
  if (query === '') return [];
  const near = lat === undefined ? undefined : { lat, lng };
  const spots = await listSpots(db.read, user.familyId);
  return [...matchingSpots(spots, query, near), ...gazetteer.search(query, near)];
}

export function readMapLabels({ gazetteer }, bounds) {
  const middle = { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
  return { towns: gazetteer.townsIn(bounds), nearestTown: gazetteer.nameOf(middle) };
}

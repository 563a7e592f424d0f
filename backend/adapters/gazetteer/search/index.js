import { bestOf, otherNameFor } from './ranking.js';
import { readingsOf } from './typed.js';

const RESULTS = 12;

/** Where regions overlap, the one that was imported last knows a place best. */
const candidatesInRegions = (regions, words, near) =>
  regions.flatMap((region, index) =>
    region
      .candidates(words, near, RESULTS)
      .filter((place) => !regions.slice(0, index).some((newer) => newer.has(place)))
      .map((place) => ({ ...place, region: region.name })),
  );

/** Searches GeoNames' `lists` and OpenStreetMap's `regions`. Gives the best first. `near` is optional. */
export function searchAll({ lists, regions }, query, near) {
  for (const words of readingsOf(query)) {
    const candidates = [
      ...candidatesInRegions(regions, words, near),
      ...lists.flatMap((list) => list.candidates(words, near, RESULTS)),
    ];
    if (candidates.length === 0) continue;
    return bestOf(candidates, words, near, RESULTS).map((place) => {
      const { name, lat, lng, kind, area, street = null, town = null, radiusM = null } = place;
      return { name, lat, lng, kind, area, street, town, radiusM, otherName: otherNameFor(words, place) };
    });
  }
  return [];
}

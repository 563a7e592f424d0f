import lodash from 'lodash';
import { shapesAcross } from './regions/folder.js';
import { isSamePlace } from './search/ranking.js';

const STREET_LEVEL_DEGREES = 0.2;
const MOST_SETTLEMENTS = 100;

const asLabel = ({ name, lat, lng, kind, population = 0 }) => ({ name, lat, lng, kind, population });

function importedPlaces({ countryFiles, regions }, { south, west, north, east }) {
  if (north - south > STREET_LEVEL_DEGREES || east - west > 10 * STREET_LEVEL_DEGREES) return [];
  const shapes = lodash.orderBy(shapesAcross(regions)('settlements', [west, south, east, north]), 'size', 'desc');
  const settlements = shapes
    .slice(0, MOST_SETTLEMENTS)
    .map(({ name, kind, lines: [[[lng, lat]]] }) => ({ name, kind, lat, lng }));
  const listed = countryFiles?.around({ lat: (south + north) / 2, lng: (west + east) / 2 }) ?? [];
  return [
    ...settlements,
    ...listed.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east),
  ];
}

/** Names for a map, most important first. Close up, imported places follow the bundled towns. */
export const labelsIn = (sources, bounds) =>
  lodash.uniqWith([...sources.towns.largestIn(bounds), ...importedPlaces(sources, bounds)], isSamePlace).map(asLabel);

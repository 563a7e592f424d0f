// Which town and district a position is in. Borders decide where an extract has them whole; distance does the rest.
import lodash from 'lodash';
import { clipToBox, contains, middleOf, rulerAt, widen } from '../geometry.js';
import { byCell } from './byCell.js';

export const LOCALITY_CELL = { degrees: 0.01, most: 1000 };
const CANDIDATES = 12;
const SEARCH_M = { settlements: 12_000, postalTowns: 400 };
// OpenStreetMap's levels: most countries' towns are at 7 or 8, and their parts lie below.
const TOWN_LEVELS = [7, 8];
const BORDER_COST = 1000;

const isTownOrLarger = ({ size: level }) => level <= TOWN_LEVELS.at(-1);
const smallest = (borders) => lodash.maxBy(borders, 'size');
const holding = (borders, position) => borders.filter(({ lines }) => contains(lines, position));
const namesOf = (borders) => lodash.uniq(borders.filter(isTownOrLarger).map(({ name }) => name));
const bordersBetween = (a, b) =>
  a.filter((name) => !b.includes(name)).length + b.filter((name) => !a.includes(name)).length;

/**
 * `shapesIn(shelf, box)` reads imported regions, and `listedTownsNear(position)` gives GeoNames' `{name, lat, lng, area}`.
 * Returns `localityAt(position)`, which gives `{town, district, area, within}`, the last being the borders around it.
 */
export function localityFinder({ shapesIn, listedTownsNear }) {
  // A town's middle is asked about from every cell around it, and needs no finer answer than its own street.
  const bordersAround = byCell({ degrees: 0.0005, most: 5000 }, (box) =>
    namesOf(holding(shapesIn('borders', box), middleOf(box))),
  );

  const surroundingsOf = byCell(LOCALITY_CELL, (box) => {
    const middle = middleOf(box);
    const ruler = rulerAt(middle[1]);
    const candidate = ({ name, kind, area }, position, reachM) => ({
      name,
      kind,
      area,
      remoteness: (from) => ruler.distance(from, position) / reachM,
      within: () => bordersAround(position),
    });
    const shelved = (shelf) =>
      shapesIn(shelf, widen(box, SEARCH_M[shelf])).map(({ lines: [[position]], ...place }) =>
        candidate(place, position, place.size || SEARCH_M[shelf]),
      );
    const likeliest = (places = []) => lodash.sortBy(places, (place) => place.remoteness(middle)).slice(0, CANDIDATES);
    const { town, district } = lodash.groupBy(shelved('settlements'), 'kind');
    const padded = widen(box, 10);
    return {
      nearbyBorders: shapesIn('borders', box).map((border) => ({ ...border, lines: clipToBox(border.lines, padded) })),
      towns: likeliest(town),
      districts: likeliest(district),
      postalTowns: shelved('postalTowns'),
      // As near as a village must be to count for as much.
      listed: listedTownsNear(middle).map((place) => candidate(place, [place.lng, place.lat], 1500)),
    };
  });

  return (position) => {
    const { towns, districts, postalTowns, listed, nearbyBorders } = surroundingsOf(position);
    const borders = holding(nearbyBorders, position);
    const within = namesOf(borders);
    function best(places, lowestCost = Infinity) {
      let found;
      for (const place of places) {
        const remoteness = place.remoteness(position);
        if (remoteness >= lowestCost) continue;
        const cost = remoteness + BORDER_COST * bordersBetween(within, place.within());
        if (cost < lowestCost) [found, lowestCost] = [place, cost];
      }
      return found;
    }

    const municipality = smallest(borders.filter(({ size: level }) => TOWN_LEVELS.includes(level)));
    const town = municipality
      ? (best(towns, BORDER_COST) ?? municipality)
      : (best(postalTowns, 1) ?? best(towns, 1) ?? best([...towns, ...listed]));
    const district = best(districts, 1) ?? smallest(lodash.reject(borders, isTownOrLarger));
    return { town: town?.name, district: district?.name, area: best(listed)?.area ?? '', within };
  };
}

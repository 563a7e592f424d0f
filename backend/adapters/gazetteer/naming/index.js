import { errorOf } from '@family/rules/location/position';
import { clipPolyline } from 'lineclip';
import lodash from 'lodash';
import { clipToBox, contains, middleOf, rulerAt, widen } from '../geometry.js';
import { byCell } from './byCell.js';
import { localityFinder } from './localities.js';

// An iPhone indoors reports 65 m.
const SHARP_M = 65;
const DISTRICT_SIZED_M = 1000;
const NEXT_TO_M = 100;
// Within a forest or a national park, a street says more.
const VAST_M = 3000;
const BLOCK = { degrees: 0.002, most: 1000 };

function nearestOf(places, position) {
  const ruler = rulerAt(position[1]);
  const distanceTo = ({ line }) =>
    ruler.distance(position, line[1] ? ruler.pointOnLine(line, position).point : line[0]);
  const nearest = lodash.minBy(places, distanceTo);
  return nearest && distanceTo(nearest) <= NEXT_TO_M ? nearest : undefined;
}

/**
 * Gives `nameOf({lat, lng, accuracyM})`: a name no more exact than the accuracy allows, or null in the wilderness. It
 * remembers the surroundings that it has read, so a member on the move seldom costs a query.
 */
export function createNamer({ shapesIn, listedTownsNear, listedPlacesNear }) {
  const localityAt = localityFinder({ shapesIn, listedTownsNear });
  const blockAt = byCell(BLOCK, (box) => {
    const [padded, nearby] = [widen(box, 10), widen(box, NEXT_TO_M)];
    const smallestFirst = lodash.sortBy(shapesIn('grounds', box), 'size');
    return {
      grounds: smallestFirst.map((grounds) => ({ ...grounds, lines: clipToBox(grounds.lines, padded) })),
      streets: shapesIn('streets', nearby).flatMap(({ name, lines }) =>
        clipPolyline(lines[0], nearby).map((line) => ({ name, line })),
      ),
      listed: lodash.once(() =>
        listedPlacesNear(middleOf(box)).map(({ name, lat, lng }) => ({ name, line: [[lng, lat]] })),
      ),
    };
  });

  function exactPlaceAt(position, errorM) {
    const { grounds, streets, listed } = blockAt(position);
    const around = grounds.find(({ size, lines }) => size >= errorM && contains(lines, position));
    if (around?.size < VAST_M) return around;
    return nearestOf(streets, position) ?? around ?? nearestOf(listed(), position);
  }

  return (point) => {
    const [position, errorM] = [[point.lng, point.lat], errorOf(point)];
    const exact = errorM <= SHARP_M && exactPlaceAt(position, errorM);
    if (exact) return exact.name;
    const { district, town } = localityAt(position);
    return (errorM <= DISTRICT_SIZED_M && district) || town || null;
  };
}

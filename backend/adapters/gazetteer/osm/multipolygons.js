import lodash from 'lodash';
import { boxOf, contains, diagonalOf, isClosed, overlap } from '../geometry.js';
import { joinLines } from '../joinLines.js';

const ringsOf = (lines) => joinLines(lines).filter((line) => line.length > 3 && isClosed(line));

/** The polygons that a relation's outer and inner ways make. A ring that does not close is left out. */
export function assemblePolygons(outerLines, innerLines) {
  const outers = ringsOf(outerLines).map((ring) => ({ ring, box: boxOf(ring), holes: [] }));
  const smallestFirst = lodash.sortBy(outers, ({ box }) => diagonalOf(box));
  for (const hole of ringsOf(innerLines)) {
    const [corner] = hole;
    const around = smallestFirst.filter(({ box }) => overlap(box, [...corner, ...corner]));
    // A great lake has thousands of islands, and its shore is too long to test each against.
    const holder = around.slice(0, -1).find(({ ring }) => contains([ring], corner)) ?? around.at(-1);
    holder?.holes.push(hole);
  }
  return outers.map(({ ring, holes }) => [ring, ...holes]);
}

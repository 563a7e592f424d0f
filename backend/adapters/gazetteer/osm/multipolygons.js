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
    const holder = smallestFirst.find(
      ({ ring, box }) => overlap(box, [...corner, ...corner]) && contains([ring], corner),
    );
    holder?.holes.push(hole);
  }
  return outers.map(({ ring, holes }) => [ring, ...holes]);
}

import lodash from 'lodash';
import { boxOf, cellKeyOf, middleOf } from '../geometry.js';
import { scratchGroups } from './scratch.js';

const CELL_DEGREES = 0.004;
// One address may be misspelt.
const FEWEST_ADDRESSES = 3;

/** Where the edge of an extract has cut a town's border open, the addresses around still say which town it is. */
export function postalTownTally(folder) {
  const votes = scratchGroups(folder, 'postalTowns');
  return {
    add: (position, name) => votes.add(cellKeyOf(position, CELL_DEGREES), { position, name }),
    /** Marks each small cell with the town that most of its addresses name. */
    save(saveShape) {
      for (const cell of votes.drain()) {
        const most = lodash.maxBy(Object.values(lodash.groupBy(cell, 'name')), 'length');
        if (most.length < FEWEST_ADDRESSES) continue;
        const middle = middleOf(boxOf(lodash.map(most, 'position')));
        saveShape('postalTowns', { name: most[0].name, lines: [[middle]] });
      }
    },
  };
}

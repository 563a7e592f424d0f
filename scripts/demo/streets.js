// The made-up town's street plan: a grid with gaps, bent so that it looks as if it grew. A corner is `[column, row]`.
import lodash from 'lodash';

const BLOCK_M = { across: 150, up: 120 };

export const ROWS = [
  'Foundry Road',
  'Quay Lane',
  'Bridge Street',
  'Linnet Close',
  'High Street',
  'Orchard Way',
  'School Lane',
  'Pippin Rise',
  'Moor View',
  'Heather Walk',
];
export const COLUMNS = [
  'Drovers Way',
  'St Anne’s Road',
  'Teasel Street',
  'Mill Road',
  'Wren Avenue',
  'Park Crescent',
  'Fell Lane',
];
export const RIVER_ROW = 1.5;

const BRIDGE_COLUMNS = [1, 3, 5];
// The lengths of street that the school, the park and a few dead ends take away, as `from to`.
const GAPS = [
  '1,6 1,7',
  '4,7 5,7',
  '5,7 6,7',
  '5,6 5,7',
  '5,7 5,8',
  '2,3 3,3',
  '4,4 4,5',
  '2,8 2,9',
  '0,5 1,5',
  '4,0 4,1',
];

/** Metres east and north, for a corner or any place between corners. */
export const onPlan = ([column, row]) => [
  column * BLOCK_M.across + 34 * Math.sin(row * 0.62 + 1) + 9 * Math.sin(column * 1.7),
  row * BLOCK_M.up + 30 * Math.sin(column * 0.75 + row * 0.2) + 8 * Math.sin(row * 1.9),
];

/** Places along a straight line of the plan, which is a curve on the ground. */
export function along(from, to, count = 4) {
  return lodash.times(count + 1, (step) => from.map((start, axis) => start + ((to[axis] - start) * step) / count));
}

function isBuilt({ from, to }) {
  const crossesRiver = from[1] < RIVER_ROW && to[1] > RIVER_ROW;
  return !GAPS.includes(`${from} ${to}`) && (!crossesRiver || BRIDGE_COLUMNS.includes(from[0]));
}

/** Each length of street between two corners. */
export const LENGTHS = ROWS.flatMap((rowName, row) =>
  COLUMNS.flatMap((columnName, column) => [
    { name: rowName, from: [column, row], to: [column + 1, row] },
    { name: columnName, from: [column, row], to: [column, row + 1] },
  ]),
).filter((length) => length.to[0] < COLUMNS.length && length.to[1] < ROWS.length && isBuilt(length));

const neighboursOf = (corner) =>
  LENGTHS.flatMap(({ from, to }) => (lodash.isEqual(from, corner) ? [to] : lodash.isEqual(to, corner) ? [from] : []));

/** The corners on a shortest walk from one to another, both included. */
export function cornersBetween(start, goal) {
  const walks = new Map([[String(start), [start]]]);
  for (const walk of walks.values()) {
    if (lodash.isEqual(walk.at(-1), goal)) return walk;
    for (const next of neighboursOf(walk.at(-1)))
      if (!walks.has(String(next))) walks.set(String(next), [...walk, next]);
  }
  throw new Error(`No street leads from ${start} to ${goal}.`);
}

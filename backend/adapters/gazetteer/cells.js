/**
 * The text index also holds, as words, the cell of each grid that a place lies in. "Starts with s, and is near here"
 * is then one lookup, however many places in the world start with s.
 */
export const GRIDS = {
  neighbourhood: { letter: 'n', degrees: 0.05 },
  district: { letter: 'd', degrees: 0.25 },
  region: { letter: 'r', degrees: 1 },
};

/** A city's streets and houses are too many for the smallest of those. */
export const REGION_GRIDS = { block: { letter: 'b', degrees: 0.008 }, ...GRIDS };

function cellOf({ lat, lng }, { letter, degrees }, north = 0, east = 0) {
  const columns = Math.round(360 / degrees);
  const row = Math.floor((lat + 90) / degrees) + north + 1;
  const column = (Math.floor((lng + 180) / degrees) + east + columns) % columns;
  // Digits first: words that share their first letters would make those prefixes slow to search.
  return `${column}${letter}${row}`;
}

export const cellsOf = (point, grids = GRIDS) => Object.values(grids).map((grid) => cellOf(point, grid));

const STEPS = [-1, 0, 1];

/** A point's own cell and the eight around it. */
export const cellsAround = (point, grid) =>
  STEPS.flatMap((north) => STEPS.map((east) => cellOf(point, grid, north, east)));

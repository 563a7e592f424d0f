// As in GeoJSON, a position is `[lng, lat]` and a box is `[west, south, east, north]`.
import CheapRuler from 'cheap-ruler';
import { clipPolygon } from 'lineclip';
import lodash from 'lodash';
import inside from 'point-in-polygon-hao';

/** OpenStreetMap's own precision. Any position fits in two 32-bit integers. */
export const UNITS_PER_DEGREE = 1e7;

const MOST_POINTS_IN_A_PIECE = 600;
const CELLS_IN_A_ROW = 2 ** 20;
const DEEPEST_SPLIT = 24;

const rulerForBand = lodash.memoize((tenths) => new CheapRuler(tenths / 10, 'meters'));

/** Measures in metres, for a few kilometres around a latitude. */
export const rulerAt = (lat) => rulerForBand(lodash.clamp(Math.round(lat * 10), -890, 890));

export function boxOf(positions) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) extendBox(box, position[0], position[1]);
  return box;
}

export function extendBox(box, lng, lat) {
  if (lng < box[0]) box[0] = lng;
  if (lat < box[1]) box[1] = lat;
  if (lng > box[2]) box[2] = lng;
  if (lat > box[3]) box[3] = lat;
}

/** A number for the square of a grid that a position lies in. Neighbours in a row have neighbouring numbers. */
export const cellKeyOf = (position, degrees) =>
  Math.floor((position[1] + 90) / degrees) * CELLS_IN_A_ROW + Math.floor((position[0] + 180) / degrees);

export function cellBoxOf(key, degrees) {
  const [west, south] = [(key % CELLS_IN_A_ROW) * degrees - 180, Math.floor(key / CELLS_IN_A_ROW) * degrees - 90];
  return [west, south, west + degrees, south + degrees];
}

export const middleOf = ([west, south, east, north]) => [(west + east) / 2, (south + north) / 2];
export const widen = (box, metres) => rulerAt(box[1]).bufferBBox(box, metres);
export const overlap = (a, b) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];
export const diagonalOf = ([west, south, east, north]) => rulerAt(south).distance([west, south], [east, north]);

export const ringOf = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const isClosed = (line) => line[0][0] === line.at(-1)[0] && line[0][1] === line.at(-1)[1];
export const closeRing = (line) => (isClosed(line) ? line : [...line, line[0]]);

/** A polygon is its outer ring and then its holes. */
export const contains = (polygon, position) => polygon.length > 0 && inside(position, polygon) !== false;

/** The part of a polygon that lies in a box. It has no rings if there is none. */
export function clipToBox(polygon, box) {
  const [outer, ...holes] = polygon.map((ring) => clipPolygon(ring, box));
  return outer.length < 3 ? [] : [outer, ...holes.filter((hole) => hole.length >= 3)].map(closeRing);
}

/** Cuts a lake or a county into pieces that are quick to read. They overlap a little, so that no seam is drawn. */
export function* piecesOf(polygon, depth = 0) {
  if (polygon.length === 0) return;
  if (lodash.sumBy(polygon, 'length') <= MOST_POINTS_IN_A_PIECE || depth === DEEPEST_SPLIT) return yield polygon;
  const box = boxOf(polygon[0]);
  const axis = box[2] - box[0] > box[3] - box[1] ? 0 : 1;
  const [middle, seam] = [middleOf(box)[axis], (box[axis + 2] - box[axis]) / 100];
  yield* piecesOf(clipToBox(polygon, box.with(axis + 2, middle + seam)), depth + 1);
  yield* piecesOf(clipToBox(polygon, box.with(axis, middle - seam)), depth + 1);
}

/** A long line as shorter ones that share their ends. */
export const stretchesOf = (line) =>
  lodash
    .range(0, line.length - 1, MOST_POINTS_IN_A_PIECE)
    .map((start) => line.slice(start, start + MOST_POINTS_IN_A_PIECE + 1));

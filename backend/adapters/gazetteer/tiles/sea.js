// OpenStreetMap has no outline of the sea, only coastlines that run with the land on their left.
import { clipPolyline } from 'lineclip';
import lodash from 'lodash';
import { closeRing, contains, isClosed, middleOf, ringOf, widen } from '../geometry.js';
import { joinLines } from '../joinLines.js';

// How far from a tile a coast is looked for. Beyond the last, the open sea is drawn as land.
const SEARCH_M = [0, 500, 2000, 8000];

const common = (a, b) => [Math.max(a[0], b[0]), Math.max(a[1], b[1]), Math.min(a[2], b[2]), Math.min(a[3], b[3])];

/** The nearest place on a box's edge, and how far clockwise from its north-west corner that is, in sides. */
function onEdge([west, south, east, north], [lng, lat]) {
  const [across, down] = [(lng - west) / (east - west), (north - lat) / (north - south)];
  const sides = [
    { gap: down, around: across, position: [lng, north] },
    { gap: 1 - across, around: 1 + down, position: [east, lat] },
    { gap: 1 - down, around: 3 - across, position: [lng, south] },
    { gap: across, around: 4 - down, position: [west, lat] },
  ];
  return lodash.minBy(sides, 'gap');
}

/** Follows each coast to where it leaves the box, and then the box's edge clockwise to where the next comes in. */
function closeAlongEdge(coasts, box) {
  const [southWest, southEast, northEast, northWest] = ringOf(box);
  const corners = [northWest, northEast, southEast, southWest];
  const open = new Set(coasts.map((line) => ({ line, from: onEdge(box, line[0]), to: onEdge(box, line.at(-1)) })));
  const rings = [];
  for (const first of open) {
    const stretches = [];
    for (let coast = first; open.delete(coast);) {
      const { line, from, to } = coast;
      const sidesTo = (next) => (next.from.around - to.around + 4) % 4;
      coast = lodash.minBy([first, ...open], sidesTo);
      const passed = lodash.range(Math.floor(to.around) + 1, to.around + sidesTo(coast), 1);
      stretches.push(
        [from.position],
        line,
        [to.position],
        passed.map((corner) => corners[corner % 4]),
      );
    }
    rings.push(closeRing(stretches.flat()));
  }
  return rings;
}

const isAnticlockwise = (ring) =>
  lodash.sum(ring.slice(1).map(([lng, lat], index) => (lng - ring[index][0]) * (lat + ring[index][1]))) < 0;

/** The sea in a box, as polygons, or null if no coast is there to tell by. */
function seaByCoasts(region, box) {
  const lines = region.shapesIn('coasts', box).flatMap(({ lines: [line] }) => clipPolyline(line, box));
  if (lines.length === 0) return null;
  const [rings, open] = lodash.partition(joinLines(lines, { isDirected: true }), isClosed);
  const [islands, lagoons] = lodash.partition(
    rings.filter((ring) => ring.length > 3),
    isAnticlockwise,
  );
  const outlines = open.length === 0 && islands.length > 0 ? [ringOf(box)] : [...closeAlongEdge(open, box), ...lagoons];
  return outlines.map((outline) => [outline, ...islands.filter(([corner]) => contains([outline], corner))]);
}

/** The part of a box that is sea, as polygons. */
export function seaIn(region, tileBox) {
  const box = common(tileBox, region.bounds);
  if (box[0] === box[2] || box[1] === box[3]) return [];
  for (const metres of SEARCH_M) {
    const sea = seaByCoasts(region, metres === 0 ? box : common(widen(box, metres), region.bounds));
    if (!sea) continue;
    if (metres === 0) return sea;
    // No coast crosses the box, so all of it is as its middle is.
    return sea.some((polygon) => contains(polygon, middleOf(box))) ? [[ringOf(box)]] : [];
  }
  return [];
}

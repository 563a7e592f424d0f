import once from 'lodash/once';
import { feature, mesh } from 'topojson-client';
import { project } from '../../camera';

/** A line on the world's square with its box. One that crosses the date line runs on past the edge, unbroken. */
function toPath(coordinates) {
  const path = { points: [], left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  let lastX = null;
  for (const [lng, lat] of coordinates) {
    const { x: wrapped, y } = project({ lat, lng });
    const x = wrapped + Math.round((lastX ?? wrapped) - wrapped);
    path.points.push(x, y);
    [path.left, path.right] = [Math.min(path.left, x), Math.max(path.right, x)];
    [path.top, path.bottom] = [Math.min(path.top, y), Math.max(path.bottom, y)];
    lastX = x;
  }
  // Antarctica's coast goes right round the world, so it closes along the foot of the map.
  if (Math.abs(lastX - path.points[0]) > 0.5 && path.top > 0.5) {
    path.points.push(lastX, 1.01, path.points[0], 1.01);
    path.bottom = 1.01;
  }
  return path;
}

function fromAtlas({ default: atlas }) {
  const land = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) => geometry.coordinates.flat());
  const frontiers = mesh(atlas, atlas.objects.countries, (one, other) => one !== other).coordinates;
  return { coasts: land.map(toPath), frontiers: frontiers.map(toPath) };
}

const coarse = once(() => import('world-atlas/countries-50m.json').then(fromAtlas));
const fine = once(() => import('world-atlas/countries-10m.json').then(fromAtlas));

/** Natural Earth's `{coasts, frontiers}`. Each scale is a file of its own, fetched when a map first needs it. */
export const outlinesAt = (zoom) => (zoom < 6 ? coarse() : fine());

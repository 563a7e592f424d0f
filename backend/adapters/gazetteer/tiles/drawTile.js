import { FIRST_ZOOM, LAST_ZOOM } from '@family/rules/places/tiles';
import GeoJSONVT from 'geojson-vt';
import lodash from 'lodash';
import vtPbf from 'vt-pbf';
import { overlap, ringOf } from '../geometry.js';
import { zoomShelf } from '../regions/shapes.js';
import { seaIn } from './sea.js';
import { tileBox } from './tileBox.js';

const EXTENT = 4096;
const BUFFER = 64;
// A tile is enlarged only from the last zoom. Before it, half a point on the screen is 4 of its units.
const toleranceAt = (zoom) => (zoom === LAST_ZOOM ? 1 : 4);
const THINNED_BELOW_ZOOM = 14;
const STREETS_NAMED_FROM_ZOOM = 13;
const GEOMETRIES = { ground: 'MultiPolygon', areas: 'MultiPolygon', lines: 'MultiLineString' };

/** Leaves out positions within `degrees` of the one before, which the slicer would carry through every zoom above. */
function thinned(line, degrees) {
  let [last] = line;
  return line.filter((position, index) => {
    const isEnd = index === 0 || index === line.length - 1;
    if (!isEnd && Math.abs(position[0] - last[0]) + Math.abs(position[1] - last[1]) < degrees) return false;
    last = position;
    return true;
  });
}

/** Shapes that look alike become one feature, which costs far less to cut, to send and to draw. Labels stay single. */
function featuresOf(shapes, zoom) {
  const features = [];
  const alike = new Map();
  const pointDegrees = 360 / 2 ** zoom / 512;
  for (const shape of shapes) {
    const { layer, kind } = shape;
    const lines = zoom < THINNED_BELOW_ZOOM ? shape.lines.map((line) => thinned(line, pointDegrees)) : shape.lines;
    const name = (zoom >= STREETS_NAMED_FROM_ZOOM && shape.name) || null;
    const type = GEOMETRIES[layer];
    const key = type && `${layer} ${kind} ${name}`;
    if (!alike.has(key)) {
      const geometry = type ? { type, coordinates: [] } : { type: 'Point', coordinates: lines[0][0] };
      features.push({ type: 'Feature', properties: { layer, kind, name }, geometry });
      if (type) alike.set(key, geometry.coordinates);
    }
    alike.get(key)?.push(layer === 'lines' ? lines[0] : lines);
  }
  return features;
}

function shapesOf(region, address) {
  const box = tileBox(address, BUFFER / EXTENT);
  if (!overlap(region.bounds, box)) return [];
  return [
    { layer: 'ground', kind: 'land', lines: [ringOf(region.bounds)] },
    ...seaIn(region, box).map((lines) => ({ layer: 'ground', kind: 'sea', lines })),
    ...lodash.range(FIRST_ZOOM, address.z + 1).flatMap((zoom) => region.shapesIn(zoomShelf(zoom), box)),
  ];
}

/** A Mapbox Vector Tile with the layers `ground`, `areas`, `lines`, `places` and `numbers`. */
export function drawTile(regions, address) {
  const { z, x, y } = address;
  const features = featuresOf(
    regions.flatMap((region) => shapesOf(region, address)),
    z,
  );
  const options = { maxZoom: z + 1, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER, tolerance: toleranceAt(z) };
  const tile = new GeoJSONVT({ type: 'FeatureCollection', features }, options).getTile(z, x, y);
  const layers = lodash.mapValues(lodash.groupBy(tile?.features, 'tags.layer'), (found) => ({
    features: found.map(({ tags: { layer, ...tags }, ...feature }) => ({ ...feature, tags })),
  }));
  return vtPbf.fromGeojsonVt(layers, { version: 2, extent: EXTENT });
}

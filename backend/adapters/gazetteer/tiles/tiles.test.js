import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { VectorTile } from '@mapbox/vector-tile';
import lodash from 'lodash';
import { PbfReader } from 'pbf';
import { startTestApp } from '../../../testing/testApp.js';
import { contains } from '../geometry.js';
import { Extract, rectangle } from '../testing/extract.js';
import { importExtract } from '../testing/importExtract.js';
import { twinTowns } from '../testing/twinTowns.js';
import { tileAt } from './tileBox.js';

const server = await startTestApp();
after(() => server.close());
const [member] = await server.family('A');
const towns = twinTowns();
await importExtract(towns, server.context.config.dataDir);

const pathOf = ({ z, x, y }) => `/map/tiles/${z}/${x}/${y}`;

/** The features of the tile around a point, as GeoJSON with their layers' names. */
async function featuresAround(point, zoom) {
  const { z, x, y } = tileAt(point, zoom);
  const { layers } = new VectorTile(new PbfReader(await member.ok('GET', pathOf({ z, x, y }))));
  return Object.values(layers).flatMap((layer) =>
    lodash.times(layer.length, (index) => ({ layer: layer.name, ...layer.feature(index).toGeoJSON(x, y, z) })),
  );
}

const summaryOf = (features) =>
  features.map(({ layer, properties: { kind, name } }) => lodash.compact([layer, kind, name]).join(' '));

async function kindsUnder(point, zoom) {
  const covers = ({ geometry: { type, coordinates } }) =>
    type.endsWith('Polygon') &&
    (type === 'Polygon' ? [coordinates] : coordinates).some((polygon) => contains(polygon, [point.lng, point.lat]));
  return (await featuresAround(point, zoom)).filter(covers).map(({ properties }) => properties.kind);
}

test('a close tile has streets, buildings and labels, and a far one only what is large', async () => {
  const close = summaryOf(await featuresAround(towns.at([205, 12]), 16));
  const wanted = ['lines minor High Street', 'areas building', 'places shop Crumbs', 'numbers 12'];
  assert.deepEqual(lodash.difference(wanted, close), []);
  assert.deepEqual(summaryOf(await featuresAround(towns.at([205, 12]), 11)).sort(), ['ground land', 'lines river']);
});

test('a park keeps its hole', async () => {
  assert.deepEqual(await kindsUnder(towns.at([1600, 1000]), 14), ['land', 'green']);
  assert.deepEqual(await kindsUnder(towns.at([1800, 1000]), 14), ['land']);
});

test('tiles need a sign-in, are never cached, and are empty away from every region', async () => {
  const path = pathOf(tileAt(towns.origin, 14));
  assert.deepEqual(await server.nobody.refusal('GET', path), [401, 'signed_out']);
  assert.equal((await member.call('GET', path)).headers['cache-control'], 'no-store');
  assert.equal((await member.call('GET', pathOf(tileAt({ lat: 10, lng: 10 }, 14)))).status, 204);
});

test('the sea lies to the right of a coast, around its islands, and a large lake is whole', async () => {
  const shore = new Extract({ lat: -40, lng: 100 }, { firstId: 5000 });
  for (const corner of rectangle([-4000, -4000], [4000, 4000])) shore.node(corner);
  const cape = shore.node([0, -300]);
  shore.line([[-4000, 0], cape], { natural: 'coastline' });
  shore.line([cape, [4000, 0]], { natural: 'coastline' });
  shore.outline(rectangle([1000, -1500], [1100, -1400]), { natural: 'coastline' });
  const circle = lodash
    .range(0, 2 * Math.PI, 0.002)
    .map((angle) => [900 * Math.cos(angle), 2500 + 900 * Math.sin(angle)]);
  shore.outline(circle, { natural: 'water' });
  await importExtract(shore, server.context.config.dataDir, 'shore');

  for (const zoom of [11, 14, 16]) {
    for (const [place, top] of [
      [[0, -250], 'land'],
      [[0, -350], 'sea'],
      [[-2000, -3000], 'sea'],
      [[-2000, 3000], 'land'],
      [[1050, -1450], 'land'],
      [[1120, -1450], 'sea'],
      ...[
        [0, 2500],
        [-850, 2500],
        [600, 3100],
      ].map((inLake) => [inLake, 'water']),
      [[700, 3200], 'land'],
    ]) {
      assert.equal((await kindsUnder(shore.at(place), zoom)).at(-1), top, `${place} at zoom ${zoom}`);
    }
  }
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApp } from '../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const [parent] = await server.family('A');
const [stranger] = await server.family('S');
await parent.addSpot({ name: 'Kyōko’s flat', lat: 43, lng: 141 });
await parent.addSpot({ name: 'Piano in Kyoto', lat: 35.03, lng: 135.77 });
await parent.addSpot({ name: '🏊', lat: 35.04, lng: 135.78 });

const namesFor = async (member, query) =>
  (await member.ok('GET', `/places?${new URLSearchParams(query)}`)).places.map(({ name }) => name);

test("the family's own spots come first, nearest first, and then the gazetteer", async () => {
  const names = await namesFor(parent, { q: 'KYO', lat: 35.02, lng: 135.76 });
  assert.deepEqual(names.slice(0, 3), ['Piano in Kyoto', 'Kyōko’s flat', 'Kyoto']);
  assert.deepEqual(await namesFor(parent, { q: '🏊' }), ['🏊']);
});

test("another family's spots are never found", async () => {
  assert.deepEqual(await namesFor(stranger, { q: 'piano in kyoto' }), []);
  assert.deepEqual(await server.nobody.refusal('GET', '/places?q=kyoto'), [401, 'signed_out']);
});

test('an empty search finds nothing, and an empty position is no position', async () => {
  assert.deepEqual(await namesFor(parent, { q: '  ' }), []);
  assert.equal((await namesFor(stranger, { q: 'kyoto', lat: '', lng: '' }))[0], 'Kyoto');
});

for (const path of [
  '/places?q=a&lat=35',
  '/places?q=a&lat=95&lng=0',
  '/places?q=a&q=b',
  `/places?q=${'a'.repeat(201)}`,
  '/places/nearest?lat=north&lng=0',
  '/map/labels?south=10&north=0&west=0&east=10',
  '/map/labels',
  '/map/tiles/3/1/1',
  '/map/tiles/11/2048/0',
  '/map/tiles/14/a/1',
]) {
  test(`refuses ${path.slice(0, 50)}`, async () => assert.equal((await parent.call('GET', path)).status, 400));
}

test('names the nearest town, and the towns on a part of the map', async () => {
  assert.deepEqual(await parent.ok('GET', '/places/nearest?lat=35.02&lng=135.755'), { name: 'Kyoto' });
  const { towns, nearestTown } = await parent.ok('GET', '/map/labels?south=35&north=35.04&west=135.73&east=135.78');
  assert.deepEqual([towns[0].name, nearestTown], ['Kyoto', 'Kyoto']);
});

test('there are no outside tiles unless the operator gives an address', async (t) => {
  assert.deepEqual(await parent.ok('GET', '/map/tiles'), { tiles: null, hasStreets: false });

  const tiles = { url: `${server.url}/{z}/{x}/{y}.png`, credit: '© Our own survey' };
  const tiled = await startTestApp({ MAP_TILE_URL: tiles.url, MAP_TILE_CREDIT: tiles.credit });
  t.after(() => tiled.close());
  const [member] = await tiled.family('A');
  assert.deepEqual(await member.ok('GET', '/map/tiles'), { tiles, hasStreets: false });
});

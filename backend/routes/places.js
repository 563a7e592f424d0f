import { gunzipSync } from 'node:zlib';
import { between, latitude, longitude, text, wholeBetween } from '@family/rules/fields';
import { FIRST_ZOOM, LAST_ZOOM } from '@family/rules/places/tiles';
import { object } from 'yup';
import { Binary, NoContent } from '../replies/common.js';
import { MapLabels, NearestPlace, PlaceList, TileSource } from '../replies/places.js';
import { readMapLabels, searchPlaces } from '../services/places/places.js';

// "lat=&lng=" means that the caller does not know where it is.
const optional = (field) => field.transform((value, given) => (given === '' ? undefined : value));

const search = object({
  q: text('Search text', 200).default(''),
  lat: optional(latitude()),
  lng: optional(longitude()),
}).test('pair', 'Give both lat and lng, or neither', ({ lat, lng }) => (lat === undefined) === (lng === undefined));

const point = object({
  lat: latitude().required(),
  lng: longitude().required(),
  accuracyM: optional(between('Accuracy', 0, 100_000)),
});

const VECTOR_TILE = 'application/vnd.mapbox-vector-tile';

const tileAddress = object({
  z: wholeBetween('z', FIRST_ZOOM, LAST_ZOOM).required(),
  x: wholeBetween('x', 0, 2 ** LAST_ZOOM).required(),
  y: wholeBetween('y', 0, 2 ** LAST_ZOOM).required(),
}).test('world', 'There is no such tile at that zoom', ({ z, x, y }) => !(Math.max(x, y) >= 2 ** z));

const bounds = object({
  south: latitude().required(),
  west: longitude().required(),
  north: latitude().required(),
  east: longitude().required(),
}).test(
  'order',
  'south and west must not exceed north and east',
  (box) => !(box.south > box.north || box.west > box.east),
);

export default async function placeRoutes(api, { context }) {
  const { gazetteer, config } = context;

  api.get(
    '/places',
    {
      schema: {
        summary: "Search the family's spots and the gazetteer",
        querystring: search,
        response: { 200: PlaceList },
      },
    },
    async ({ user, query }) => ({
      places: await searchPlaces(context, user, query),
      hasStreets: gazetteer.hasStreets(),
    }),
  );

  api.get(
    '/places/nearest',
    {
      schema: {
        summary: 'Name a position: by its town, or as exactly as a given accuracy allows',
        querystring: point,
        response: { 200: NearestPlace },
      },
    },
    async ({ query }) => ({ name: gazetteer.nameOf(query) }),
  );

  api.get(
    '/map/labels',
    {
      schema: {
        summary: 'List place names for part of the browser map',
        querystring: bounds,
        response: { 200: MapLabels },
      },
    },
    async ({ query }) => readMapLabels(context, query),
  );

  api.get(
    '/map/tiles',
    { schema: { summary: "Read where the browser map's streets come from", response: { 200: TileSource } } },
    async () => ({
      tiles: config.mapTileUrl ? { url: config.mapTileUrl, credit: config.mapTileCredit ?? null } : null,
      hasStreets: gazetteer.hasStreets(),
    }),
  );

  // Which tiles exist shows where the family lives, so these need a sign-in like everything else.
  api.get(
    '/map/tiles/:z/:x/:y',
    {
      config: { perMinute: 1200 },
      schema: {
        summary: 'Download a street tile of an imported region',
        params: tileAddress,
        response: { 200: Binary(VECTOR_TILE), 204: NoContent },
      },
    },
    async ({ params, headers }, reply) => {
      const tile = await gazetteer.tile(params);
      if (!tile) return reply.code(204).send();
      if (!/\bgzip\b/.test(headers['accept-encoding'])) return reply.type(VECTOR_TILE).send(gunzipSync(tile));
      return reply.type(VECTOR_TILE).header('content-encoding', 'gzip').send(tile);
    },
  );
}

import { latitude, longitude, text } from '@family/rules/fields';
import { object } from 'yup';
import { MapLabels, NearestPlace, PlaceList, TileSource } from '../replies/places.js';
import { readMapLabels, searchPlaces } from '../services/places/places.js';

// "lat=&lng=" means that the caller does not know where it is.
const optional = (field) => field.transform((value, given) => (given === '' ? undefined : value));

const search = object({
  q: text('Search text', 200).default(''),
  lat: optional(latitude()),
  lng: optional(longitude()),
}).test('pair', 'Give both lat and lng, or neither', ({ lat, lng }) => (lat === undefined) === (lng === undefined));

const point = object({ lat: latitude().required(), lng: longitude().required() });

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
    async ({ user, query }) => ({ places: await searchPlaces(context, user, query) }),
  );

  api.get(
    '/places/nearest',
    { schema: { summary: 'Name the nearest town', querystring: point, response: { 200: NearestPlace } } },
    async ({ query }) => ({
      name: gazetteer.nearestTown(query),
    }),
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
    { schema: { summary: "Read the browser map's tile address, if any", response: { 200: TileSource } } },
    async () => ({
      tiles: config.mapTileUrl ? { url: config.mapTileUrl, credit: config.mapTileCredit ?? null } : null,
    }),
  );
}

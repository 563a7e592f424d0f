import { Type } from '@sinclair/typebox';
import { Nullable, coordinates } from './common.js';

const place = { name: Type.String(), ...coordinates, kind: Type.String() };

const Text = Nullable(Type.String());
const hasStreets = Type.Boolean({ description: 'Whether any OpenStreetMap region has been imported' });
const radiusM = Nullable(Type.Integer({ description: "A spot's radius that covers the place's grounds" }));

export const PlaceList = Type.Object({
  places: Type.Array(
    Type.Object({ ...place, area: Type.String(), otherName: Text, street: Text, town: Text, radiusM }),
  ),
  hasStreets,
});
export const NearestPlace = Type.Object({ name: Text });
export const MapLabels = Type.Object({
  towns: Type.Array(Type.Object({ ...place, population: Type.Integer() })),
  nearestTown: Text,
});
export const TileSource = Type.Object({
  tiles: Nullable(Type.Object({ url: Type.String(), credit: Text })),
  hasStreets,
});

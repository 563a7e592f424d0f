import { Type } from '@sinclair/typebox';
import { Nullable, coordinates } from './common.js';

const place = { name: Type.String(), ...coordinates, kind: Type.String() };

export const PlaceList = Type.Object({
  places: Type.Array(Type.Object({ ...place, area: Type.String(), otherName: Nullable(Type.String()) })),
});
export const NearestPlace = Type.Object({ name: Nullable(Type.String()) });
export const MapLabels = Type.Object({
  towns: Type.Array(Type.Object({ ...place, population: Type.Integer() })),
  nearestTown: Nullable(Type.String()),
});
export const TileSource = Type.Object({
  tiles: Nullable(Type.Object({ url: Type.String(), credit: Nullable(Type.String()) })),
});

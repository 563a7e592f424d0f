import { createContext, useContext } from 'react';

export const MapViewContext = createContext(null);

/** The `{zoom, bounds}` at which the surrounding map last came to rest. */
export const useMapView = () => useContext(MapViewContext);

/** What covers what, lowest first. */
export const LAYER = { stamp: 1, spot: 2, entry: 3, member: 4, chosen: 5 };

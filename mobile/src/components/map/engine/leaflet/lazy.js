// Leaflet and the street painter are no part of the first screen, so they come in a file of their own.
import { useEffect } from 'react';
import { create } from 'zustand';
import { useConnection } from '../../../../stores/connection';
import { logFailure } from '../../../../utils/logFailure';

const useEngine = create(() => null);

/** Until the engine has come the map is bare ground. If it could not come, it is asked for again when the network is back. */
export function MapSurface(props) {
  const engine = useEngine();
  const isOffline = useConnection(({ offline }) => offline);
  useEffect(() => {
    if (!engine) import('./index').then((loaded) => useEngine.setState(loaded, true), logFailure('load the map'));
  }, [engine, isOffline]);
  return engine && <engine.MapSurface {...props} />;
}

/** Shapes are only ever drawn inside a surface, so the engine is there. */
const shape = (name) =>
  function Shape(props) {
    const { [name]: Loaded } = useEngine.getState();
    return <Loaded {...props} />;
  };

export const MapCircle = shape('MapCircle');
export const MapLine = shape('MapLine');
export const MapMarker = shape('MapMarker');

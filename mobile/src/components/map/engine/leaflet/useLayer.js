import { createContext, useContext, useLayoutEffect, useState } from 'react';

export const LeafletMap = createContext(null);

/** Makes a Leaflet layer once, and keeps it on the surrounding map while the component is mounted. */
export function useLayer(create) {
  const map = useContext(LeafletMap);
  const [layer] = useState(create);
  useLayoutEffect(() => {
    layer.addTo(map);
    return () => layer.remove();
  }, [layer, map]);
  return layer;
}

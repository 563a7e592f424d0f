// The phone's map engine. index.web.js offers the same four components, with the same props, over Leaflet.
export { MapCircle, MapLine, MapMarker } from './google/shapes';
export { MapSurface } from './google/MapSurface';

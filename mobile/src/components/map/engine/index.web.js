export { MapCircle, MapLine, MapMarker } from './leaflet/shapes';
export { MapSurface } from './leaflet/MapSurface';

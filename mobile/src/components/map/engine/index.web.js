export { MapCircle, MapLine, MapMarker, MapSurface } from './leaflet/lazy';

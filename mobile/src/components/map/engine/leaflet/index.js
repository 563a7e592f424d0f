export { MapSurface } from './MapSurface';
export { MapCircle, MapLine, MapMarker } from './shapes';

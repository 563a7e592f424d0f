import { OWN_FAMILY } from '../answers.js';
import { HOME } from '../walking.js';

export const routes = {
  'GET /places': [OWN_FAMILY, () => ({ query: { q: 'quillf', lat: 35, lng: 139 } })],
  'GET /places/nearest': [OWN_FAMILY, () => ({ query: HOME })],
  'GET /map/labels': [OWN_FAMILY, () => ({ query: { south: 48, west: 2, north: 49, east: 3 } })],
  'GET /map/tiles': [OWN_FAMILY],
  'GET /map/tiles/:z/:x/:y': [OWN_FAMILY, () => ({ params: { z: 14, x: 8186, y: 5447 } })],
};

import meanBy from 'lodash/meanBy';
import Supercluster from 'supercluster';
import { worldSize, ZOOM } from './camera';

const PIN_WIDTH = 88;
const EVERYWHERE = [-180, -90, 180, 90];

/** Groups places whose pins would overlap at this zoom, as `{lat, lng, items}`. Items keep their order. */
export function clusterAt(items, zoom, placeOf) {
  // Supercluster knows only whole zooms, so the fraction goes into the size of its tiles.
  const level = Math.min(Math.floor(zoom), ZOOM.max);
  const options = { radius: PIN_WIDTH, extent: worldSize(zoom - level), minZoom: level, maxZoom: level };
  const index = new Supercluster(options).load(
    items.map(placeOf).map(({ lat, lng }, order) => ({ geometry: { coordinates: [lng, lat] }, properties: { order } })),
  );

  return index.getClusters(EVERYWHERE, level).map((found) => {
    const leaves = found.properties.cluster ? index.getLeaves(found.id, Infinity) : [found];
    const orders = leaves.map(({ properties }) => properties.order).sort((a, b) => a - b);
    const together = orders.map((order) => items[order]);
    const places = together.map(placeOf);
    return { lat: meanBy(places, 'lat'), lng: meanBy(places, 'lng'), items: together };
  });
}

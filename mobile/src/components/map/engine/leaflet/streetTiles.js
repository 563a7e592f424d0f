import { FIRST_ZOOM, LAST_ZOOM } from '@family/rules/places/tiles';
import { leafletLayer } from 'protomaps-leaflet';
import { fetchStreetTile } from '../../../../api/places';
import { labelFont, labelRulesIn, paintRulesIn } from './streetStyle';

// The layer's own requests carry no token, so it is given the one method of a tile archive that it calls.
const signedInSource = {
  async getZxy(z, x, y, signal) {
    // The layer keeps quiet only about the browser's own error for a cancelled request.
    const data = await fetchStreetTile({ z, x, y }, signal).finally(() => signal.throwIfAborted());
    return data && { data };
  },
};

/** The imported regions' streets, which cover the grid wherever there are any. */
export const streetTiles = (colors) =>
  leafletLayer({
    url: signedInSource,
    minZoom: FIRST_ZOOM + 1,
    maxDataZoom: LAST_ZOOM,
    zIndex: 2,
    updateWhenZooming: false,
    updateWhenIdle: false,
    devicePixelRatio: Math.min(Math.ceil(window.devicePixelRatio), 2),
    className: 'street-tiles',
    paintRules: paintRulesIn(colors),
    labelRules: labelRulesIn(colors),
    tasks: [document.fonts.load(labelFont(10))],
  });

import L from 'leaflet';
import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { useTheme } from 'styled-components/native';
import { mapColorsIn } from '../../../../theme/mapColors';
import { boxAt, declutter, widthOfText } from '../../declutter';
import { useMapView } from '../../mapView';
import { MapMarker } from './shapes';
import { useClearNames } from './useClearNames';
import { useLayer } from './useLayer';

const LARGE_POPULATION = 200_000;
const MOST_NAMES = 40;
const GLOW = { fromZoom: 7, metresPerRootOfPeople: 12, smallestM: 500, largestM: 9000 };

const keyOf = ({ lat, lng, name }) => `${lat} ${lng} ${name}`;
const isLarge = ({ population }) => population >= LARGE_POPULATION;
const sizeOf = (town) => ({ width: widthOfText(town.name) + (isLarge(town) ? 84 : 48), height: 54 });

function glowPicture(color) {
  const stops = [0.3, 0.2, 0.08, 0.02, 0].map(
    (opacity, index) => `<stop offset="${index / 4}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 2"><radialGradient id="g">${stops.join('')}</radialGradient><circle cx="1" cy="1" r="1" fill="url(#g)"/></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** A soft light over a town, as wide as its population suggests. */
function Glow({ town, color, opacity }) {
  const glow = useLayer(() => {
    const radiusM = clamp(GLOW.metresPerRootOfPeople * Math.sqrt(town.population), GLOW.smallestM, GLOW.largestM);
    return L.imageOverlay(glowPicture(color), L.latLng(town).toBounds(2 * radiusM), { pane: 'tilePane', zIndex: 0 });
  });
  useEffect(() => void glow.setOpacity(opacity), [glow, opacity]);
  return null;
}

export function Towns({ towns }) {
  const { zoom } = useMapView();
  const { builtUp } = mapColorsIn(useTheme());
  const lit = zoom < GLOW.fromZoom ? [] : towns.filter(({ kind }) => kind === 'town');
  // Close up, the lights of a city overlap and would wash out the whole map.
  const opacity = clamp(1 - (zoom - 10) * 0.17, 0.35, 1);
  useClearNames();
  return (
    <>
      {lit.map((town) => (
        <Glow key={`${keyOf(town)} ${builtUp}`} town={town} color={builtUp} opacity={opacity} />
      ))}
      {declutter(towns, (town) => boxAt(town, zoom, sizeOf(town)), { most: MOST_NAMES }).map((town) => (
        <MapMarker key={keyOf(town)} place={town} anchorY={0.5} layer={0}>
          <span className={isLarge(town) ? 'town-name large' : 'town-name'}>{town.name}</span>
        </MapMarker>
      ))}
    </>
  );
}

import L from 'leaflet';
import clamp from 'lodash/clamp';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useMapLabels, useMapSource } from '../../../../api/places';
import { useConnection } from '../../../../stores/connection';
import { mapColorsIn } from '../../../../theme/mapColors';
import { useMapView } from '../../mapView';
import { groundTiles } from './groundTiles';
import { streetTiles } from './streetTiles';
import { Towns } from './Towns';
import { useLayer } from './useLayer';

const TOWN_SIZED_FROM_ZOOM = 13;

/** The view, widened to whole tiles so that a small move asks the server nothing new. */
function snappedBounds({ zoom, bounds }) {
  const step = 360 / 2 ** Math.min(Math.floor(zoom) + 1, 15);
  const snap = (degrees, round, limit) => clamp(round(degrees / step) * step, -limit, limit);
  return {
    south: snap(bounds.south, Math.floor, 90),
    west: snap(bounds.west, Math.floor, 180),
    north: snap(bounds.north, Math.ceil, 90),
    east: snap(bounds.east, Math.ceil, 180),
  };
}

function TileLayer({ create }) {
  useLayer(create);
  return null;
}

/** Tiles that failed while there was no network are asked for again once there is. */
function Streets({ theme }) {
  const [reconnections, setReconnections] = useState(0);
  useEffect(
    () =>
      useConnection.subscribe(
        (now, before) => before.offline && !now.offline && setReconnections((count) => count + 1),
      ),
    [],
  );
  return <TileLayer key={`${theme.isDark} ${reconnections}`} create={() => streetTiles(mapColorsIn(theme))} />;
}

function OwnMap({ still, hasStreets }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const view = useMapView();
  const { towns = [], nearestTown } = useMapLabels(snappedBounds(view)) ?? {};
  // Close up there may be no name in sight.
  const isNamed = nearestTown && !still && !hasStreets && view.zoom >= TOWN_SIZED_FROM_ZOOM;
  return (
    <>
      <TileLayer key={theme.isDark} create={() => groundTiles(mapColorsIn(theme))} />
      {hasStreets && <Streets theme={theme} />}
      <Towns towns={towns} />
      <div className="map-credit">
        {isNamed && `${t('map.near', { town: nearestTown })} · `}
        {t(hasStreets ? 'places.credit.mapWithStreets' : 'places.credit.map')}
      </div>
    </>
  );
}

/** What lies under everything else: the operator's tiles if there are any, else a map that needs no outside host. */
export const Basemap = memo(function Basemap({ still }) {
  const { tiles, hasStreets } = useMapSource();
  if (!tiles) return <OwnMap still={still} hasStreets={hasStreets} />;
  return (
    <>
      {/* Public tile servers refuse requests that do not say which site they come from. */}
      <TileLayer key={tiles.url} create={() => L.tileLayer(tiles.url, { referrerPolicy: 'strict-origin' })} />
      {tiles.credit && <div className="map-credit">{tiles.credit}</div>}
    </>
  );
});

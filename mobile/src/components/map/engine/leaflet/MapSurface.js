import 'leaflet/dist/leaflet.css';
import './map.css';
import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from '../../../gestures';
import { useTheme } from 'styled-components/native';
import { font } from '../../../../theme';
import { mapColorsIn } from '../../../../theme/mapColors';
import { usesMiles } from '../../../../utils/distance';
import { ZOOM } from '../../camera';
import { Basemap } from './Basemap';
import { LeafletMap } from './useLayer';

const MOVING_HANDLERS = ['dragging', 'touchZoom', 'doubleClickZoom', 'scrollWheelZoom', 'boxZoom', 'keyboard'];
// The app's own moves raise no `movestart`, so every one that is raised is the user's.
const UNANNOUNCED = { pan: { noMoveStart: true }, zoom: { noMoveStart: true } };

function createMap(element, { camera, still, t }) {
  const map = L.map(element, {
    center: camera,
    zoom: camera.zoom,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    zoomSnap: ZOOM.step,
    zoomControl: false,
    attributionControl: false,
    // The frame can change while the window does not, so it says when to measure.
    trackResize: false,
    worldCopyJump: true,
    renderer: L.svg({ padding: 0.5 }),
    ...Object.fromEntries(MOVING_HANDLERS.map((handler) => [handler, !still])),
  });
  if (still) return map;
  // Leaflet ignores a drag or a pinch that starts during a zoom, so a touch first brings the zoom to its end.
  element.addEventListener('pointerdown', () => map._onZoomTransitionEnd(), { capture: true });
  L.control.scale({ metric: !usesMiles, imperial: usesMiles, maxWidth: 90 }).addTo(map);
  L.control.zoom({ position: 'topright', zoomInTitle: t('map.zoomIn'), zoomOutTitle: t('map.zoomOut') }).addTo(map);
  return map;
}

function cssVariables(theme, inset) {
  const { land, placeName, builtUp } = mapColorsIn(theme);
  return {
    '--land': land,
    '--place-name': placeName,
    '--built-up': builtUp,
    '--control': theme.color.frost,
    '--control-edge': theme.color.hairline,
    '--control-ink': theme.color.ink,
    '--font': font.medium,
    '--inset-top': `${inset.top}px`,
    '--inset-bottom': `${inset.bottom}px`,
  };
}

const isOnButton = ({ target }) => Boolean(target.closest('button.map-marker'));

export function MapSurface({ label, camera, frame, still, onPress, onGesture, onRest, children }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const element = useRef(null);
  const [map, setMap] = useState(null);

  const create = useEffectEvent(() => createMap(element.current, { camera, still, t }));
  const press = useEffectEvent(({ latlng, originalEvent }) => {
    const { lat, lng } = latlng.wrap();
    if (!isOnButton(originalEvent)) onPress?.({ lat, lng });
  });
  const rest = useEffectEvent(({ target }) => onRest({ ...target.getCenter(), zoom: target.getZoom() }));
  const takeOver = useEffectEvent(() => onGesture());

  useEffect(() => {
    const created = create();
    created.on('click', (event) => press(event));
    created.on('movestart', () => takeOver());
    created.on('moveend', (event) => rest(event));
    created.whenReady(() => setMap(created));
    return () => {
      // A zoom that is under way ends on a timer, which would otherwise touch the removed map.
      created._animatingZoom = false;
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, frame.width, frame.height]);

  useEffect(() => {
    if (!map) return undefined;
    const aim = () =>
      map.setView(camera, camera.zoom, { ...UNANNOUNCED, animate: isMotionReduced ? false : undefined });
    // Leaflet ignores a new view while it is zooming.
    if (map._animatingZoom) map.once('moveend', aim);
    else aim();
    return () => map.off('moveend', aim);
  }, [map, camera, isMotionReduced]);

  return (
    <div className="map-surface" style={cssVariables(theme, frame.inset)}>
      <div ref={element} role="group" aria-label={label} />
      <div className="map-clear-part" />
      {map && (
        <LeafletMap value={map}>
          <Basemap still={still} />
          {children}
        </LeafletMap>
      )}
    </div>
  );
}

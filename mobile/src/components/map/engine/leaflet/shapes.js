import L from 'leaflet';
import { memo, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useLayer } from './useLayer';

const PASSIVE = { interactive: false, keyboard: false };
const LAYER_HEIGHT = 10_000;

/** React renders the children into the marker's element, so names stay text. */
export function MapMarker({ place: { lat, lng }, label, anchorY = 1, layer, onPress, testID, children }) {
  const [element] = useState(() => document.createElement('div'));
  const marker = useLayer(() =>
    L.marker([lat, lng], { ...PASSIVE, icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }) }),
  );
  useLayoutEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(layer * LAYER_HEIGHT);
  }, [marker, lat, lng, layer]);

  const shared = {
    className: 'map-marker',
    'data-testid': testID,
    // A button may be taller than what it shows, which must still touch the place.
    style: { transform: `translate(-50%, ${-100 * anchorY}%)`, alignItems: anchorY > 0.5 ? 'flex-end' : 'flex-start' },
    children: <div aria-hidden>{children}</div>,
  };
  return createPortal(
    onPress ? (
      <button type="button" title={label} onClick={() => onPress()} {...shared} />
    ) : (
      <div role={label && 'img'} aria-label={label} aria-hidden={!label} {...shared} />
    ),
    element,
  );
}

function useTestId(path, testID) {
  useLayoutEffect(() => {
    if (testID) path.getElement().setAttribute('data-testid', testID);
  }, [path, testID]);
}

export function MapCircle({ place: { lat, lng }, radiusM, fill, outline, outlineWidth = 1, testID }) {
  const circle = useLayer(() => L.circle([lat, lng], { ...PASSIVE, radius: radiusM, fillOpacity: 1 }));
  useTestId(circle, testID);
  useLayoutEffect(() => {
    circle.setLatLng([lat, lng]).setRadius(radiusM).setStyle({ fillColor: fill, color: outline, weight: outlineWidth });
  }, [circle, lat, lng, radiusM, fill, outline, outlineWidth]);
  return null;
}

export const MapLine = memo(function MapLine({ points, color, width, isBeneath, testID }) {
  const line = useLayer(() => L.polyline([], PASSIVE));
  useTestId(line, testID);
  useLayoutEffect(() => {
    if (isBeneath) line.bringToBack();
  }, [line, isBeneath]);
  useLayoutEffect(() => {
    line.setStyle({ color, weight: width });
  }, [line, color, width]);
  useLayoutEffect(() => {
    line.setLatLngs(points);
  }, [line, points]);
  return null;
});

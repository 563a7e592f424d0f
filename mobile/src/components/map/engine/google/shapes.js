import { createContext, memo, useContext, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { useTheme } from 'styled-components/native';

const SETTLE_MS = 400;
// Android takes a circle's outline in pixels, though it takes a line's width in points.
const OUTLINE_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

/**
 * How many times the map has become ready. Android does so again on each return to view, and then redraws every circle
 * and line from its first options. So each is made anew, with this as its key.
 */
export const TimesReady = createContext(0);

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

/**
 * Shows its children at a place. `anchorY` is the point of them, from 0 at the top to 1 at the foot, that stands on it.
 * `look` must change whenever the children's appearance does, unless `label` does too.
 */
export function MapMarker({ place, label, look, anchorY = 1, layer, onPress, testID, children }) {
  const marker = useRef(null);
  // Google draws a picture of the children. Taking one for every frame drains the battery, so it stops once they settle.
  const appearance = `${label} ${look} ${layer} ${useTheme().isDark}`;
  const [settled, setSettled] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      marker.current.redraw();
      setSettled(appearance);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [appearance]);

  return (
    <Marker
      // Android reads `zIndex` only when a marker is made.
      key={layer}
      ref={marker}
      testID={testID}
      accessibilityLabel={label}
      coordinate={toCoordinate(place)}
      anchor={{ x: 0.5, y: anchorY }}
      zIndex={layer}
      tracksViewChanges={settled !== appearance}
      tappable={Boolean(onPress)}
      onPress={onPress && (() => onPress())}
    >
      {/* The picture ends at this view's edges, so shadows need room inside it. */}
      <View collapsable={false} style={{ paddingHorizontal: 6 }}>
        {children}
      </View>
    </Marker>
  );
}

export function MapCircle({ place, radiusM, fill, outline, outlineWidth = 1, testID }) {
  return (
    <Circle
      key={useContext(TimesReady)}
      testID={testID}
      center={toCoordinate(place)}
      radius={radiusM}
      fillColor={fill}
      strokeColor={outline}
      strokeWidth={outlineWidth * OUTLINE_SCALE}
    />
  );
}

/** A line that `isBeneath` lies under all others, as their outline. */
export const MapLine = memo(function MapLine({ points, color, width, isBeneath, testID }) {
  return (
    <Polyline
      key={useContext(TimesReady)}
      testID={testID}
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={isBeneath ? 1 : 2}
    />
  );
});

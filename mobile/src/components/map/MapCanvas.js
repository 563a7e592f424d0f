import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { mapColorsIn } from '../../theme/mapColors';
import { viewThrough } from './camera';
import { MapSurface } from './engine';
import { MapViewContext } from './mapView';
import { useCamera } from './useCamera';

function MeasuredMap({ places, focusKey, maxZoom = 16, frame, children, ...surface }) {
  const { camera, letGo } = useCamera({ places, focusKey, frame, maxZoom });
  const [view, setView] = useState(() => viewThrough(camera, frame));
  return (
    <MapViewContext value={view}>
      <MapSurface
        camera={camera}
        frame={frame}
        onGesture={letGo}
        onRest={(resting) => setView(viewThrough(resting, frame))}
        {...surface}
      >
        {children}
      </MapSurface>
    </MapViewContext>
  );
}

/**
 * The app's one map: Google's on a phone, Leaflet in a browser. Its children are MapMarker, MapCircle and MapLine from
 * `./engine`, or layers made of them.
 *
 * It frames `places` (each `{lat, lng, radiusM?}`) no closer than `maxZoom`, and keeps them in view until the user moves
 * it. A new `focusKey` frames them again. `inset` is how much of its `top` and `bottom` other things cover. `onPress`
 * gets the `{lat, lng}` of a tap, and a `still` map takes no touches at all.
 */
export function MapCanvas({ inset, style, ...props }) {
  const theme = useTheme();
  const [size, setSize] = useState(null);
  // Places cannot be fitted into a frame with no size.
  const measure = ({ width, height }) => width > 0 && height > 0 && setSize({ width, height });

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}
      style={[
        { overflow: 'hidden', backgroundColor: mapColorsIn(theme).land },
        props.still && { pointerEvents: 'none' },
        style,
      ]}
    >
      {size && <MeasuredMap frame={{ ...size, inset: { top: 0, bottom: 0, ...inset } }} {...props} />}
    </View>
  );
}

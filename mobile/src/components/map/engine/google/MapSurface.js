import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'styled-components/native';
import { space } from '../../../../theme';
import { mapColorsIn } from '../../../../theme/mapColors';
import { Icon } from '../../../content/Icon';
import { Txt } from '../../../content/Txt';
import { panDown, worldSize, ZOOM } from '../../camera';
import { TimesReady } from './shapes';

const MOVE_MS = 450;

function styleRules({ land, sea, frontier, road, park, placeName }) {
  const paint = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
  return [
    paint('all', 'geometry', land),
    paint('all', 'labels.text.fill', placeName),
    paint('all', 'labels.text.stroke', land),
    paint('administrative', 'geometry.stroke', frontier),
    paint('poi.park', 'geometry', park),
    paint('road', 'geometry', road),
    paint('transit.line', 'geometry', frontier),
    paint('water', 'geometry', sea),
    // Google's coloured icons would compete with the members'.
    { featureType: 'all', elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
  ];
}

/** Google aims at the middle of what the padding leaves, and Android throws on a camera without pitch and heading. */
function toGoogleCamera(camera, inset) {
  const { lat, lng } = panDown(camera, (inset.top - inset.bottom) / 2);
  return { center: { latitude: lat, longitude: lng }, zoom: camera.zoom, pitch: 0, heading: 0 };
}

/** A region is the box around what is visible, which leaves out the padding. */
function cameraOver({ latitude, longitude, longitudeDelta }, { width, inset }) {
  const degrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = Math.log2((width * 360) / degrees / worldSize(0));
  return panDown({ lat: latitude, lng: longitude, zoom }, (inset.bottom - inset.top) / 2);
}

function GoogleMap({ label, camera, frame, still, onPress, onGesture, onRest, children }) {
  const theme = useTheme();
  const map = useRef(null);
  const [timesReady, setTimesReady] = useState(0);
  const isReady = timesReady > 0;
  const { top, bottom } = frame.inset;
  const [firstCamera] = useState(() => toGoogleCamera(camera, frame.inset));

  useEffect(() => {
    if (isReady) map.current.animateCamera(toGoogleCamera(camera, { top, bottom }), { duration: MOVE_MS });
    // New padding alone must not undo what the user has moved.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [camera, isReady]);

  // A tap on a marker bubbles up to the map.
  const press = ({ action, coordinate }) =>
    action !== 'marker-press' && onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialCamera={firstCamera}
      customMapStyle={styleRules(mapColorsIn(theme))}
      // Google's logo must stay visible. Android puts off padding that comes before its map is ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      maxZoomLevel={ZOOM.max}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setTimesReady((times) => times + 1)}
      onPress={({ nativeEvent }) => press(nativeEvent)}
      onPoiClick={({ nativeEvent }) => press(nativeEvent)}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onGesture()}
      onRegionChangeComplete={(region) => region.longitudeDelta !== 0 && onRest(cameraOver(region, frame))}
    >
      <TimesReady value={timesReady}>{children}</TimesReady>
    </MapView>
  );
}

function NoKey({ still, frame }) {
  const { t } = useTranslation();
  const room = { paddingTop: frame.inset.top, paddingBottom: frame.inset.bottom, paddingHorizontal: space.xlarge };
  return (
    <View
      style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent: 'center', gap: space.xsmall }, room]}
    >
      <Icon name="map-outline" size={28} tone="soft" />
      <Txt variant="strong" align="center">
        {t('map.noKey.title')}
      </Txt>
      {!still && (
        <Txt variant="caption" tone="soft" align="center">
          {t('map.noKey.message')}
        </Txt>
      )}
    </View>
  );
}

/** Google's map crashes an app that was built without a key, so such a build never mounts it. */
export function MapSurface(props) {
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS];
  return hasKey ? <GoogleMap {...props} /> : <NoKey {...props} />;
}

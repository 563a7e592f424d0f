import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { useSpots } from '../../api/spots';
import { corner } from '../../theme';
import { SpotCircles } from './layers/SpotLayer';
import { MapCanvas } from './MapCanvas';
import { PlacePin } from './pins/PlacePin';

// Far enough out to show a neighbouring town or spot.
const PREVIEW_ZOOM = 13;

/** A small map of one `{name, lat, lng}` that takes no touches. Its pin may wear a member's `color`. */
export function PlacePreview({ place, color, height = 150, style }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { spots } = useSpots();
  return (
    <MapCanvas
      still
      label={t('map.previewOf', { name: place.name })}
      places={[place]}
      focusKey={`${place.lat} ${place.lng}`}
      maxZoom={PREVIEW_ZOOM}
      style={[{ height, borderRadius: corner.control, borderWidth: 1, borderColor: theme.color.hairline }, style]}
    >
      {/* A spot's name beside the pin would read as the name of the place. */}
      <SpotCircles spots={spots} faint />
      <PlacePin place={place} color={color} icon="location" />
    </MapCanvas>
  );
}

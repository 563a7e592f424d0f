import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner } from '../../../theme';
import { Icon } from '../../content/Icon';
import { MapMarker } from '../engine';
import { LAYER } from '../mapView';
import { shadowIn, Tip, Upright } from './parts';

/** A pin on a chosen place, in a member's `color` or the accent. */
export function PlacePin({ place, label, color, icon = 'flag' }) {
  const theme = useTheme();
  const { fill, onFill } = color ? theme.memberShades(color) : theme.tones.accent;
  return (
    <MapMarker testID="place-pin" place={place} label={label} look={fill} layer={LAYER.chosen}>
      <Upright>
        <View style={{ padding: 9, borderRadius: corner.round, backgroundColor: fill, boxShadow: shadowIn(theme) }}>
          <Icon name={icon} size={16} color={onFill} style={{ width: 16, height: 16, lineHeight: 16 }} />
        </View>
        <Tip $color={fill} />
      </Upright>
    </MapMarker>
  );
}

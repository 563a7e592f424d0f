import clamp from 'lodash/clamp';
import { View } from 'react-native';
import { corner, withAlpha } from '../../theme';

/** A bar filled to a `share` from 0 to 1. Screen readers skip it, so give the figure beside it. */
export function Meter({ share, color, thickness = 8, style }) {
  const shape = { height: thickness, borderRadius: corner.round };
  return (
    <View aria-hidden style={[shape, { backgroundColor: withAlpha(color, 0.25), overflow: 'hidden' }, style]}>
      <View style={[shape, { width: `${clamp(share, 0, 1) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

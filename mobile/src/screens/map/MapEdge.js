import { LinearGradient } from 'expo-linear-gradient';
import { useTheme } from 'styled-components/native';
import { withAlpha } from '../../theme';
import { mapColorsIn } from '../../theme/mapColors';

/** Fades the map out under the controls at its "top" or "bottom" `side`, so that pins there do not mix with them. */
export function MapEdge({ side, height }) {
  const { land } = mapColorsIn(useTheme());
  const inwards = [0.95, 0.8, 0].map((opacity) => withAlpha(land, opacity));
  return (
    <LinearGradient
      colors={side === 'top' ? inwards : inwards.reverse()}
      style={{ position: 'absolute', left: 0, right: 0, [side]: 0, height, pointerEvents: 'none' }}
    />
  );
}

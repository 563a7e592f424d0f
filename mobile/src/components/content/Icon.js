import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from 'styled-components/native';
import { inkOf } from './Txt';

/** An Ionicons glyph, in a `tone` as for Txt or in any `color`. Screen readers skip it: label its control instead. */
export function Icon({ name, size = 20, tone, color, style }) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkOf(theme, tone)} style={style} />;
}

import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner, space } from '../theme';
import { Tappable } from './Tappable';

/** A frosted card. It wears a member's `color` if given one, and is a button if given `onPress`. */
export function Card({ color, padded = true, style, ...props }) {
  const theme = useTheme();
  const shades = color && theme.memberShades(color);
  const Frame = props.onPress ? Tappable : View;
  const look = {
    backgroundColor: shades ? shades.wash : theme.color.frost,
    borderColor: shades ? shades.edge : theme.color.hairline,
    borderWidth: 1,
    borderRadius: corner.card,
    boxShadow: theme.glow.soft,
    ...(padded ? { padding: space.base, gap: space.snug } : { overflow: 'hidden' }),
  };
  return <Frame style={[look, style]} {...props} />;
}

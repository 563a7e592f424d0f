import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { corner, space, withAlpha } from '../../theme';
import { Tappable } from '../controls/Tappable';

/** It fades out, because a card that is red or amber all over would pass for a warning. */
function Tint({ color }) {
  return (
    <LinearGradient
      colors={[color, withAlpha(color, 0)]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 0.7, y: 0.5 }}
      style={[StyleSheet.absoluteFill, { borderRadius: corner.pane - 1, pointerEvents: 'none' }]}
    />
  );
}

/** A frosted card. It wears a member's `color` if given one, and is a button if given `onPress`. */
export function Pane({ color, padded = true, style, children, ...props }) {
  const theme = useTheme();
  const shades = color && theme.memberShades(color);
  const Frame = props.onPress ? Tappable : View;
  const look = {
    backgroundColor: theme.color.frost,
    borderColor: shades ? shades.edge : theme.color.hairline,
    borderWidth: 1,
    borderRadius: corner.pane,
    boxShadow: theme.lift.soft,
    ...(padded ? { padding: space.large, gap: space.medium } : { overflow: 'hidden' }),
  };
  return (
    <Frame style={[look, style]} {...props}>
      {shades && <Tint color={shades.tint} />}
      {children}
    </Frame>
  );
}

import { Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Tappable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}

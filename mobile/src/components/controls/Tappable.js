import { Platform, Pressable } from 'react-native';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

// In a browser, Pressable takes Space only for a plain button, though people expect it of these too.
const TOGGLES = Platform.OS === 'web' ? ['checkbox', 'radio', 'switch', 'tab'] : [];

const pressOnSpace = (event) => {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
};

/** The base of everything that can be tapped: a button that shows when it is pressed or disabled. */
export function Tappable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={TOGGLES.includes(props.role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}

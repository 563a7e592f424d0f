import { Platform, Pressable } from 'react-native';
import { acceptTap } from '../../device/taps';

const PRESSED = { opacity: 0.65 };
const DISABLED = { opacity: 0.45 };

// In a browser, Pressable takes Space only for a plain button, though people expect it of these too.
const TOGGLES = Platform.OS === 'web' ? ['checkbox', 'radio', 'switch', 'tab'] : [];

const pressOnSpace = (event) => {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.target.click();
};

/**
 * The base of everything that can be tapped: a button that shows when it is pressed or disabled. A double tap counts
 * once, unless the control is `repeatable`, as one that turns a page or zooms is.
 */
export function Tappable({ style, disabled, repeatable, onPress, ...props }) {
  const press = (event) => (repeatable || acceptTap(event) ? onPress(event) : undefined);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress ? press : undefined}
      onKeyDown={TOGGLES.includes(props.role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}

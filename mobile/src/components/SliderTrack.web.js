import { useTheme } from 'styled-components/native';
import { TARGET } from '../theme';

/** The library's browser slider ignores the keyboard; the browser's own does not. */
export function SliderTrack({ label, valueText, onChange, ...range }) {
  const { color, isDark } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: TARGET, margin: 0, accentColor: color.accent, colorScheme: isDark ? 'dark' : 'light' }}
      {...range}
    />
  );
}

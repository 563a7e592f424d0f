import { useTheme } from 'styled-components/native';
import { TARGET } from '../../theme';

/** The library's browser slider ignores the keyboard; the browser's own does not. */
export function SliderTrack({ label, valueText, onChange, ...range }) {
  const { color, tones } = useTheme();
  const filled = (100 * (range.value - range.min)) / (range.max - range.min);
  const track = `linear-gradient(90deg, ${color.accent} ${filled}%, ${color.track} 0) center / 100% 4px no-repeat`;
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: TARGET, margin: 0, appearance: 'none', accentColor: tones.accent.ink, background: track }}
      {...range}
    />
  );
}

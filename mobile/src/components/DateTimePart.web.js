import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { corner, font, space } from '../theme';
import { ControlWell } from './ControlWell';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// An input's value has Western digits in every locale.
const PLAIN = { locale: 'en-US' };

const INPUT = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 50,
  padding: `0 ${space.hair}px 0 ${space.snug}px`,
  border: 0,
  borderRadius: corner.control,
  outlineOffset: -2,
  background: 'none',
  fontFamily: font.regular,
  fontSize: 16,
};

export function DateTimePart({ mode, label, value, min, invalid, onPick, style }) {
  const { isDark, color } = useTheme();
  // A half-typed date reads as empty, and writing the last whole one back would undo the typing.
  const [isHalfTyped, setHalfTyped] = useState(false);

  function read({ target }) {
    const picked = DateTime.fromFormat(target.value, FORMATS[mode], PLAIN);
    setHalfTyped(!picked.isValid);
    if (picked.isValid) onPick(picked);
  }

  return (
    <ControlWell $invalid={invalid} style={style}>
      <input
        type={mode}
        required
        aria-label={label}
        aria-invalid={invalid}
        value={isHalfTyped ? '' : value.toFormat(FORMATS[mode], PLAIN)}
        min={min?.toISODate()}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={read}
        onBlur={() => setHalfTyped(false)}
        style={{ ...INPUT, color: color.ink, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </ControlWell>
  );
}

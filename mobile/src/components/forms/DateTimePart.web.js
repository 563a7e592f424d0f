import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { corner, font, space, useTextScale } from '../../theme';
import { ControlWell } from '../controls/ControlWell';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// An input's value has Western digits in every locale.
const PLAIN = { locale: 'en-US' };

const INPUT = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 50,
  padding: `0 ${space.xsmall}px 0 ${space.medium}px`,
  border: 0,
  borderRadius: corner.control,
  outlineOffset: -2,
  background: 'none',
  fontFamily: font.regular,
};

export function DateTimePart({ mode, label, value, min, invalid, onPick, style }) {
  const { isDark, color } = useTheme();
  const fontSize = 16 * useTextScale();
  // A half-typed date reads as empty or as the year 0002, and writing the last whole one back would undo the typing.
  const [halfTyped, setHalfTyped] = useState(null);

  function read({ target }) {
    const picked = DateTime.fromFormat(target.value, FORMATS[mode], PLAIN);
    const isWhole = picked.year >= 1000;
    setHalfTyped(isWhole ? null : target.value);
    if (isWhole) onPick(picked);
  }

  return (
    <ControlWell $invalid={invalid} style={style}>
      <input
        type={mode}
        required
        aria-label={label}
        aria-invalid={invalid}
        value={halfTyped ?? value.toFormat(FORMATS[mode], PLAIN)}
        min={min?.toISODate()}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={read}
        onBlur={() => setHalfTyped(null)}
        style={{ ...INPUT, fontSize, color: color.ink, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </ControlWell>
  );
}

import { Text } from 'react-native';
import { useTheme } from 'styled-components/native';
import { font, growingText } from '../../theme';

const VARIANTS = {
  display: { fontFamily: font.extrabold, fontSize: 34, lineHeight: 39, letterSpacing: -1 },
  title: { fontFamily: font.extrabold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subtitle: { fontFamily: font.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: font.extrabold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: font.semibold, fontSize: 11, lineHeight: 14 },
  label: { fontFamily: font.semibold, fontSize: 11, lineHeight: 16, letterSpacing: 1.1, textTransform: 'uppercase' },
};

// Large type grows less, as in the phones' own styles, so that a word still fits on a line.
const MAX_SCALES = { display: 1.2, title: 1.4, subtitle: 1.5, heading: 1.8 };

// Without this, a browser lets one long word push the text out of its row.
const BREAKABLE = { minWidth: 0 };

export function inkOf({ color, tones }, tone) {
  return { soft: color.inkSoft, onAccent: color.onAccent }[tone] ?? tones[tone]?.ink ?? color.ink;
}

/** `tone` is "soft", "accent", "good", "caution", "danger" or "onAccent"; `weight` is a key of the theme's `font`. */
export function Txt({ variant = 'body', tone, color, weight, align, style, maxFontSizeMultiplier, ...props }) {
  const theme = useTheme();
  const own = { color: color ?? inkOf(theme, tone), textAlign: align, ...(weight && { fontFamily: font[weight] }) };
  return (
    <Text
      {...growingText([BREAKABLE, VARIANTS[variant], own, style], maxFontSizeMultiplier ?? MAX_SCALES[variant])}
      {...props}
    />
  );
}

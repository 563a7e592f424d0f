import { ACCENT_COLORS } from '@family/rules/accounts/palette';
import memoize from 'lodash/memoize';
import { corner, font, space } from './scales';
import { shadesOf } from './shades';

export { CLIPPED } from './clipped';
export { COLUMN_WIDTH, corner, font, NARROW_WINDOW, space, TARGET } from './scales';
export { withAlpha } from './shades';
export { growingText, useTextScale } from './textSize';

function themeFrom({ isDark, ...grounds }) {
  const shades = memoize((color) => shadesOf(color, { isDark, ...grounds }));
  const tones = {
    accent: shades(ACCENT_COLORS[0]),
    good: shades('#10B981'),
    caution: shades('#F59E0B'),
    danger: shades('#EF4444'),
    neutral: shades(grounds.inkSoft),
  };
  return {
    isDark,
    color: {
      ...grounds,
      accent: tones.accent.fill,
      onAccent: '#FFFFFF',
      alertDot: '#DC2626',
      scrim: 'rgba(2, 6, 23, 0.66)',
    },
    tones,
    /** Someone who has left the family has no colour, and is drawn in grey. */
    memberShades: (color) => (color ? shades(color) : tones.neutral),
    accentGradient: ACCENT_COLORS,
    /** Values for the `boxShadow` style. */
    lift: {
      soft: `0 4px 16px rgba(124, 58, 237, ${isDark ? 0.1 : 0.07})`,
      strong: `0 8px 24px rgba(124, 58, 237, ${isDark ? 0.35 : 0.22})`,
    },
    space,
    corner,
    font,
  };
}

export const themes = {
  dark: themeFrom({
    isDark: true,
    page: '#0F172A',
    pageWash: '#1E1040',
    pane: '#1E293B',
    sheet: '#141C31',
    tabFrost: 'rgba(11, 15, 30, 0.86)',
    frost: 'rgba(30, 41, 59, 0.78)',
    well: 'rgba(255, 255, 255, 0.06)',
    hairline: 'rgba(255, 255, 255, 0.1)',
    track: '#526078',
    ink: '#FFFFFF',
    inkSoft: '#94A3B8',
  }),
  light: themeFrom({
    isDark: false,
    page: '#F8FAFC',
    pageWash: '#F5F3FF',
    pane: '#FFFFFF',
    sheet: '#F8FAFC',
    tabFrost: 'rgba(255, 255, 255, 0.86)',
    frost: 'rgba(255, 255, 255, 0.92)',
    well: 'rgba(124, 58, 237, 0.05)',
    hairline: 'rgba(15, 23, 42, 0.1)',
    track: '#8A97AB',
    ink: '#0F172A',
    // A step darker than slate 500, which falls short of 4.5:1 on tinted grounds.
    inkSoft: '#58677D',
  }),
};

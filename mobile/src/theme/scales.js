export const space = { xsmall: 4, small: 8, medium: 12, large: 16, xlarge: 24, xxlarge: 32 };

export const corner = { small: 10, control: 14, pane: 18, large: 24, sheet: 28, round: 999 };

export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
};

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** In a wider window the app stands in a centred column. */
export const COLUMN_WIDTH = 560;

/** Pictures shrink in a window narrower than this, to leave room for words. */
export const NARROW_WINDOW = 360;

/** Text follows the user's text size up to this many times its usual size. */
export const MAX_TEXT_SCALE = 2;

/**
 * The members' colours, in the order they are offered. Most families use only the first six, so those also stay apart
 * under protanopia, deuteranopia and tritanopia. palette.test.js measures any change.
 */
export const NAMED_COLORS = {
  tomato: '#FF4F25',
  sky: '#24CCFF',
  sunflower: '#FFD734',
  jade: '#1A9F6D',
  blossom: '#FF9DB3',
  orchid: '#CB50BB',
  lime: '#8CD137',
  tangerine: '#FF9B30',
  mint: '#8EF0CF',
  lavender: '#B49DFF',
  toffee: '#B57A3F',
  pebble: '#8693A7',
};

export const MEMBER_COLORS = Object.values(NAMED_COLORS);

/** The two ends of the gradient that belongs to controls. No member's colour may be mistaken for it. */
export const ACCENT_COLORS = ['#7C3AED', '#3B82F6'];

import Color from 'color';

const TEXT_CONTRAST = 4.5;
const NAVY = '#0F172A';

export const withAlpha = (color, alpha) => Color(color).alpha(alpha).rgb().string();

/** The nearest shade of a colour, with the same hue, that can be read on every one of the grounds. */
function readableOn(grounds, color, isDark) {
  const isReadable = (shade) => grounds.every((ground) => Color(shade.hex()).contrast(Color(ground)) >= TEXT_CONTRAST);
  let shade = Color(color);
  while (!isReadable(shade)) shade = shade.mix(Color(isDark ? 'white' : 'black'), 0.03);
  return shade.hex();
}

/**
 * Everything that a theme makes of one colour:
 * `fill` for dots, bars and markers, with `onFill` as the text on it; `wash` for a tinted ground, with `edge` as its
 * outline; and `ink` for text on the page, on a card or on the wash.
 */
export function shadesOf(color, { isDark, card, page, pageWash }) {
  const wash = Color(card)
    .mix(Color(color), isDark ? 0.16 : 0.12)
    .hex();
  return {
    fill: color,
    onFill: Color(color).contrast(Color(NAVY)) >= TEXT_CONTRAST ? NAVY : '#FFFFFF',
    wash,
    edge: withAlpha(color, isDark ? 0.4 : 0.55),
    ink: readableOn([wash, card, page, pageWash], color, isDark),
  };
}

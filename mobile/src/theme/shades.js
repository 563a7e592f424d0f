import Color from 'color';
import maxBy from 'lodash/maxBy';

// A little over the 4.5 that WCAG asks for, since washes differ slightly in brightness.
const TEXT_CONTRAST = 4.8;
const NAVY = '#0F172A';

export const withAlpha = (color, alpha) => Color(color).alpha(alpha).rgb().string();

/** The nearest shade of a colour, with the same hue, that can be read on every one of the grounds. */
function readableOn(grounds, color, isDark) {
  const isReadable = (shade) => grounds.every((ground) => Color(shade.hex()).contrast(Color(ground)) >= TEXT_CONTRAST);
  let shade = Color(color);
  // Adding black would turn the pale colours grey.
  while (!isReadable(shade)) shade = isDark ? shade.mix(Color('white'), 0.03) : shade.darken(0.02).desaturate(0.015);
  return shade.hex();
}

/** A tint of the colour. All of a theme's washes are equally bright, so text that reads on one reads on every one. */
function washOf(color, isDark) {
  const hue = Color(color).hue();
  const saturation = Color(color).saturationl() * (isDark ? 0.48 : 1);
  const brightness = isDark ? 0.033 : 0.83;
  let lightness = 0;
  while (Color.hsl(hue, saturation, lightness).luminosity() < brightness) lightness += 0.5;
  return Color.hsl(hue, saturation, lightness).hex();
}

/** As much of the colour as a card can take while text stays about as readable as on a wash. */
function tintOf(color, pane, isDark) {
  const isTooStrong = (share) => {
    const brightness = Color(pane).mix(Color(color), share).luminosity();
    return isDark ? brightness > 0.037 : brightness < 0.8;
  };
  let percent = 20;
  while (isTooStrong(percent / 100)) percent -= 1;
  return withAlpha(color, percent / 100);
}

/**
 * Everything that a theme makes of one colour:
 * `fill` for dots, bars and markers, with `onFill` as the text on it; `wash` for a tinted ground, with `edge` as its
 * outline; `tint` to lay over a card; and `ink` for text on the page, on a card or on the wash.
 */
export function shadesOf(color, { isDark, pane, page, pageWash }) {
  const wash = washOf(color, isDark);
  return {
    fill: color,
    onFill: maxBy([NAVY, '#FFFFFF'], (text) => Color(color).contrast(Color(text))),
    wash,
    tint: tintOf(color, pane, isDark),
    edge: withAlpha(color, isDark ? 0.4 : 0.55),
    ink: readableOn([wash, pane, page, pageWash], color, isDark),
  };
}

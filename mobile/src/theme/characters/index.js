import { FIGURES } from './figures';
import { penFor } from './pen';

export const CHARACTER_NAMES = Object.keys(FIGURES);

/** One character as SVG markup. Its `mood` is "awake", "dozing" (a stale position) or "incognito" (a hidden one). */
export function characterSvg(character, color, mood = 'awake') {
  const draw = FIGURES[CHARACTER_NAMES[character] ?? CHARACTER_NAMES[0]];
  const parts = draw(penFor(color, mood)).filter(Boolean);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${parts.join('')}</svg>`;
}

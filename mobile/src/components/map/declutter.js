import { project, worldSize } from './camera';

const LETTER_WIDTH = 6.5;

/** Roughly how wide a tag's text is. */
export const widthOfText = (text) => text.length * LETTER_WIDTH;

/**
 * The room that a marker takes at a zoom: `width` by `height`, centred on its place unless `top` says how far below
 * the place it starts.
 */
export function boxAt(place, zoom, { width, height, top = -height / 2 }) {
  const [{ x, y }, scale] = [project(place), worldSize(zoom)];
  const corner = { left: x * scale - width / 2, top: y * scale + top };
  return { ...corner, right: corner.left + width, bottom: corner.top + height };
}

export const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const isClearOf = (boxes, box) => !boxes.some((other) => overlap(box, other));

/** Keeps each label, most important first, unless its box would cover one that is already kept or is in `avoiding`. */
export function declutter(labels, boxOf, { avoiding = [], most = Infinity } = {}) {
  const [taken, kept] = [[...avoiding], []];
  for (const label of labels) {
    if (kept.length === most) break;
    const box = boxOf(label);
    if (!isClearOf(taken, box)) continue;
    taken.push(box);
    kept.push(label);
  }
  return kept;
}

import { project, worldSize } from './camera';

const LETTER_WIDTH = 7;

/** Roughly the room that a one-line tag takes. */
export const tagSize = (text, { padding = 28, height = 30, longest = 22 } = {}) => ({
  width: Math.min(text.length, longest) * LETTER_WIDTH + padding,
  height,
});

/** Keeps each label, most important first, unless at this zoom it would cover one that is already kept. */
export function declutter(labels, zoom, sizeOf, most = Infinity) {
  const scale = worldSize(zoom);
  const kept = [];
  for (const label of labels) {
    if (kept.length === most) break;
    const box = { label, ...project(label), ...sizeOf(label) };
    const covers = (other) =>
      Math.abs(box.x - other.x) * scale < (box.width + other.width) / 2 &&
      Math.abs(box.y - other.y) * scale < (box.height + other.height) / 2;
    if (!kept.some(covers)) kept.push(box);
  }
  return kept.map(({ label }) => label);
}

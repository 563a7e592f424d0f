import { LruMap } from 'toad-cache';
import { cellBoxOf, cellKeyOf } from '../geometry.js';

/** Gives a function from a position to `load(box)` of its square, which remembers the squares most lately used. */
export function byCell({ degrees, most }, load) {
  const cells = new LruMap(most);
  return (position) => {
    const key = cellKeyOf(position, degrees);
    let cell = cells.get(key);
    if (!cell) cells.set(key, (cell = load(cellBoxOf(key, degrees))));
    return cell;
  };
}

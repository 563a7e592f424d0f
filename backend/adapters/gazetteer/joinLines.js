import { isClosed } from './geometry.js';

const keyOf = ([lng, lat]) => `${lng} ${lat}`;

/** Joins lines that meet end to end into longer ones. A coast `isDirected`: none of its lines may be turned round. */
export function joinLines(lines, { isDirected = false } = {}) {
  if (lines.length < 2) return lines;
  const unused = new Set(lines);
  const byEnd = new Map();
  for (const line of lines.filter((open) => !isClosed(open))) {
    for (const key of [keyOf(line[0]), keyOf(line.at(-1))]) byEnd.get(key)?.push(line) ?? byEnd.set(key, [line]);
  }

  /** Adds to the end of `chain`, which is `isReversed` while its start is being extended. */
  function extend(chain, isReversed) {
    while (!isClosed(chain)) {
      const end = keyOf(chain.at(-1));
      const startsHere = (line) => keyOf(line[0]) === end;
      const next = byEnd.get(end).find((line) => unused.has(line) && (!isDirected || startsHere(line) !== isReversed));
      if (!next) break;
      unused.delete(next);
      for (const position of (startsHere(next) ? next : next.toReversed()).slice(1)) chain.push(position);
    }
    return chain;
  }

  const joined = [];
  for (const line of unused) {
    unused.delete(line);
    joined.push(extend(extend(line.toReversed(), true).reverse(), false));
  }
  return joined;
}

import { closeSync, openSync, readSync, writeFileSync } from 'node:fs';
import { UNITS_PER_DEGREE } from '../geometry.js';
import { ImportError } from '../ImportError.js';
import { UNSORTED } from './refusals.js';

const PAGE_NODES = 512;
const PAGE_BYTES = PAGE_NODES * 16;
const CACHED_PAGES = 4096;
const MOST_OUT_OF_ORDER = 500_000;

function createPage() {
  const { buffer } = new Uint8Array(PAGE_BYTES);
  const [ids, units] = [new Float64Array(buffer, 0, PAGE_NODES), new Int32Array(buffer, PAGE_BYTES / 2)];
  return { bytes: new Uint8Array(buffer), ids, units, number: -1, count: 0 };
}

/** The last of the first `count` ascending values that is not above `value`, or -1. */
function lastUpTo(values, count, value) {
  let [low, high] = [0, count];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/**
 * Every node's position by its id. A country has more than memory holds, so they go to `file` in pages, of which a
 * fixed number are cached. Publishers sort nodes by id; the few that an editor leaves out of order stay in memory.
 */
export function createNodeStore(file) {
  const descriptor = openSync(file, 'a+');
  const firstIds = [];
  const cache = new Array(CACHED_PAGES);
  const outOfOrder = new Map();
  const filling = createPage();
  let lastId = -Infinity;

  function pageAt(number) {
    if (number === filling.number) return filling;
    const page = (cache[number % CACHED_PAGES] ??= createPage());
    if (page.number !== number) {
      readSync(descriptor, page.bytes, 0, PAGE_BYTES, number * PAGE_BYTES);
      page.number = number;
      page.count = PAGE_NODES;
    }
    return page;
  }

  return {
    add(id, lng, lat) {
      if (id <= lastId) {
        if (outOfOrder.set(id, [lng, lat]).size > MOST_OUT_OF_ORDER) throw new ImportError(UNSORTED);
        return;
      }
      if (filling.count === PAGE_NODES) {
        writeFileSync(descriptor, filling.bytes);
        filling.count = 0;
      }
      if (filling.count === 0) filling.number = firstIds.push(id) - 1;
      filling.ids[filling.count] = lastId = id;
      filling.units[2 * filling.count] = Math.round(lng * UNITS_PER_DEGREE);
      filling.units[2 * filling.count + 1] = Math.round(lat * UNITS_PER_DEGREE);
      filling.count += 1;
    },

    /** Gives undefined for a node beyond the extract's edge. */
    positionOf(id) {
      const number = lastUpTo(firstIds, firstIds.length, id);
      if (number < 0) return outOfOrder.get(id);
      const { ids, units, count } = pageAt(number);
      const index = lastUpTo(ids, count, id);
      if (ids[index] !== id) return outOfOrder.get(id);
      return [units[2 * index] / UNITS_PER_DEGREE, units[2 * index + 1] / UNITS_PER_DEGREE];
    },

    close: () => closeSync(descriptor),
  };
}

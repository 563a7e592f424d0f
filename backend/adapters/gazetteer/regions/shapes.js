// A region's shapes: what its tiles draw, and what positions are named by. They are kept on shelves, which are R*Trees,
// so that a lookup reads only what it is for. Neighbours share a row, since a row costs far more than a house does.
import { FIRST_ZOOM, LAST_ZOOM } from '@family/rules/places/tiles';
import lodash from 'lodash';
import { PbfWriter } from 'pbf';
import { boxOf, cellKeyOf, extendBox } from '../geometry.js';
import { readShapes, writeShape } from './shapeFormat.js';

const FULL_ROW_BYTES = 16_000;
const MOST_WAITING = { rows: 20_000, bytes: 16_000_000 };

export const zoomShelf = (zoom) => `zoom${zoom}`;

// Each shelf, with how many degrees apart neighbours may be.
const SHELVES = {
  ...Object.fromEntries(lodash.range(FIRST_ZOOM, LAST_ZOOM + 1).map((zoom) => [zoomShelf(zoom), 180 / 2 ** zoom])),
  ...{ streets: 0.004, grounds: 0.004, postalTowns: 0.02, coasts: 0.02, borders: 0.02, settlements: 0.1 },
};

/** Shapes of about one size in one place have the same key. */
function rowKeyOf([west, south, east, north], degrees) {
  const doublings = Math.max(0, Math.ceil(Math.log2(Math.max(east - west, north - south) / degrees)));
  return cellKeyOf([west, south], degrees * 2 ** doublings) * 32 + doublings;
}

function shelfWriter(db, shelf) {
  db.exec(`CREATE VIRTUAL TABLE ${shelf} USING rtree(id, west, east, south, north)`);
  const insert = db.prepare('INSERT INTO shapes VALUES (NULL, ?)');
  const shelve = db.prepare(`INSERT INTO ${shelf} VALUES (?, ?, ?, ?, ?)`);
  const waiting = new Map();

  function write({ pbf, box: [west, south, east, north] }, key) {
    shelve.run(insert.run(pbf.finish()).lastInsertRowid, west, east, south, north);
    waiting.delete(key);
  }

  return {
    /** Gives how many bytes it took. */
    add(shape, box) {
      const key = rowKeyOf(box, SHELVES[shelf]);
      if (!waiting.has(key)) waiting.set(key, { pbf: new PbfWriter(), box: [...box] });
      const row = waiting.get(key);
      const before = row.pbf.pos;
      writeShape(shape, box, row.pbf);
      const added = row.pbf.pos - before;
      extendBox(row.box, box[0], box[1]);
      extendBox(row.box, box[2], box[3]);
      if (row.pbf.pos > FULL_ROW_BYTES) write(row, key);
      if (waiting.size > MOST_WAITING.rows) waiting.forEach(write);
      return added;
    },
    flush: () => waiting.forEach(write),
  };
}

/**
 * Makes the tables. A shape has `lines` (one line, a polygon's rings, or a line of one position), and may have a tile
 * `layer`, a `kind`, a `name`, and a `size` whose meaning goes with its shelf. It can be read only after a `flush`.
 */
export function shapeWriter(db) {
  db.exec('CREATE TABLE shapes (id INTEGER PRIMARY KEY, bytes BLOB)');
  const writers = lodash.mapValues(SHELVES, (_, shelf) => shelfWriter(db, shelf));
  let waitingBytes = 0;
  function flush() {
    for (const writer of Object.values(writers)) writer.flush();
    waitingBytes = 0;
  }
  return {
    save(shelf, shape) {
      waitingBytes += writers[shelf].add(shape, boxOf(shape.lines[0]));
      if (waitingBytes > MOST_WAITING.bytes) flush();
    },
    flush,
  };
}

/** Gives `shapesIn(shelf, box)`: the shapes on a shelf whose own boxes touch it. */
export function shapeReader(db) {
  const touching = 'east >= ? AND north >= ? AND west <= ? AND south <= ?';
  const select = lodash.mapValues(SHELVES, (_, shelf) =>
    db.prepare(`SELECT bytes FROM ${shelf} CROSS JOIN shapes USING (id) WHERE ${touching}`).pluck(),
  );
  return (shelf, box) => select[shelf].all(box).flatMap((bytes) => readShapes(bytes, box));
}

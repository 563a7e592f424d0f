import Database from 'better-sqlite3';
import lodash from 'lodash';
import { REGION_GRIDS } from '../cells.js';
import { placeIndex } from '../search/placeIndex.js';
import { LONGEST_INDEXED_PREFIX } from './placeTable.js';
import { shapeReader } from './shapes.js';

// Raise this when the tables change. A region in another format is left out until it is imported again.
const FORMAT = 1;
const MOST_COMPLETIONS = 16;

/** Records what a finished region holds. */
export function saveSummary(db, facts) {
  const counts = db
    .prepare(
      `SELECT count(*) FILTER (WHERE kind NOT IN ('street', 'address')) AS places,
        count(*) FILTER (WHERE kind = 'street') AS streets, count(*) FILTER (WHERE kind = 'address') AS addresses FROM places`,
    )
    .get();
  const summary = { ...facts, ...counts };
  db.exec(`CREATE TABLE summary (json TEXT); PRAGMA user_version = ${FORMAT}`);
  db.prepare('INSERT INTO summary VALUES (?)').run(JSON.stringify(summary));
  return summary;
}

/**
 * A long prefix has no index, and the text index would merge every place that has it: half the region, for a town's
 * name. Asking for the few whole words that it may become reads only as many places as are needed.
 */
function completer(db) {
  const select = db.prepare('SELECT term FROM terms WHERE term >= ? AND term < ? LIMIT ?').pluck();
  return (prefix) => {
    if ([...prefix].length <= LONGEST_INDEXED_PREFIX) return null;
    const words = select.all(prefix, `${prefix}\u{10FFFF}`, MOST_COMPLETIONS + 1);
    return words.length > MOST_COMPLETIONS ? null : lodash.union([prefix], words);
  };
}

/** Opens a region's file, which never changes once it is in place. Throws if it is damaged or in another format. */
export function openRegion(file) {
  const db = new Database(file, { readonly: true, fileMustExist: true });
  try {
    if (db.pragma('user_version', { simple: true }) !== FORMAT) throw new Error('It is from another version.');
    const byOsmId = db.prepare('SELECT 1 FROM places WHERE osmId = ?');
    return {
      ...JSON.parse(db.prepare('SELECT json FROM summary').pluck().get()),
      ...placeIndex(db, { grids: REGION_GRIDS, kindColumn: 'cells', complete: completer(db) }),
      shapesIn: shapeReader(db),
      has: ({ osmId }) => Boolean(byOsmId.get(osmId)),
    };
  } catch (error) {
    db.close();
    throw error;
  }
}

import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import lodash from 'lodash';
import { cellsAround, GRIDS } from './cells.js';

const CACHE_KB = 4000;
const CANDIDATES = 40;
const MATCHES_TO_SORT = 2000;

const inCells = (point, grid) => `cells : (${cellsAround(point, grid).join(' OR ')})`;

/** Folded words hold only letters and digits, so quoting them is all the escaping that they need. */
function textQuery([first, ...rest], suffix) {
  // One or two Latin letters begin a foreign name of nearly every large city.
  const isVague = suffix === '*' && rest.length === 0 && /^[a-z\d]{1,2}$/.test(first);
  const terms = rest.map((word) => `{name aliases area} : "${word}"${suffix}`);
  return [`${isVague ? 'name' : '{name aliases}'} : "${first}"${suffix}`, ...terms].join(' AND ');
}

/** Reads a file that `placeWriter` made. Each lookup touches a bounded number of rows. */
function placeIndex(db, { idsGoBySize }) {
  db.pragma(`cache_size = -${CACHE_KB}`);
  const matching = (limit) =>
    `SELECT places.* FROM (SELECT rowid FROM words WHERE words MATCH @match ORDER BY rowid LIMIT ${limit}) AS found
     CROSS JOIN places ON places.id = found.rowid`;
  const first = db.prepare(matching(CANDIDATES));
  const nearest = db.prepare(
    `${matching(MATCHES_TO_SORT)}
     ORDER BY pow(lat - @lat, 2) + pow((lng - @lng) * cos(radians(@lat)), 2) LIMIT ${CANDIDATES}`,
  );

  /** The nearest matches, from ever wider cells until there are `count`. */
  function nearestMatches(text, { lat, lng }, count) {
    const found = [];
    for (const grid of Object.values(GRIDS)) {
      const within = nearest.all({ match: `${text} AND ${inCells({ lat, lng }, grid)}`, lat, lng });
      found.push(...within);
      if (within.length >= count) break;
    }
    return found;
  }

  return {
    db,
    around: ({ lat, lng }) => nearest.all({ match: inCells({ lat, lng }, GRIDS.neighbourhood), lat, lng }),

    /** Places worth ranking: all that match if they are few, else the `count` nearest and the first by id. */
    candidates(words, near, count) {
      const prefixes = textQuery(words, '*');
      const found = first.all({ match: prefixes });
      if (found.length < CANDIDATES) return found;
      found.push(...first.all({ match: textQuery(words, '') }));
      if (near) found.push(...nearestMatches(prefixes, near, count));
      // The region's largest towns may outrank nearer ones.
      if (near && idsGoBySize) found.push(...first.all({ match: `${prefixes} AND ${inCells(near, GRIDS.region)}` }));
      return lodash.uniqBy(found, 'id');
    },
  };
}

const open = (file) => new Database(file, { readonly: true, fileMustExist: true });

export const openTowns = (file) => placeIndex(open(file), { idsGoBySize: true });

/** Gives null until an import has made the file and its tables. */
export function openImports(file) {
  if (!existsSync(file)) return null;
  const db = open(file);
  if (db.prepare("SELECT 1 FROM sqlite_master WHERE name = 'words'").get())
    return placeIndex(db, { idsGoBySize: false });
  db.close();
  return null;
}

import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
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
function placeIndex(db) {
  db.pragma(`cache_size = -${CACHE_KB}`);
  const matching = (limit) =>
    `SELECT places.* FROM (SELECT rowid FROM words WHERE words MATCH @match ORDER BY rowid LIMIT ${limit}) AS found
     CROSS JOIN places ON places.id = found.rowid`;
  const first = db.prepare(matching(CANDIDATES));
  const nearest = db.prepare(
    `${matching(MATCHES_TO_SORT)}
     ORDER BY pow(lat - @lat, 2) + pow((lng - @lng) * cos(radians(@lat)), 2) LIMIT ${CANDIDATES}`,
  );

  return {
    db,
    around: ({ lat, lng }) => nearest.all({ match: inCells({ lat, lng }, GRIDS.neighbourhood), lat, lng }),

    /** The nearest matches: in the neighbourhood, and in the region too if that gives few. */
    nearestMatches(words, { lat, lng }) {
      const within = (grid) =>
        nearest.all({ match: `${textQuery(words, '*')} AND ${inCells({ lat, lng }, grid)}`, lat, lng });
      const close = within(GRIDS.neighbourhood);
      return close.length < CANDIDATES ? [...close, ...within(GRIDS.region)] : close;
    },

    /** The matches with the lowest ids: by prefix and by whole word anywhere, and by prefix in the region of `near`. */
    firstMatches(words, near) {
      const prefixes = textQuery(words, '*');
      const inRegion = near ? [`${prefixes} AND ${inCells(near, GRIDS.region)}`] : [];
      return [...inRegion, prefixes, textQuery(words, '')].flatMap((match) => first.all({ match }));
    },
  };
}

const open = (file) => new Database(file, { readonly: true, fileMustExist: true });

export const openPlaceIndex = (file) => placeIndex(open(file));

/** Gives null until an import has made the file and its tables. */
export function openPlaceIndexIfMade(file) {
  if (!existsSync(file)) return null;
  const db = open(file);
  if (db.prepare("SELECT 1 FROM sqlite_master WHERE name = 'words'").get()) return placeIndex(db);
  db.close();
  return null;
}

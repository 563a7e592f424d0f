import lodash from 'lodash';
import { cellsAround, GRIDS } from '../cells.js';

const CACHE_KB = 4000;
const CANDIDATES = 40;
const MATCHES_TO_SORT = 1000;

const inCells = (point, grid) => `cells : (${cellsAround(point, grid).join(' OR ')})`;

/** Folded words hold only letters and digits, so quoting them is all the escaping that they need. */
const quoted = (word) => `"${word}"`;

/**
 * Searches a file's `places` by its `words`. Each lookup touches a bounded number of rows. `kindColumn` is where a
 * place's kind is indexed, and `complete(prefix)` may give the whole words to ask for in a prefix's place.
 */
export function placeIndex(
  db,
  { idsGoBySize = false, grids = GRIDS, kindColumn = 'area', complete = () => null } = {},
) {
  db.pragma(`cache_size = -${CACHE_KB}`);
  const matching = (columns, limit) =>
    `SELECT ${columns} FROM (SELECT rowid FROM words WHERE words MATCH @match ORDER BY rowid LIMIT ${limit}) AS found
     CROSS JOIN places ON places.id = found.rowid`;
  const first = db.prepare(matching('places.*', CANDIDATES));
  const nearest = db.prepare(
    `SELECT * FROM places WHERE id IN (${matching('id', MATCHES_TO_SORT)}
     ORDER BY pow(lat - @lat, 2) + pow((lng - @lng) * cos(radians(@lat)), 2) LIMIT ${CANDIDATES})`,
  );

  const ofKinds = (kinds) => `${kindColumn} : (${kinds.map(quoted).join(' OR ')})`;

  /** The first word is in a name, and the others anywhere. Any of them may be the place's kind `byKind`. */
  function textQuery(words, { asPrefixes, byKind }) {
    const terms = words.map(({ text, wholes, isOpen, kinds }, index) => {
      const isPrefix = asPrefixes && isOpen;
      const starts = isPrefix ? (complete(text)?.map(quoted) ?? [`${quoted(text)}*`]) : [quoted(text)];
      // One or two Latin letters begin a foreign name of nearly every large city.
      const isVague = isPrefix && words.length === 1 && /^[a-z\d]{1,2}$/.test(text);
      const columns = index > 0 ? '{name aliases area}' : isVague ? 'name' : '{name aliases}';
      const inText = `${columns} : (${[...starts, ...wholes.slice(1).map(quoted)].join(' OR ')})`;
      if (kinds.length === 0 || (index === 0 && !byKind)) return inText;
      return index === 0 ? ofKinds(kinds) : `(${inText} OR ${ofKinds(kinds)})`;
    });
    return terms.join(' AND ');
  }

  /** The nearest matches, from ever wider cells until there are `count`. */
  function nearestMatches(text, { lat, lng }, count) {
    const found = [];
    for (const grid of Object.values(grids)) {
      const within = nearest.all({ match: `${text} AND ${inCells({ lat, lng }, grid)}`, lat, lng });
      found.push(...within);
      if (within.length >= count) break;
    }
    return found;
  }

  /** All that match if they are few, else the `count` nearest, and the first by id. */
  function likeliest(words, near, count, byKind) {
    const prefixes = textQuery(words, { asPrefixes: true, byKind });
    const found = first.all({ match: prefixes });
    if (found.length < CANDIDATES) return found;
    const whole = textQuery(words, { byKind });
    const exact = whole === prefixes ? [] : first.all({ match: whole });
    if (!near) return [...found, ...exact];
    // "Station Road 1" must not be crowded out by nearer numbers that begin with 1.
    if (exact.length === CANDIDATES) exact.push(...nearestMatches(whole, near, 1));
    // The region's largest towns may outrank nearer ones.
    const largest = idsGoBySize ? first.all({ match: `${prefixes} AND ${inCells(near, GRIDS.region)}` }) : [];
    return [...found, ...exact, ...largest, ...nearestMatches(prefixes, near, count)];
  }

  return {
    db,

    /** The places nearest to a point within a few kilometres, of any kind or of the `kinds` given. */
    around({ lat, lng }, kinds) {
      const cells = inCells({ lat, lng }, GRIDS.neighbourhood);
      return nearest.all({ match: kinds ? `${ofKinds(kinds)} AND ${cells}` : cells, lat, lng });
    },

    /** Places worth ranking, by their names and by their kinds. */
    candidates(words, near, count) {
      const ways = words[0].kinds.length > 0 && !idsGoBySize ? [false, true] : [false];
      return lodash.uniqBy(
        ways.flatMap((byKind) => likeliest(words, near, count, byKind)),
        'id',
      );
    },
  };
}

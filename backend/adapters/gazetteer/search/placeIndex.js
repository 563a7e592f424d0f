import lodash from 'lodash';
import { cellsAround, GRIDS } from '../cells.js';

const CACHE_KB = 4000;
const CANDIDATES = 40;
const MATCHES_TO_SORT = 1000;

const inCells = (point, grid) => `cells : (${cellsAround(point, grid).join(' OR ')})`;

/** Folded words hold only letters and digits, so quoting them is all the escaping that they need. */
const quoted = (word) => `"${word}"`;

/** One or two Latin letters begin a foreign name of nearly every large city, and are seldom a whole word. */
const isVague = (words) => words.length === 1 && /^[a-z\d]{1,2}$/.test(words[0].text);

/**
 * Searches a file's `places` by its `words`. Each lookup touches a bounded number of rows. `kindColumn` is where a
 * place's kind is indexed, and `complete(prefix)` may give the whole words to ask for in a prefix's place.
 */
export function placeIndex(
  db,
  { idsGoBySize = false, grids = GRIDS, kindColumn = 'area', complete = () => null } = {},
) {
  db.pragma(`cache_size = -${CACHE_KB}`);
  const idsMatching = db
    .prepare(`SELECT rowid FROM words WHERE words MATCH ? ORDER BY rowid LIMIT ${MATCHES_TO_SORT}`)
    .pluck();
  const byIds = db.prepare('SELECT places.* FROM json_each(?) CROSS JOIN places ON places.id = value');
  const nearestIds = db
    .prepare(
      `SELECT value FROM json_each(@ids) CROSS JOIN places ON places.id = value
       ORDER BY pow(lat - @lat, 2) + pow((lng - @lng) * cos(radians(@lat)), 2) LIMIT ${CANDIDATES}`,
    )
    .pluck();
  const placesOf = (ids) => byIds.all(JSON.stringify(lodash.uniq(ids)));
  const nearestOf = (ids, { lat, lng }) =>
    ids.length > CANDIDATES ? nearestIds.all({ ids: JSON.stringify(ids), lat, lng }) : ids;

  const ofKinds = (kinds) => `${kindColumn} : (${kinds.map(quoted).join(' OR ')})`;

  /** The first word is in a name, and the others anywhere. Any of them may be the place's kind `byKind`. */
  function textQuery(words, { asPrefixes, byKind }) {
    const terms = words.map(({ text, wholes, isOpen, kinds }, index) => {
      const isPrefix = asPrefixes && isOpen;
      const starts = isPrefix ? (complete(text)?.map(quoted) ?? [`${quoted(text)}*`]) : [quoted(text)];
      const columns = index > 0 ? '{name aliases area}' : isVague(words) ? 'name' : '{name aliases}';
      const inText = `${columns} : (${[...starts, ...wholes.slice(1).map(quoted)].join(' OR ')})`;
      if (kinds.length === 0 || (index === 0 && !byKind)) return inText;
      return index === 0 ? ofKinds(kinds) : `(${inText} OR ${ofKinds(kinds)})`;
    });
    return terms.join(' AND ');
  }

  /** The ids of the nearest matches. If there are too many to sort, from ever wider cells until there are `count`. */
  function nearestMatches(match, ids, near, count) {
    if (ids.length < MATCHES_TO_SORT) return nearestOf(ids, near);
    const found = [];
    for (const grid of Object.values(grids)) {
      const within = idsMatching.all(`${match} AND ${inCells(near, grid)}`);
      found.push(...nearestOf(within, near));
      if (within.length >= count) break;
    }
    return found;
  }

  /** The ids of all that match if they are few, else of the nearest and the first. */
  function likeliest(match, near, count) {
    const ids = idsMatching.all(match);
    const first = ids.slice(0, CANDIDATES);
    if (ids.length <= CANDIDATES || !near) return first;
    const nearest = nearestMatches(match, ids, near, count);
    if (!idsGoBySize) return nearest.length >= count ? nearest : [...nearest, ...first];
    // The world's and the region's largest towns may outrank nearer ones.
    const inRegion = idsMatching.all(`${match} AND ${inCells(near, GRIDS.region)}`);
    return [...first, ...inRegion.slice(0, CANDIDATES), ...nearest];
  }

  function idsWorthRanking(words, near, count, byKind) {
    const [prefixes, whole] = [true, false].map((asPrefixes) => textQuery(words, { asPrefixes, byKind }));
    const ids = likeliest(prefixes, near, count);
    // "Station Road 1" must not be crowded out by nearer numbers that begin with 1. A kind is part of no such name.
    const mayBeCrowded = !byKind && ids.length >= count && whole !== prefixes && !isVague(words);
    return mayBeCrowded ? [...ids, ...likeliest(whole, near, 1)] : ids;
  }

  return {
    db,

    /** The places nearest to a point within a few kilometres, of any kind or of the `kinds` given. */
    around(point, kinds) {
      const cells = inCells(point, GRIDS.neighbourhood);
      return placesOf(nearestOf(idsMatching.all(kinds ? `${ofKinds(kinds)} AND ${cells}` : cells), point));
    },

    /** Places worth ranking, by their names and by their kinds. */
    candidates(words, near, count) {
      const ways = words[0].kinds.length > 0 && !idsGoBySize ? [false, true] : [false];
      return placesOf(ways.flatMap((byKind) => idsWorthRanking(words, near, count, byKind)));
    },
  };
}

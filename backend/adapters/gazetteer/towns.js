import Database from 'better-sqlite3';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import lodash from 'lodash';
import { LruMap } from 'toad-cache';
import { placeIndex } from './search/placeIndex.js';

const NEAR = { count: 8, km: 50 };
const LABEL_GRID = 10;
const REMEMBERED_TOWNS = 20_000;

/** The bundled towns, from the file that `ensureTownsFile` has built. */
export function openTowns(file) {
  const db = new Database(file, { readonly: true, fileMustExist: true });
  const byId = db.prepare('SELECT name, lat, lng, kind, population, area FROM places WHERE id = ?');
  const tree = KDBush.from(new Uint8Array(db.prepare('SELECT data FROM tree').pluck().get()).buffer);

  // Every upload is named by the towns around it, and neighbours share them.
  const remembered = new LruMap(REMEMBERED_TOWNS);
  function townOf(id) {
    let town = remembered.get(id);
    if (!town) remembered.set(id, (town = byId.get(id)));
    return town;
  }

  return {
    ...placeIndex(db, { idsGoBySize: true }),

    near: ([lng, lat]) => around(tree, lng, lat, NEAR.count, NEAR.km).map(townOf),

    /** The largest town in each cell of a grid, so that a map's labels are spread over it. */
    largestIn({ south, west, north, east }) {
      const [height, width] = [(north - south) / LABEL_GRID, (east - west) / LABEL_GRID];
      const ids = lodash.times(LABEL_GRID ** 2, (cell) => {
        const [lng, lat] = [west + (cell % LABEL_GRID) * width, south + Math.floor(cell / LABEL_GRID) * height];
        return lodash.min(tree.range(lng, lat, lng + width, lat + height));
      });
      return lodash.sortBy(lodash.without(lodash.uniq(ids), undefined)).map((id) => byId.get(id));
    },
  };
}

import path from 'node:path';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import lodash from 'lodash';
import { openImports, openTowns } from './placeIndex.js';
import { bestOf, isSamePlace, otherNameFor } from './ranking.js';
import { ensureTownsFile } from './townsFile.js';
import { wordsOf } from './words.js';

const DEFAULT_FILE = path.resolve(import.meta.dirname, '../../../.cache/gazetteer.db');
const NEAR_KM = 50;
const RESULTS = 12;
const MOST_WORDS = 8;
const LABEL_GRID = 10;
const STREET_LEVEL_DEGREES = 0.2;

const asLabel = ({ name, lat, lng, kind, population }) => ({ name, lat, lng, kind, population });

/**
 * Names for places: the bundled towns in `file`, which is built if it is missing or out of date, and whatever the
 * operator has imported into `importsFile`, which may appear while the server runs.
 */
export async function openGazetteer({ file = DEFAULT_FILE, importsFile } = {}) {
  await ensureTownsFile(file);
  const towns = openTowns(file);
  const townById = towns.db.prepare('SELECT name, lat, lng, kind, population FROM places WHERE id = ?');
  const nameById = towns.db.prepare('SELECT name FROM places WHERE id = ?').pluck();
  const tree = KDBush.from(new Uint8Array(towns.db.prepare('SELECT data FROM tree').pluck().get()).buffer);

  let imports;
  const imported = () => (imports ??= importsFile && openImports(importsFile));

  /** The largest town in each cell of a grid, so that a map's labels are spread over it. */
  function largestTowns({ south, west, north, east }) {
    const [height, width] = [(north - south) / LABEL_GRID, (east - west) / LABEL_GRID];
    const ids = lodash.times(LABEL_GRID ** 2, (cell) => {
      const [lng, lat] = [west + (cell % LABEL_GRID) * width, south + Math.floor(cell / LABEL_GRID) * height];
      return lodash.min(tree.range(lng, lat, lng + width, lat + height));
    });
    return lodash.sortBy(lodash.without(lodash.uniq(ids), undefined)).map((id) => townById.get(id));
  }

  function importedPlaces({ south, west, north, east }) {
    if (north - south > STREET_LEVEL_DEGREES) return [];
    const places = imported()?.around({ lat: (south + north) / 2, lng: (west + east) / 2 }) ?? [];
    return places.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east);
  }

  return {
    /** The nearest town's name, or null at sea or in the wilderness. */
    nearestTown({ lat, lng }) {
      const [id] = around(tree, lng, lat, 1, NEAR_KM);
      return id === undefined ? null : nameById.get(id);
    },

    /** Best first. `near` is optional. */
    search(query, near) {
      const words = wordsOf(query).slice(0, MOST_WORDS);
      if (words.length === 0) return [];
      const candidates = lodash.compact([towns, imported()]).flatMap((index) => index.candidates(words, near, RESULTS));
      return bestOf(candidates, words, near, RESULTS).map((place) => ({
        ...lodash.pick(place, ['name', 'lat', 'lng', 'kind', 'area']),
        otherName: otherNameFor(words, place),
      }));
    },

    /** Labels for a map, most important first. Close up, imported places follow the towns. */
    townsIn: (bounds) =>
      lodash.uniqWith([...largestTowns(bounds), ...importedPlaces(bounds)], isSamePlace).map(asLabel),

    close() {
      towns.db.close();
      imports?.db.close();
    },
  };
}

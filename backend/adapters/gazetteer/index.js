import lodash from 'lodash';
import { watchCountryFiles } from './countryFiles.js';
import { labelsIn } from './labels.js';
import { createNamer } from './naming/index.js';
import { shapesAcross, watchRegions } from './regions/folder.js';
import { searchAll } from './search/index.js';
import { createTileSource } from './tiles/index.js';
import { openTowns } from './towns.js';
import { DEFAULT_TOWNS_FILE, ensureTownsFile } from './townsFile.js';

function namerFor({ towns, countryFiles, regions }) {
  const listed = ([lng, lat], kinds) => countryFiles?.around({ lat, lng }, kinds) ?? [];
  return createNamer({
    shapesIn: shapesAcross(regions),
    listedTownsNear: (position) => [...towns.near(position), ...listed(position, ['town'])],
    listedPlacesNear: (position) => lodash.reject(listed(position), { kind: 'town' }),
  });
}

/**
 * All that the server knows of the map: the bundled towns in `townsFile`, which is built if it is missing or out of date,
 * GeoNames' places in `placesFile`, and OpenStreetMap's in `regionsFolder`. Imports show at once, with no restart.
 */
export async function openGazetteer({ townsFile = DEFAULT_TOWNS_FILE, placesFile, regionsFolder }, log) {
  await ensureTownsFile(townsFile);
  const towns = openTowns(townsFile);
  const watched = { countryFiles: watchCountryFiles(placesFile), regions: watchRegions(regionsFolder, log) };
  const tiles = createTileSource(regionsFolder, log);

  let known;
  /** The namer remembers what it has read, so each import brings a new one. */
  function current() {
    const [countryFiles, regions] = [watched.countryFiles.current(), watched.regions.current()];
    if (known?.regions !== regions || known.countryFiles !== countryFiles) {
      known = { towns, countryFiles, regions, lists: lodash.compact([towns, countryFiles]) };
      known.nameOf = namerFor(known);
    }
    return known;
  }

  return {
    /** The grounds, street, district or town of a `{lat, lng, accuracyM}`, or null. With no accuracy, the town. */
    nameOf: (point) => current().nameOf(point),
    search: (query, near) => searchAll(current(), query, near),
    townsIn: (bounds) => labelsIn(current(), bounds),
    hasStreets: () => current().regions.length > 0,
    /** A gzipped vector tile, or null where no region reaches. */
    tile: (address) => tiles.read(current().regions, address),

    async close() {
      towns.db.close();
      for (const source of Object.values(watched)) source.close();
      await tiles.close();
    },
  };
}

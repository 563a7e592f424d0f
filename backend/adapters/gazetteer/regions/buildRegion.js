// The thread that turns an extract into a region's file. `importRegion` starts it, and tidies up after it.
import { parentPort, workerData } from 'node:worker_threads';
import { cellKeyOf } from '../geometry.js';
import { ImportError } from '../ImportError.js';
import { LOCALITY_CELL, localityFinder } from '../naming/localities.js';
import { readFeatures } from '../osm/features.js';
import { openTowns } from '../towns.js';
import { featureCollector } from './collect.js';
import { placeDescriber } from './describe.js';
import { placeTableWriter } from './placeTable.js';
import { postalTownTally } from './postalTowns.js';
import { saveSummary } from './region.js';
import { openDraft, scratchGroups, scratchMap } from './scratch.js';
import { shapeReader, shapeWriter } from './shapes.js';

const { source, format, folder, file, townsFile, importedAt } = workerData;

/** Reports a step's own progress as that of the whole import, of which it takes the part from `start` to `end`. */
function progressOf(start, end) {
  let reported = 0;
  return (fraction) => {
    if (fraction - reported < 0.01) return;
    reported = fraction;
    parentPort.postMessage({ fraction: start + fraction * (end - start) });
  };
}

async function build() {
  const db = openDraft(file, '', 32);
  const { save: saveShape, flush: flushShapes } = shapeWriter(db);
  const [cells, streets] = [scratchGroups(folder, 'cells'), scratchGroups(folder, 'streets')];
  const lookups = { streetNames: scratchMap(folder, 'names', 'TEXT'), streetsOfHouses: scratchMap(folder, 'houses') };
  const postalTowns = postalTownTally(folder);

  function saveForLater(item) {
    cells.add(cellKeyOf(item.position, LOCALITY_CELL.degrees), item);
    if (item.city) postalTowns.add(item.position, item.city);
  }
  const onFeature = featureCollector({ saveShape, saveForLater, ...lookups });
  const bounds = await readFeatures({ source, format, folder, onFeature, onProgress: progressOf(0, 0.45) });
  postalTowns.save(saveShape);
  flushShapes();

  const places = placeTableWriter(db);
  const localityAt = localityFinder({ shapesIn: shapeReader(db), listedTownsNear: openTowns(townsFile).near });
  const describer = placeDescriber({ localityAt, savePlace: places.save, saveShape, streets, ...lookups });
  for (const cell of cells.drain(progressOf(0.45, 0.87))) describer.describeCell(cell);
  for (const street of streets.drain(progressOf(0.87, 0.95))) describer.describeStreet(street);
  places.finish();
  flushShapes();

  if (!db.prepare('SELECT 1 FROM shapes').get() && !db.prepare('SELECT 1 FROM places').get()) {
    throw new ImportError('It holds no places, streets or buildings.');
  }
  const summary = saveSummary(db, { bounds, importedAt });
  db.exec('COMMIT').close();
  return summary;
}

// An error loses its class and its code on the way between threads.
await build().then(
  (summary) => parentPort.postMessage({ summary }),
  (error) => {
    const { message, code, stack } = error;
    parentPort.postMessage({ failure: { message, code, stack, isRefusal: error instanceof ImportError } });
  },
);

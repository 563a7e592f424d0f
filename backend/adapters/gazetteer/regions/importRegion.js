import { mkdir, mkdtemp, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { overlap } from '../geometry.js';
import { ImportError } from '../ImportError.js';
import { DEFAULT_TOWNS_FILE, ensureTownsFile } from '../townsFile.js';
import { fold } from '../words.js';
import { closeRegions, openRegions, regionFile } from './folder.js';

// With the caches outside it, this keeps the whole process under 512 MB.
const HEAP = { maxYoungGenerationSizeMb: 32, maxOldGenerationSizeMb: 240 };
// The region's file and the working files together, for each byte of an extract.
const ROOM_NEEDED = { pbf: 10, xml: 1 };

/** "finland" for finland-latest.osm.pbf, finland-260114.osm.pbf, and a browser's "finland-latest.osm (1).pbf". */
function regionNameOf(source) {
  const words = fold(path.basename(source).replace(/\(\d+\)|\.(osm|pbf|xml)\b/gi, ' ')).split(' ');
  const lasting = words.filter((word) => !/^(latest|\d{6}|\d{8})$/.test(word));
  return lasting.join('-').slice(0, 60) || 'region';
}

/** Every export from openstreetmap.org is called "map", so a namesake is replaced only if it covers the same ground. */
function freeNameFor(wanted, bounds, regionsFolder) {
  // A region that cannot be read is one to replace.
  const regions = openRegions(regionsFolder, () => undefined);
  closeRegions(regions);
  for (let number = 1; ; number++) {
    const name = number === 1 ? wanted : `${wanted}-${number}`;
    const namesake = regions.find((region) => region.name === name);
    if (!namesake || overlap(namesake.bounds, bounds)) return name;
  }
}

/** A running server needs the same disk for its members' points. */
async function requireRoom(folder, bytes) {
  const { bavail, bsize } = await statfs(folder);
  const megabytes = (count) => `${Math.ceil(count / 1e6).toLocaleString('en')} MB`;
  if (bavail * bsize < bytes) {
    throw new ImportError(
      `The disk is too full: this needs ${megabytes(bytes)} of space, and ${megabytes(bavail * bsize)} is free.`,
    );
  }
}

async function build(workerData, { onProgress, signal }) {
  signal?.throwIfAborted();
  const worker = new Worker(new URL('buildRegion.js', import.meta.url), {
    workerData,
    resourceLimits: HEAP,
    execArgv: [],
  });
  try {
    return await new Promise((resolve, reject) => {
      signal?.addEventListener('abort', () => reject(signal.reason));
      worker.on('error', reject).on('message', ({ fraction, summary, failure }) => {
        if (failure) reject(Object.assign(failure.isRefusal ? new ImportError() : new Error(), failure));
        else if (summary) resolve(summary);
        else onProgress?.({ fraction });
      });
    });
  } finally {
    await worker.terminate();
  }
}

/**
 * Builds an OpenStreetMap extract into a file of its own, and only then moves that into `regionsFolder`, so a failure
 * or a `signal` changes nothing. Gives the region's `name` and its counts of `places`, `streets` and `addresses`.
 */
export async function importRegion({ source, format, regionsFolder, townsFile = DEFAULT_TOWNS_FILE, ...watching }) {
  const [wanted, dataDir] = [regionNameOf(source), path.dirname(regionsFolder)];
  const draftPrefix = `.importing-${wanted}.`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (const killed of (await readdir(dataDir)).filter((name) => name.startsWith(draftPrefix))) {
    await rm(path.join(dataDir, killed), { recursive: true });
  }
  await requireRoom(dataDir, (await stat(source)).size * ROOM_NEEDED[format]);
  await ensureTownsFile(townsFile);

  const folder = await mkdtemp(path.join(dataDir, draftPrefix));
  try {
    const file = path.join(folder, 'region.db');
    const summary = await build({ source, format, folder, file, townsFile, importedAt: Date.now() }, watching);
    const handle = await open(file, 'r+');
    await handle.sync().finally(() => handle.close());
    await mkdir(regionsFolder, { recursive: true, mode: 0o700 });
    const name = freeNameFor(wanted, summary.bounds, regionsFolder);
    await rename(file, regionFile(regionsFolder, name));
    return { name, ...summary };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { importRegion } from '../regions/importRegion.js';

/** Imports an `Extract` into a server's data folder, as the command does. */
export async function importExtract(extract, dataDir, name = 'region') {
  const source = join(dataDir, `${name}.osm.pbf`);
  await writeFile(source, extract.toPbf());
  return importRegion({ source, format: 'pbf', regionsFolder: join(dataDir, 'regions') });
}

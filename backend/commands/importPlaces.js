import { rmSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { importCountryFile } from '../adapters/gazetteer/importCountryFile.js';
import { ImportError } from '../adapters/gazetteer/ImportError.js';
import { extractFormatOf } from '../adapters/gazetteer/osm/extractFormat.js';
import { closeRegions, openRegions, regionFile, regionNamesIn } from '../adapters/gazetteer/regions/folder.js';
import { importRegion } from '../adapters/gazetteer/regions/importRegion.js';
import { readConfig } from '../config.js';
import { progressBar } from './importPlacesProgress.js';
import { countOf, givenPath } from './runCommand.js';

const WHERE_FROM = `Use your region's .osm.pbf file from https://download.geofabrik.de/
or, for names alone, a country file such as GB.zip from https://download.geonames.org/export/dump/`;
const USAGE = `Adds a region's schools, streets and addresses to search, to place names and to the browser's map.

  npm run import-places -- <file>
  npm run import-places -- --list
  npm run import-places -- --remove <region>

Give it the same DATA_DIR as the server, which can keep running.
${WHERE_FROM}`;

const OPTIONS = { list: { type: 'boolean' }, remove: { type: 'string' }, help: { type: 'boolean', short: 'h' } };
const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_WRITE)$/;

const contentsOf = ({ places, streets, addresses }) =>
  `${countOf(places, 'place')}, ${countOf(streets, 'street')} and ${countOf(addresses, 'house number')}`;

function list({ regionsFolder }) {
  if (regionNamesIn(regionsFolder).length === 0) return console.log('No region has been imported.');
  const regions = openRegions(regionsFolder, (name) => console.log(`${name}: cannot be read. Import it again.`));
  closeRegions(regions);
  for (const region of regions) {
    const megabytes = Math.ceil(statSync(regionFile(regionsFolder, region.name)).size / 1e6);
    const day = new Date(region.importedAt).toISOString().slice(0, 10);
    console.log(`${region.name}: ${contentsOf(region)}; ${megabytes} MB, imported ${day}`);
  }
}

function remove({ regionsFolder }, name) {
  const names = regionNamesIn(regionsFolder);
  if (!names.includes(name)) throw new Error(`There is no region "${name}". Imported: ${names.join(', ') || 'none'}.`);
  rmSync(regionFile(regionsFolder, name));
  console.log(`Removed ${name}; no restart is needed.`);
}

async function importFrom(source, { regionsFolder, placesFile }, watching) {
  const format = await extractFormatOf(source);
  if (!format) {
    const { read, total } = await importCountryFile({ source, placesFile, ...watching });
    return `Imported ${countOf(read, 'place')}. Search now has ${countOf(total, 'imported place')}`;
  }
  const region = await importRegion({ source, format, regionsFolder, ...watching });
  return `Imported ${contentsOf(region)} as the region "${region.name}"`;
}

async function add(config, file) {
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stopping.abort(new Error('It was stopped.')));
  const bar = progressBar();
  try {
    const watching = { onProgress: bar.show, signal: stopping.signal };
    console.log(`${await importFrom(givenPath(file), config, watching).finally(bar.clear)}; no restart is needed.`);
  } catch (cause) {
    const reason = DISK_FULL.test(cause.code) ? 'The disk is full. Free some space and try again.' : cause.message;
    const advice = cause instanceof ImportError ? `\n${WHERE_FROM}` : '';
    throw new Error(`Nothing was imported from ${file}. ${reason}${advice}`, { cause });
  }
}

async function run() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (Object.keys(values).length + positionals.length !== 1) {
    process.exitCode = 2;
    return console.error(USAGE);
  }
  if (values.list) return list(readConfig());
  return positionals.length === 0 ? remove(readConfig(), values.remove) : add(readConfig(), positionals[0]);
}

await run().catch(({ message }) => {
  process.exitCode = 1;
  console.error(message);
});

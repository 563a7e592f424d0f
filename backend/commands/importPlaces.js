import path from 'node:path';
import { GeoNamesError } from '../adapters/gazetteer/geonames.js';
import { importPlaces } from '../adapters/gazetteer/importPlaces.js';
import { readConfig } from '../config.js';

const WHERE_FROM =
  'Use a country file, such as GB.zip or the GB.txt in it, from https://download.geonames.org/export/dump/';
const USAGE = `Adds schools, stations, parks and other places to place search.

  npm run import-places -- <file>

${WHERE_FROM}`;

const count = (number) => number.toLocaleString('en');

function progressPrinter() {
  let tenthsShown = 0;
  return ({ read, fraction }) => {
    const tenths = Math.floor(fraction * 10);
    if (tenths === tenthsShown || tenths >= 10) return;
    tenthsShown = tenths;
    console.log(`${tenths * 10}%  ${count(read)} places`);
  };
}

async function run([file, ...extra]) {
  if (['--help', '-h'].includes(file)) return console.log(USAGE);
  if (!file || extra.length > 0) {
    process.exitCode = 2;
    return console.error(USAGE);
  }
  // npm runs scripts from the project's root, and says where it was called from.
  const source = path.resolve(process.env.INIT_CWD ?? '.', file);
  try {
    const importsFile = readConfig().placesFile;
    const { read, total } = await importPlaces({ source, importsFile, onProgress: progressPrinter() });
    console.log(
      `Imported ${count(read)} places. Search now has ${count(total)} imported places; no restart is needed.`,
    );
  } catch (error) {
    process.exitCode = 1;
    console.error(`Nothing was imported from ${file}. ${error.message}`);
    if (error instanceof GeoNamesError) console.error(WHERE_FROM);
  }
}

await run(process.argv.slice(2));

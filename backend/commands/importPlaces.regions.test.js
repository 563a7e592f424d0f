import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import lodash from 'lodash';
import { openGazetteer } from '../adapters/gazetteer/index.js';
import { Extract } from '../adapters/gazetteer/testing/extract.js';
import { twinTowns } from '../adapters/gazetteer/testing/twinTowns.js';
import { dataBlocks, headerBlock } from '../adapters/gazetteer/testing/writePbf.js';
import { readConfig } from '../config.js';
import { command, emptyInstallation } from '../testing/commands.js';
import { mountSmallDisk, whyNoSmallDisk } from '../testing/smallDisk.js';
import { startTestApp } from '../testing/testApp.js';

const downloads = mkdtempSync(join(tmpdir(), 'extracts-'));
after(() => rmSync(downloads, { recursive: true }));
const towns = twinTowns();

function download(name, content) {
  writeFileSync(join(downloads, name), content);
  return join(downloads, name);
}

async function startServer(t) {
  const server = await startTestApp();
  t.after(() => server.close());
  const { dataDir, databaseUrl } = server.context.config;
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const [member] = await server.family('A');
  const run = (...given) => command('importPlaces', env, ...given);
  const ask = (q) => member.ok('GET', `/places?${new URLSearchParams({ q, ...towns.origin })}`);
  const search = async (q) => (await ask(q)).places.map(({ name }) => name);
  return { env, run, ask, search, importFile: (...file) => run(download(...file)) };
}

test('a running server follows a region as it is imported, replaced, overlapped and removed', async (t) => {
  const { run, ask, search, importFile } = await startServer(t);
  assert.deepEqual(await ask('quillfeather'), { places: [], hasStreets: false });

  const { output } = await importFile('Moor-latest.osm.pbf', towns.toPbf());
  assert.match(output, /^\[#+ +\] \d0%$.*^Imported 10 places, 7 streets and 7 house numbers as the region "moor"/ms);
  assert.deepEqual(await search('quillfeather'), ['Quillfeather Academy']);

  await importFile('moor-260114.osm (1).pbf', twinTowns({ schoolName: 'Quillfeather College' }).toPbf());
  assert.deepEqual(await search('quillfeather'), ['Quillfeather College']);

  const streets = await search('high street');
  await importFile('county.osm', twinTowns({ schoolName: 'Quillfeather High' }).toXml());
  assert.deepEqual(await search('quillfeather'), ['Quillfeather High']);
  assert.deepEqual(await search('high street'), streets);
  assert.match((await run('--list')).output, /^county: 10 places, 7 streets .*\nmoor: 10 places.*\n$/);

  assert.match((await run('--remove', '../family')).output, /no region "..\/family". Imported: county, moor/);
  await run('--remove', 'county');
  assert.deepEqual(await search('quillfeather'), ['Quillfeather College']);
  await run('--remove', 'moor');
  assert.deepEqual(await ask('quillfeather'), { places: [], hasStreets: false });
});

test('a file of the same name from elsewhere is added, and backup and restore bring both along', async (t) => {
  const { env, importFile } = await startServer(t);
  await importFile('map.osm', towns.toXml());
  const abroad = twinTowns({ origin: { lat: -30, lng: 140 }, schoolName: 'Quillfeather Outback', firstId: -500 });
  // An editor numbers new things downwards.
  abroad.elements.node.reverse();
  assert.match((await importFile('map.osm', abroad.toXml())).output, /as the region "map-2"/);

  const restored = await emptyInstallation(t);
  assert.equal((await command('backup', env, join(downloads, 'backup'))).code, 0);
  assert.equal((await command('restore', restored, join(downloads, 'backup'))).code, 0);
  const gazetteer = await openGazetteer(readConfig(restored));
  const found = gazetteer.search('quillfeather', towns.origin).map(({ name }) => name);
  await gazetteer.close();
  assert.deepEqual(found, ['Quillfeather Academy', 'Quillfeather Outback']);
});

test('a wrong file is refused with its cause, and changes nothing', async (t) => {
  const { env, search, importFile } = await startServer(t);
  await importFile('moor.osm.pbf', towns.toPbf());
  const filesNow = () => readdirSync(env.DATA_DIR, { recursive: true }).sort();
  const [before, pbf, xml] = [filesNow(), towns.toPbf(), towns.toXml()];
  const nodesAlone = new Extract(towns.origin);
  lodash.times(1500, (east) => nodesAlone.node([east, 0]));
  const waysFirst = Buffer.concat([headerBlock(), ...[towns.elements.way, towns.elements.node].flatMap(dataBlocks)]);

  for (const [name, content, cause] of [
    ['moor.osm.pbf', pbf.subarray(0, -20), /cut off/],
    ['moor.osm.pbf', '', /cut off/],
    ['moor.osm.pbf', nodesAlone.toPbf(), /cut off/],
    ['moor.osm', xml.slice(0, -300), /cut off/],
    ['moor.osm.pbf', Buffer.from(pbf).fill(7, 300, 330), /damaged/],
    ['moor.osm.pbf', '<!DOCTYPE html><title>404 Not Found</title>', /HTML page/],
    ['moor.osm.pbf', towns.toPbf('HistoricalInformation'), /history file/],
    ['moor.osm', xml.replace(/<node.*\n/, '$&$&'), /history file/],
    ['moor.osm.pbf', waysFirst, /out of order.*osmium sort/],
    ['moor.osm.bz2', 'BZh91AY', /osmium cat/],
    ['moor.osm.pbf', headerBlock(), /holds no places/],
  ]) {
    const { code, output } = await importFile(name, content);
    assert.equal(code, 1, output);
    assert.match(output, cause);
  }
  assert.deepEqual(filesNow(), before);
  assert.deepEqual(await search('quillfeather'), ['Quillfeather Academy']);
});

test(
  'a full disk is named, whether it is full at the start or fills on the way',
  { skip: whyNoSmallDisk() },
  async (t) => {
    const disk = await mountSmallDisk();
    t.after(() => disk.close());
    const [launcher, ...inside] = [...disk.launcher, process.execPath, join(import.meta.dirname, 'importPlaces.js')];
    const env = { ...process.env, DATA_DIR: disk.folder };
    const run = () =>
      spawnSync(launcher, [...inside, download('moor.osm.pbf', towns.toPbf())], { env, encoding: 'utf8' });
    writeFileSync(join(disk.fromOutside, 'spare'), Buffer.alloc(40_000));
    await disk.fill();
    assert.match(run().stderr, /The disk is too full: this needs 1 MB/);
    rmSync(join(disk.fromOutside, 'spare'));
    assert.match(run().stderr, /The disk is full/);
    assert.deepEqual(readdirSync(disk.fromOutside), ['ballast']);
  },
);

test('a damaged region is left out, and the rest go on working', async (t) => {
  const { env, run, search, importFile } = await startServer(t);
  await importFile('moor.osm.pbf', towns.toPbf());
  writeFileSync(join(env.DATA_DIR, 'regions', 'broken.db'), 'not a database');
  assert.deepEqual(await search('quillfeather'), ['Quillfeather Academy']);
  assert.match((await run('--list')).output, /broken: cannot be read/);
});

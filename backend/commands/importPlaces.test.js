import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { COUNTRY_FILE, geoNamesLine } from '../adapters/gazetteer/testing/countryFile.js';
import { startTestApp } from '../testing/testApp.js';

// COUNTRY_FILE as GB.txt, after a readme.txt, as GeoNames zips them.
const COUNTRY_ZIP = path.join(import.meta.dirname, '../adapters/gazetteer/testing/country.zip');

async function startServer(t) {
  const server = await startTestApp();
  t.after(() => server.close());
  const { dataDir } = server.context.config;
  const [member] = await server.family('A');

  const run = (...files) =>
    spawnSync(process.execPath, [path.join(import.meta.dirname, 'importPlaces.js'), ...files], {
      env: { DATA_DIR: dataDir, INIT_CWD: dataDir },
      encoding: 'utf8',
    });
  function importFile(content, name = 'GB.txt') {
    writeFileSync(path.join(dataDir, name), content);
    return run(name);
  }
  const search = async (q, near = { lat: 51.54, lng: -0.14 }) =>
    (await member.ok('GET', `/places?${new URLSearchParams({ q, ...near })}`)).places.map(({ name }) => name);
  return { member, run, importFile, search };
}

test('a running server finds imported places at once, nearest first', async (t) => {
  const { member, run, search } = await startServer(t);
  assert.deepEqual(await search('quillfeather'), []);

  assert.match(run(COUNTRY_ZIP).stdout, /Imported 4 places/);

  assert.deepEqual(await search('quillf'), ['Quillfeather Primary School', 'Quillfeather Academy']);
  assert.equal((await search('quillf', { lat: 53.5, lng: -2.2 }))[0], 'Quillfeather Academy');
  assert.deepEqual(await search('zephyr cross station'), ['Zéphyr Cross']);
  assert.deepEqual(await search('ゼファー'), ['Zéphyr Cross']);
  const { towns } = await member.ok('GET', '/map/labels?south=51.535&north=51.545&west=-0.146&east=-0.135');
  assert.deepEqual(towns.map(({ name }) => name).sort(), [
    'Camden Town',
    'Quillfeather Primary School',
    'Zéphyr Cross',
  ]);
});

test('imported places are found by their kind, and name the positions near them', async (t) => {
  const { member, importFile, search } = await startServer(t);
  const nameAt = async (query) => (await member.ok('GET', `/places/nearest?${new URLSearchParams(query)}`)).name;
  const [village, schoolGate] = [
    { lat: 55.3, lng: -2.3 },
    { lat: 51.5412, lng: -0.145 },
  ];
  importFile(COUNTRY_FILE);
  assert.notEqual(await nameAt(village), 'Quillby');
  importFile(geoNamesLine({ id: 5, name: 'Quillby', ...village, feature: 'P.PPL' }));

  assert.equal(await nameAt(village), 'Quillby');
  assert.equal(await nameAt({ ...schoolGate, accuracyM: 10 }), 'Quillfeather Primary School');
  assert.equal(await nameAt({ ...schoolGate, accuracyM: 900 }), 'Camden Town');
  assert.deepEqual((await search('school')).slice(0, 2), ['Quillfeather Primary School', 'Quillfeather Academy']);
});

test('importing again doubles nothing, and takes new names', async (t) => {
  const { importFile, search } = await startServer(t);
  importFile(COUNTRY_FILE);
  const renamed = `\ufeff${COUNTRY_FILE.replaceAll('Academy', 'College').replaceAll('\n', '\r\n')}`;

  assert.match(importFile(renamed).stdout, /now has 4 imported places/);
  assert.deepEqual(await search('quillfeather'), ['Quillfeather Primary School', 'Quillfeather College']);
  assert.deepEqual(await search('quillfeather academy'), []);
  assert.equal((await search('camden town')).filter((name) => name === 'Camden Town').length, 1);
});

test('a school across town is found before thousands of others in the region', async (t) => {
  const { importFile, search } = await startServer(t);
  const school = (id, name, lat) => geoNamesLine({ id, name, lat, lng: -0.14, feature: 'S.SCH' });
  const far = Array.from({ length: 2500 }, (_, index) => school(index + 1, `Quillfeather ${index}`, 52.6));
  importFile([...far, school(9000, 'Quillfeather High', 51.7)].join('\n'));
  assert.equal((await search('quillfeather'))[0], 'Quillfeather High');
});

test('a file that a spreadsheet saved is read the same', async (t) => {
  const { importFile, search } = await startServer(t);
  const quoted = (line) => `${line.replace(/[^\t]+/g, '"$&"')}\t\r`;
  const saved = COUNTRY_FILE.replace('Academy', '""New"" Academy').trim().split('\n').map(quoted).join('');

  assert.match(importFile(saved).stdout, /Imported 4 places/);
  assert.deepEqual(await search('quillfeather'), ['Quillfeather Primary School', 'Quillfeather "New" Academy']);
});

test('a long import shows its progress', async (t) => {
  const { importFile } = await startServer(t);
  const well = (id) => geoNamesLine({ id, name: `Well ${id}`, lat: 52, lng: -1, feature: 'H.WLL' });
  const { stdout } = importFile(Array.from({ length: 3000 }, (_, index) => well(index + 1)).join('\n'));
  assert.match(stdout, /^\[#+ +\] \d0%$.*^Imported 3,000 places/ms);
});

test('a wrong file is refused with its reason, and imports nothing', async (t) => {
  const { run, importFile, search } = await startServer(t);
  const offTheGlobe = geoNamesLine({ id: 7, name: 'Nowhere', lat: 151.5, lng: 0, feature: 'S.SCH' });
  for (const [result, reason] of [
    [importFile(`${COUNTRY_FILE}${offTheGlobe}`), /Line 6 has "151.5" and "0", not a latitude and a longitude/],
    [importFile('name,lat,lng\nHome,51,0\n'), /Line 1 should have 19 tab-separated columns, not 1/],
    [importFile(Buffer.from(COUNTRY_FILE, 'latin1')), /not UTF-8/],
    [importFile(''), /lists no places/],
    [importFile('<html>Not found</html>', 'GB.zip'), /HTML page/],
    [importFile(readFileSync(COUNTRY_ZIP).subarray(0, 200), 'GB.zip'), /not a whole zip file/],
    [run('missing.txt'), /no such file/],
    [run(), /npm run import-places -- <file>/],
  ]) {
    assert.notEqual(result.status, 0);
    assert.match(result.stderr, reason);
  }
  assert.deepEqual(await search('quillfeather'), []);
});

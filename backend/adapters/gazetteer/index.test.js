import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { openGazetteer } from './index.js';

const LONDON = { lat: 51.5, lng: -0.12 };
const KYOTO = { lat: 35.02, lng: 135.755 };

const gazetteer = await openGazetteer({});
after(() => gazetteer.close());

const best = (query, near) => gazetteer.search(query, near)[0];

test('names the nearest town, and none in mid-ocean', () => {
  assert.equal(gazetteer.nameOf(KYOTO), 'Kyoto');
  assert.equal(gazetteer.nameOf({ lat: 0, lng: -30 }), null);
});

for (const [query, name] of [
  ['  kYOto ', 'Kyoto'],
  ['kyot', 'Kyoto'],
  ['京都', 'Kyoto'],
  ['서울', 'Seoul'],
  ['МОСКВА', 'Moscow'],
  ['القاهرة', 'Cairo'],
  ['München', 'Munich'],
  ['Mu\u0308nchen', 'Munich'],
  ['sao paulo', 'São Paulo'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['stoke on trent', 'Stoke-on-Trent'],
  ['kings lynn', "King's Lynn"],
]) {
  test(`"${query}" finds ${name}`, () => assert.equal(best(query).name, name));
}

test('a place that is found by another of its names says which', () => {
  assert.deepEqual(
    ['京都', '서울', 'München', 'Munich'].map((query) => best(query).otherName),
    ['京都', '서울', 'Munchen', null],
  );
});

test('of places with one name, the nearby one comes first', () => {
  assert.equal(best('Richmond', LONDON).area, 'England, United Kingdom');
  assert.equal(best('Richmond', { lat: 37.9, lng: -122.3 }).area, 'California, United States');
  assert.equal(best('Paris', { lat: 33.6, lng: -95.5 }).area, 'Texas, United States');
  assert.match(best('Paris', LONDON).area, /France$/);
});

test('one letter lists nearby places that have a word starting with it', () => {
  const places = gazetteer.search('s', LONDON);
  assert.equal(places.length, 12);
  assert.ok(places.every(({ name }) => /\bS/.test(name)));
  assert.ok(places.slice(0, 5).every(({ area }) => area.startsWith('England')));
});

test('a region or country after the name picks among namesakes', () => {
  assert.equal(best('Paris, Texas', LONDON).area, 'Texas, United States');
  assert.equal(best('london canada', LONDON).area, 'Ontario, Canada');
});

test('search syntax and punctuation are only text', () => {
  assert.deepEqual(gazetteer.search('"* ( - :', LONDON), []);
  assert.equal(best('"Kyoto"*').name, 'Kyoto');
  const near = fc.record({ lat: fc.integer({ min: -90, max: 90 }), lng: fc.integer({ min: -180, max: 180 }) });
  const answers = (query, point) => gazetteer.search(query, point).length <= 12;
  fc.assert(fc.property(fc.string({ unit: 'binary' }), near, answers), { seed: 1, numRuns: 300 });
});

test('labels for a map lie within its bounds, largest first', () => {
  const towns = gazetteer.townsIn({ south: 34.5, west: 135.2, north: 35.2, east: 136 });
  assert.deepEqual(
    towns.slice(0, 3).map(({ name }) => name),
    ['Osaka', 'Kyoto', 'Sakai'],
  );
  assert.ok(towns.every(({ lat, lng }) => lat >= 34.5 && lat <= 35.2 && lng >= 135.2 && lng <= 136));
});

test('a damaged file is rebuilt for all who open it at once, leaving no draft', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'towns.db');
  writeFileSync(file, 'not a database');
  writeFileSync(`${file}.draft`, 'left by a build that was killed');

  for (const rebuilt of await Promise.all([1, 2, 3].map(() => openGazetteer({ townsFile: file })))) {
    assert.equal(rebuilt.nameOf(KYOTO), 'Kyoto');
    await rebuilt.close();
  }
  assert.deepEqual(readdirSync(folder).sort(), ['towns.db', 'towns.db.lock']);
});

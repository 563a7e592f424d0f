import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { metresBetween } from '@family/rules/location/geo';
import fc from 'fast-check';
import lodash from 'lodash';
import { startTestApp } from '../../testing/testApp.js';
import { Extract } from './testing/extract.js';
import { importExtract } from './testing/importExtract.js';
import { SCHOOL_GROUNDS, twinTowns } from './testing/twinTowns.js';

const server = await startTestApp();
after(() => server.close());
const { gazetteer, config } = server.context;
const towns = twinTowns();
await importExtract(towns, config.dataDir);

const search = (query, near = [300, 0]) => gazetteer.search(query, towns.at(near));
const namesFor = (...asked) => search(...asked).map(({ name }) => name);

for (const [name, ...queries] of [
  ['Quillfeather Academy', 'quillf', 'QUILLFEATHER ACADEMY', 'academy quill', 'quillfeather eastmoor', 'ysgol gwyr'],
  ['Quillfeather Academy', 'eastmoor quillfeather', 'quillfeather school'],
  ['Café Lido', 'cafe lido', 'swimming pool', 'pool'],
  ['Ring Park', 'ring park', 'parks'],
  [
    '12 High Street',
    '12 high street',
    'High Street 12',
    '12 High St',
    '12, High St., Eastmoor QU1 2AB, United Kingdom',
  ],
  ['12 High Street', '12c high street', '12 high street zz9 9zz', 'Flat 2, 12 High Street'],
  ['12A High Street', '12a high st', '12 a high street', 'high street 12 A', 'high street 12a'],
  ['14-18 High Street', '16 high street', '14-18 high street'],
  ['High Street', 'high st', 'high', '99 high street'],
  ["St Mary's Road", 'st marys rd', 'Saint Mary’s Road', 'st. mary'],
  ["7 St Mary's Road", '7 st marys road'],
  ['Karl-Müller-Straße', 'karl muller strasse', 'KARL-MÜLLER-STR.', 'karl mueller', 'karlmüllerstraße'],
  ['3 Ffordd y Felin', '3 mill rd'],
  ['Edge Way', 'edge way'],
]) {
  for (const query of queries) test(`"${query}" finds ${name}`, () => assert.equal(namesFor(query)[0], name));
}

test('a result says its kind, street and town, and the name that it was found by', () => {
  const facts = (query) => lodash.pick(search(query)[0], ['kind', 'street', 'town', 'otherName']);
  assert.deepEqual(facts('crumbs'), { kind: 'shop', street: '12 High Street', town: 'Eastmoor', otherName: null });
  assert.deepEqual(facts('ysgol'), { kind: 'school', street: null, town: 'Eastmoor', otherName: 'Ysgol Gŵyr' });
});

test('a kind lists the nearest of that kind first, whatever they are called', () => {
  assert.deepEqual(namesFor('school').slice(0, 3), ['Quillfeather Academy', 'Westmoor School', 'School Lane']);
  assert.equal(namesFor('school', [-2000, 0])[0], 'Westmoor School');
  assert.equal(namesFor('school westmoor')[0], 'Westmoor School');
});

test('a street or an address is one result in each town', () => {
  const townsOf = (name, query = name) => lodash.map(lodash.filter(search(query), { name }), 'town');
  assert.deepEqual(townsOf('High Street'), ['Eastmoor', 'Westmoor']);
  assert.deepEqual(townsOf('12 High Street'), ['Eastmoor', 'Westmoor']);
  assert.deepEqual(townsOf('High Street', 'high street westmoor'), ['Westmoor']);
});

test("a school's suggested radius covers its grounds, and little more", () => {
  const [school] = search('quillfeather');
  const farthestM = Math.max(...SCHOOL_GROUNDS.map((corner) => metresBetween(school, towns.at(corner))));
  assert.ok(school.radiusM > farthestM && school.radiusM < farthestM + 40, `${school.radiusM} for ${farthestM}`);
  assert.equal(search('12 high street')[0].radiusM, null);
});

test('no text upsets a search', () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('st', 'school', '12', 'a', 'OR', '"', 'high*'));
  const answers = (words) => search(words.join(' ')).length <= 12;
  fc.assert(fc.property(fc.array(word), answers), { seed: 1, numRuns: 200 });
});

for (const [what, place, accuracyM, name] of [
  ['in a school, even in a named building', [730, 230], 10, 'Quillfeather Academy'],
  ['in a park made of several ways', [1600, 1000], 10, 'Ring Park'],
  ["in the park's hole, far from any street", [1800, 1000], 10, 'Millside'],
  ['on a street', [800, 20], 10, 'High Street'],
  ["on a street's remaining part", [3700, 2010], 10, 'Edge Way'],
  ['where the edge cut that street', [3400, 2000], 10, 'Eastmoor'],
  ['in the school, but vaguely', [730, 230], 300, 'Millside'],
  ['in the school, but very vaguely', [730, 230], 3000, 'Eastmoor'],
  ['with no known accuracy', [730, 230], null, 'Eastmoor'],
  ["across the river from another town's middle", [50, 800], 3000, 'Eastmoor'],
  ["across the river from another town's district", [-50, 0], 300, 'Westmoor'],
]) {
  test(`a position ${what} is named ${name}`, () =>
    assert.equal(gazetteer.nameOf({ ...towns.at(place), accuracyM }), name));
}

test('Status and the live update name a member by their street', async () => {
  const [parent, child] = await server.family('A', 'B');
  const heard = await server.listen(parent);
  await child.upload([{ ...towns.at([800, 20]), accuracyM: 8, recordedAt: new Date(server.now()).toISOString() }]);
  assert.equal((await parent.cardOf(child)).placeName, 'Near High Street');
  assert.equal(lodash.find(heard, { event: 'location:update' }).payload.placeName, 'Near High Street');
});

test('with no border in the extract, the addresses around say which town it is, and how to write one', async () => {
  const suburb = new Extract({ lat: 63.2, lng: 26.6 }, { firstId: 5000 });
  suburb.node([0, 0], { place: 'town', name: 'Lähelä' });
  for (const number of lodash.range(1, 9)) {
    suburb.node([1500 + number, 0], { 'addr:street': 'Rajatie', 'addr:housenumber': number, 'addr:city': 'Kaukola' });
  }
  await importExtract(suburb, config.dataDir, 'suburb');
  assert.equal(gazetteer.nameOf(suburb.at([1500, 50])), 'Kaukola');
  assert.equal(gazetteer.nameOf(suburb.at([100, 50])), 'Lähelä');
  assert.equal(namesFor('4 rajatie')[0], 'Rajatie 4');
});

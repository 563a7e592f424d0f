import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatCoordinates, parseCoordinates } from './coordinates.js';
import { isOnGlobe, metresBetween } from './geo.js';

const OBELISCO = { lat: -34.6037, lng: -58.3816 };

for (const text of [
  '-34.6037, -58.3816',
  '-34.6037,-58.3816',
  '  -34.6037\t-58.3816\n',
  '(-34.6037, -58.3816)',
  '−34.6037; −58.3816',
  '－３４．６０３７，－５８．３８１６',
  '-34,6037 -58,3816',
  '-34,6037, -58,3816',
  '(-34,6037,-58,3816)',
  'lat: -34.6037, lng: -58.3816',
  'Longitude -58.3816 Latitude -34.6037',
  '34.6037° S, 58.3816° W',
  '34,6037° S, 58,3816° W',
  '58.3816w 34.6037s',
  'S 34.6037 W 58.3816',
  `34°36'13.3"S 58°22'53.8"W`,
  '34º 36′ 13.3″ S, 58º 22′ 53.8″ W',
  `-34°36'13.3'' -58°22'53.8''`,
  '34 36 13.3 S 58 22 53.8 W',
  'S 34° 36.222 W 058° 22.896',
  'geo:-34.6037,-58.3816;u=35',
  'https://www.google.com/maps/place/Obelisco/@-34.6,-58.4,15z/data=!4m14!1m7!3m6!2sCongreso!8m2!3d-34.6098!4d-58.3926!3m5!8m2!3d-34.6037!4d-58.3816',
  'geo:0,0?q=-34.6037,-58.3816(Obelisco)',
  'https://www.google.com/maps/@-34.6037,-58.3816,17z',
  'https://www.google.com/maps/place/Obelisco/@-34.7,-58.5,12z/data=!4m6!3m5!8m2!3d-34.6037!4d-58.3816',
  'https://www.google.com/maps/search/?api=1&query=-34.6037%2C-58.3816',
  'Meet here: https://maps.apple.com/?q=Obelisco&ll=-34.6037,-58.3816',
  'https://www.openstreetmap.org/#map=17/-34.6037/-58.3816',
  'https://www.openstreetmap.org/?mlat=-34.6037&mlon=-58.3816#map=9/-34.9/-58.9',
]) {
  test(`reads ${JSON.stringify(text)}`, () => {
    assert.ok(metresBetween(parseCoordinates(text), OBELISCO) < 3);
  });
}

for (const text of [
  '',
  'Kyoto',
  '10 12',
  '35.0116',
  '48,8584',
  '135.7681, 35.0116',
  '35.1 N 135.2 S',
  `35°61'N 135°10'E`,
  '1.5, 2.5, 3.5',
  'https://maps.app.goo.gl/abc123',
]) {
  test(`finds no position in ${JSON.stringify(text)}`, () => assert.equal(parseCoordinates(text), null));
}

test('reads back whatever it formats', () => {
  const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const readsBack = (point) => metresBetween(parseCoordinates(formatCoordinates(point)), point) < 1;
  fc.assert(fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), readsBack), { seed: 1 });
});

test('any text gives a place on the globe or nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0123456789 .,-°'"NSEW`) });
  const isSafe = (given) => parseCoordinates(given) === null || isOnGlobe(parseCoordinates(given));
  fc.assert(fc.property(text, isSafe), { seed: 1, numRuns: 2000 });
});

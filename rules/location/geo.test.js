import assert from 'node:assert/strict';
import { test } from 'node:test';
import { metresBetween, offsetBy } from './geo.js';

test('a degree of the equator is 111.2 km, also across the date line', () => {
  assert.equal(Math.round(metresBetween({ lat: 0, lng: 10 }, { lat: 0, lng: 11 })), 111_195);
  assert.equal(Math.round(metresBetween({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111_195);
});

test('an offset lies that far away, and on the globe', () => {
  for (const from of [
    { lat: 60, lng: 179.999 },
    { lat: -33.9, lng: 18.4 },
  ]) {
    const to = offsetBy(from, 500, 80);
    assert.equal(Math.round(metresBetween(from, to)), 500);
    assert.ok(Math.abs(to.lng) <= 180);
  }
});

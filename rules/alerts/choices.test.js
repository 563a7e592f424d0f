import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EVERYTHING, changeChoices, isQuietAt, wantsCrossing } from './choices.js';

const PARTS = { memberId: ['mia', 'leo'], spotId: ['home', 'school'], type: ['arrive', 'depart'] };
const parts = Object.fromEntries(Object.entries(PARTS).map(([part, values]) => [part, fc.constantFrom(...values)]));
const choice = fc.record({ ...parts, wanted: fc.boolean() }, { requiredKeys: ['wanted'] });

test('dropping overruled choices changes no answer, and keeps the list short', () => {
  const property = fc.property(fc.array(choice, { maxLength: 80, size: 'max' }), fc.record(parts), (made, crossing) => {
    const { crossings } = made.reduce((choices, next) => changeChoices(choices, { crossing: next }), EVERYTHING);
    assert.equal(wantsCrossing(crossings, crossing), wantsCrossing(made, crossing));
    assert.ok(crossings.length <= 3 ** 3);
  });
  fc.assert(property, { seed: 14 });
});

test("quiet hours follow their own zone's clock, past midnight and over a change of the clocks", () => {
  const night = { from: '22:00', until: '07:00', timeZone: 'Europe/London' };
  const isQuiet = (hours) => (instant) => isQuietAt(hours, Date.parse(`2030-03-${instant}Z`));
  assert.deepEqual(['30T21:59', '30T22:00', '31T05:59', '31T06:00'].map(isQuiet(night)), [false, true, true, false]);
  const nap = { ...night, from: '13:00', until: '15:00' };
  assert.deepEqual(['30T12:59', '30T14:00', '30T23:00'].map(isQuiet(nap)), [false, true, false]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { dayIn } from '../time/days.js';
import { entryFormSchema } from './entrySchemas.js';
import { withDefaults } from './fieldSets.js';
import { nextOccurrence, occurrencesBetween } from './repeats.js';
import { daysCovered } from './times.js';

const plan = (fields) => withDefaults({ type: 'plan', timeZone: 'Europe/London', ...fields });
const starts = (entry, from, to) => occurrencesBetween(entry, from, to).map(({ start }) => start);

test('a repeat keeps its wall-clock time when the clocks change', () => {
  const entry = plan({ start: '2030-03-24T09:00:00.000Z', repeat: 'weekly' });
  assert.deepEqual(starts(entry, '2030-03-01', '2030-03-31'), ['2030-03-24T09:00:00.000Z', '2030-03-31T08:00:00.000Z']);
});

test('a skipped time moves on with the clocks, and a doubled one comes once', () => {
  const entry = plan({ start: '2030-01-01T01:30:00.000Z', end: '2030-01-01T02:00:00.000Z', repeat: 'daily' });
  const [{ start, end }] = occurrencesBetween(entry, '2030-03-31', '2030-03-31');
  assert.deepEqual([start, end], ['2030-03-31T01:30:00.000Z', '2030-03-31T01:30:00.000Z']);
  assert.deepEqual(starts(entry, '2030-10-27', '2030-10-27'), ['2030-10-27T00:30:00.000Z']);
});

test('monthly from 31 January gives 28 February, then 31 March, in every zone', () => {
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const entry = plan({ start: '2030-01-31', allDay: true, repeat: 'monthly', timeZone });
    assert.deepEqual(starts(entry, '2029-12-01', '2030-03-31'), ['2030-01-31', '2030-02-28', '2030-03-31']);
    assert.equal(nextOccurrence(entry, '2032-02-01').date, '2032-02-29');
  }
});

test('a plan is found on each day that it spans, but not on the one whose midnight ends it', () => {
  const entry = plan({ start: '2030-01-04T18:00:00.000Z', end: '2030-01-07T00:00:00.000Z', repeat: 'weekly' });
  assert.deepEqual(daysCovered(entry), { firstDay: '2030-01-04', lastDay: '2030-01-06' });
  assert.deepEqual(starts(entry, '2030-01-13', '2030-01-13'), ['2030-01-11T18:00:00.000Z']);
  assert.deepEqual(starts(entry, '2030-01-14', '2030-01-17'), []);
});

test("every repeat agrees with Luxon's calendar arithmetic", () => {
  const zones = fc.constantFrom('America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'UTC');
  const units = fc.constantFrom(['daily', 'days'], ['weekly', 'weeks'], ['monthly', 'months']);
  const agrees = fc.property(zones, units, fc.nat(500_000), fc.nat(400), (zone, [repeat, unit], minutes, count) => {
    const first = DateTime.fromISO('2030-01-01', { zone }).plus({ minutes });
    const expected = first.plus({ [unit]: count });
    fc.pre(expected.getPossibleOffsets().length === 1);
    const entry = plan({ start: first.toUTC().toISO(), repeat, timeZone: zone });
    const day = dayIn(zone, expected.toMillis());
    assert.equal(day, expected.toISODate());
    assert.deepEqual(starts(entry, day, day), [expected.toUTC().toISO()]);
  });
  fc.assert(agrees, { seed: 1, numRuns: 1000 });
});

test('an entry in a zone that this device does not know still has its occurrences', () => {
  const entry = plan({ start: '2030-07-01T12:00:00.000Z', repeat: 'weekly', timeZone: 'Europe/Not_Yet_Named' });
  assert.deepEqual(starts(entry, '2030-07-06', '2030-07-10'), ['2030-07-08T12:00:00.000Z']);
});

test('the form refuses a plan that is still going on when it repeats', () => {
  const isValid = (fields) => entryFormSchema.isValidSync(plan({ title: 'Judo', ...fields }));
  const term = { start: '2030-01-07T16:00:00Z', end: '2030-03-25T17:00:00Z' };
  const week = { allDay: true, start: '2030-01-07', end: '2030-01-13' };
  assert.deepEqual([isValid(term), isValid({ ...term, repeat: 'weekly' })], [true, false]);
  assert.equal(isValid({ ...week, repeat: 'weekly' }), true);
  assert.equal(isValid({ ...week, end: '2030-01-14', repeat: 'weekly' }), false);
  assert.equal(isValid({ start: '2030-01-07T22:00:00Z', end: '2030-01-08T06:00:00Z', repeat: 'daily' }), true);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import rrule from 'rrule';
import { addDays } from '../time/days.js';
import { withExceptions } from './exceptions.js';
import { withDefaults } from './fieldSets.js';
import { dayRangeOf, nextOccurrence, occurrencesBetween } from './repeats.js';

const { RRule, RRuleSet } = rrule;

const plan = (fields) => withDefaults({ type: 'plan', timeZone: 'Europe/London', ...fields });
const datesOf = (entry, from, to) => occurrencesBetween(entry, from, to).map(({ date }) => date);

const rules = fc.record({
  timeZone: fc.constantFrom('Europe/London', 'America/New_York', 'Australia/Sydney', 'America/Santiago', 'Asia/Tokyo'),
  firstDay: fc.nat(800).map((days) => addDays('2030-01-01', days)),
  // RFC 5545 drops a time that the clocks skip, where we move it on.
  clock: fc.constantFrom('04:30', '09:00', '22:45'),
  repeat: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
  repeatEvery: fc.integer({ min: 1, max: 5 }),
  repeatDays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
  untilDays: fc.option(fc.nat(1500)),
  fromDays: fc.integer({ min: -30, max: 1200 }),
  skipped: fc.array(fc.nat(20), { maxLength: 3 }),
});

test('dates and times agree with an independent RFC 5545 implementation, on both sides of the equator', () => {
  const agrees = fc.property(rules, ({ firstDay, clock, untilDays, fromDays, skipped, ...rule }) => {
    // It also drops a month that is too short, where we take its last day.
    fc.pre(['daily', 'weekly'].includes(rule.repeat) || firstDay.slice(8) <= '28');
    const wall = (day, time = clock) => new Date(`${day}T${time}Z`);
    const inZone = (day) => DateTime.fromISO(`${day}T${clock}`, { zone: rule.timeZone }).toUTC().toISO();
    const repeatUntil = untilDays === null ? null : addDays(firstDay, untilDays);
    const [from, to] = [addDays(firstDay, fromDays), addDays(firstDay, fromDays + 399)];

    const reference = new RRule({
      freq: RRule[rule.repeat.toUpperCase()],
      interval: rule.repeatEvery,
      byweekday: rule.repeat === 'weekly' ? rule.repeatDays?.map((day) => day - 1) : undefined,
      wkst: RRule.MO,
      dtstart: wall(firstDay),
      until: repeatUntil && wall(repeatUntil, '23:59'),
    });
    const between = (set) => set.between(wall(from), wall(to), true).map((date) => date.toISOString().slice(0, 10));
    const all = between(reference);
    const skippedDays = skipped.map((index) => all[index]).filter(Boolean);
    const set = new RRuleSet();
    set.rrule(reference);
    for (const day of skippedDays) set.exdate(wall(day));

    const skips = Object.fromEntries(skippedDays.map((day) => [day, { isSkipped: true }]));
    const entry = withExceptions(plan({ ...rule, repeatUntil, start: inZone(firstDay) }), skips);
    const ours = occurrencesBetween(entry, from, to).filter(({ isSkipped }) => !isSkipped);
    assert.deepEqual(
      ours.map(({ date, start }) => [date, start]),
      between(set).map((day) => [day, inZone(day)]),
    );
    assert.equal(nextOccurrence(entry, from)?.date, set.after(wall(from), true)?.toISOString().slice(0, 10));
    const { firstDay: earliest, lastDay: latest } = dayRangeOf(entry);
    assert.ok(all.every((day) => day >= earliest && day <= latest));
  });
  fc.assert(agrees, { seed: 5545, numRuns: 300, unbiased: true });
});

test('yearly from 29 February gives 28 February in other years', () => {
  const entry = plan({ start: '2028-02-29', allDay: true, repeat: 'yearly' });
  assert.deepEqual(datesOf(entry, '2030-06-01', '2032-06-01'), ['2031-02-28', '2032-02-29']);
});

test('the next occurrence is found a year away, across a summer, and where it was moved to', () => {
  const birthday = plan({ start: '2030-01-05', allDay: true, repeat: 'yearly' });
  assert.equal(nextOccurrence(birthday, '2030-01-06').date, '2031-01-05');

  const summer = Array.from({ length: 150 }, (_, days) => [addDays('2030-06-01', days), { isSkipped: true }]);
  const school = withExceptions(
    plan({ start: '2030-01-07', allDay: true, repeat: 'daily' }),
    Object.fromEntries(summer),
  );
  assert.equal(nextOccurrence(school, '2030-06-01').date, '2030-10-29');
  const moved = withExceptions(school, { '2030-01-07': { start: '2030-08-01' }, '2032-01-01': { title: 'Fair' } });
  assert.equal(nextOccurrence(moved, '2030-06-01').day, '2030-08-01');
  assert.equal(nextOccurrence(moved, '2030-06-01', ({ entry }) => entry.title === 'Fair').date, '2032-01-01');
});

test('a search that nothing satisfies ends soon', () => {
  let asked = 0;
  const daily = plan({ start: '2030-01-07', allDay: true, repeat: 'daily' });
  assert.equal(
    nextOccurrence(daily, '2030-01-07', () => ++asked < 0),
    undefined,
  );
  assert.ok(asked <= 100);
});

test('a stored daily plan that lasts a thousand years gives one day only a month of its dates', () => {
  const entry = plan({ start: '1900-01-01', end: '2999-12-31', allDay: true, repeat: 'daily' });
  assert.equal(datesOf(entry, '2030-01-01', '2030-01-01').length, 32);
});

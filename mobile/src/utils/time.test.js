import { DAY, HOUR, MINUTE } from '@family/rules/time/durations';
import { Settings } from 'luxon';
import { formatAge, formatDay, formatMoment, formatSpan } from './time';

const at = Date.parse;

beforeAll(() => {
  Settings.defaultZone = 'Europe/London';
});

afterEach(() => jest.restoreAllMocks());

/** The module as it loads on a phone with these settings. */
function timeOn(languageTag, calendar) {
  let time;
  // Or the usual fake, once loaded, would be kept.
  jest.resetModules();
  jest.isolateModules(() => {
    jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }], getCalendars: () => [calendar] }));
    require('luxon').Settings.defaultZone = 'UTC';
    time = require('./time');
  });
  return time;
}

test.each([
  ['en-US', true, /^00:05$/],
  ['en-GB', false, /^12:05\sam$/],
  ['en-US', null, /^12:05\sAM$/],
])('the clock in %s follows the 24-hour setting %s', (locale, uses24hourClock, expected) => {
  expect(timeOn(locale, { uses24hourClock }).formatClock('2030-01-31T00:05:00Z')).toMatch(expected);
});

test('the week starts on the phone’s first day, counted from Monday', () => {
  const [sunday, monday, saturday] = [1, 2, 7];
  // As on Hermes.
  jest.replaceProperty(globalThis, 'Intl', Object.create(Intl, { Locale: { value: undefined } }));
  expect([sunday, monday, saturday].map((firstWeekday) => timeOn('en-US', { firstWeekday }).firstWeekday())).toEqual([
    7, 1, 6,
  ]);
});

test('days are named by the calendar, also across a change of the clocks', () => {
  const now = at('2030-03-31T23:10:00Z');
  expect(formatDay('2030-03-31T23:01:00Z', now)).toBe('Today');
  expect(formatDay('2030-03-31T00:01:00Z', now)).toBe('Yesterday');
  expect(formatDay('2030-04-02', now)).toBe('Tomorrow');
  expect(formatDay('2030-03-30', now)).toBe('Sat, Mar 30');
  expect(formatDay('2029-12-31', now)).toBe('Mon, Dec 31, 2029');
});

test('a time that is not today says which day', () => {
  const now = at('2030-01-31T09:00:00Z');
  expect(formatMoment('2030-01-31T08:12:00Z', now)).toBe('08:12');
  expect(formatMoment('2030-01-30T15:42:00Z', now)).toBe('Yesterday 15:42');
});

test.each([
  [-MINUTE, 'Just now'],
  [MINUTE - 1, 'Just now'],
  [12.9 * MINUTE, '12 min ago'],
  [95 * MINUTE, '1 h 35 min ago'],
  [30.5 * HOUR, '1 day 6 h ago'],
  [2.5 * DAY, '2 days ago'],
])('an age of %d ms reads "%s"', (age, text) => {
  expect(formatAge(10 * DAY - age, 10 * DAY)).toBe(text);
});

test('a span leaves out its empty units, and is never less than a minute', () => {
  expect([10, 7 * HOUR, 7.5 * HOUR, DAY + 5 * MINUTE].map(formatSpan)).toEqual(['1 min', '7 h', '7 h 30 min', '1 day']);
});

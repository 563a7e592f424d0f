import { IANAZone, SystemZone } from 'luxon';
import { DAY, MINUTE } from './durations.js';

// A day is 'YYYY-MM-DD', so days compare as text. A wall time is what a zone's clocks show, read as if it were UTC.

const MOST_REMEMBERED = 10_000;

/** A calendar asks the same few hundred questions thousands of times. */
function remembering(lookUp) {
  const known = new Map();
  return (key) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, lookUp(key));
    return known.get(key);
  };
}

/** An older phone may not know a zone's newer name, such as Europe/Kyiv. Its own zone is the family's most likely one. */
function lookUpOffset(name, time) {
  const zone = IANAZone.create(name);
  return Math.round((zone.isValid ? zone : SystemZone.instance).offset(time) * MINUTE);
}

const midnightOffsetsIn = remembering((zone) => remembering((dayNumber) => lookUpOffset(zone, dayNumber * DAY)));

/** Each look-up goes through Intl, which is too slow for a calendar. Only a day on which the clocks change needs one. */
function offsetAt(zone, time) {
  const [dayNumber, offsetAtMidnight] = [Math.floor(time / DAY), midnightOffsetsIn(zone)];
  const offset = offsetAtMidnight(dayNumber);
  return offset === offsetAtMidnight(dayNumber + 1) ? offset : lookUpOffset(zone, time);
}

export const toWallTime = (time, zone) => time + offsetAt(zone, time);

/** A time that the clocks skip moves forward with them, and one that they repeat means the first. */
export function fromWallTime(wallTime, zone) {
  const [before, after] = [wallTime - DAY, wallTime + DAY].map((time) => wallTime - offsetAt(zone, time));
  return toWallTime(before, zone) !== wallTime && toWallTime(after, zone) === wallTime ? after : before;
}

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text);

const dayNumbered = remembering((dayNumber) => new Date(dayNumber * DAY).toISOString().slice(0, 10));

export const dayIn = (zone, time) => dayNumbered(Math.floor(toWallTime(time, zone) / DAY));

export const startOfDay = (day, zone) => fromWallTime(Date.parse(day), zone);

export const addDays = (day, count) => dayNumbered(Math.floor(Date.parse(day) / DAY + count));

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

const monthNumber = (day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

/** Counts calendar months, whatever the days of the month. */
export const monthsBetween = (from, to) => monthNumber(to) - monthNumber(from);

/** The same day of the month, or the last day of a month that is too short. */
export function addMonths(day, count) {
  const month = monthNumber(day) + count;
  const dayOfThatMonth = (number) => Date.UTC(Math.floor(month / 12), month % 12, number);
  const lastDay = Date.UTC(Math.floor(month / 12), (month % 12) + 1, 0);
  return new Date(Math.min(dayOfThatMonth(Number(day.slice(8))), lastDay)).toISOString().slice(0, 10);
}

/** From 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day) => new Date(Date.parse(day)).getUTCDay() || 7;

export const earlierOf = (a, b) => (b < a ? b : a);

export const laterOf = (a, b) => (b > a ? b : a);

import { addDays, addMonths, dayIn, daysBetween, fromWallTime, monthsBetween, toWallTime } from '../time/days.js';
import { DAY } from '../time/durations.js';

const everyDays = (days) => ({
  nth: (first, index) => addDays(first, index * days),
  indexNear: (first, day) => Math.floor(daysBetween(first, day) / days),
});

// Each date is counted from the first, so that monthly from 31 January gives 28 February and then 31 March.
const SERIES = { daily: everyDays(1), weekly: everyDays(7), monthly: { nth: addMonths, indexNear: monthsBetween } };

const NO_LAST_DAY = '9999-12-31';

export const repeats = (entry) => entry.repeat !== 'none';

/** The time that dates an entry: when a plan starts or a to-do is due. It is null for an undated entry. */
export const anchorOf = ({ type, start, end, due }) => (type === 'todo' ? (due ?? start) : (start ?? due)) ?? end;

/** The days that an entry, or one occurrence's `times`, cover in a zone. An undated entry is on the day it was made. */
export function daysCovered(entry, times = entry, zone = entry.timeZone) {
  const anchor = anchorOf({ type: entry.type, start: times.start, end: times.end, due: times.due });
  const end = entry.type === 'plan' ? times.end : null;
  const isDated = anchor !== null && entry.allDay;
  const firstDay = isDated ? anchor : dayIn(zone, Date.parse(anchor ?? entry.createdAt));
  if (!end) return { firstDay, lastDay: firstDay };
  // A plan that ends at midnight is not on the day that begins then.
  const lastDay = isDated ? end : dayIn(zone, Date.parse(end) - 1);
  return { firstDay, lastDay: lastDay > firstDay ? lastDay : firstDay };
}

/** The days between which all of an entry's occurrences lie. */
export const lifeOf = (entry) => ({ ...daysCovered(entry), ...(repeats(entry) && { lastDay: NO_LAST_DAY }) });

function timesMovedBy(days, { allDay, timeZone, start, end, due }) {
  function move(time) {
    if (time === null || days === 0) return time;
    if (allDay) return addDays(time, days);
    return new Date(fromWallTime(toWallTime(Date.parse(time), timeZone) + days * DAY, timeZone)).toISOString();
  }
  const times = { start: move(start), end: move(end), due: move(due) };
  // A start in an hour that the clocks skip can overtake the end.
  return times.start && times.end && times.end < times.start ? { ...times, end: times.start } : times;
}

/**
 * An entry's occurrences that touch the days `from` to `to` in its own zone, oldest first, as `{date, start, end, due}`.
 * Repeats keep their wall-clock time when the clocks change.
 */
export function occurrencesBetween(entry, from, to) {
  const { firstDay, lastDay } = daysCovered(entry);
  const on = (date) => ({ date, ...timesMovedBy(daysBetween(firstDay, date), entry) });
  if (!repeats(entry)) return firstDay <= to && lastDay >= from ? [on(firstDay)] : [];

  const { nth, indexNear } = SERIES[entry.repeat];
  const earliest = addDays(from, -daysBetween(firstDay, lastDay));
  const occurrences = [];
  for (let index = Math.max(0, indexNear(firstDay, earliest)); ; index++) {
    const date = nth(firstDay, index);
    if (date > to) return occurrences;
    if (date >= earliest) occurrences.push(on(date));
  }
}

/** The occurrence of a repeat on `date`, if it has one. Any other entry has just one, whatever the date. */
export function occurrenceOn(entry, date) {
  const day = repeats(entry) ? date : daysCovered(entry).firstDay;
  return occurrencesBetween(entry, day, day).find((occurrence) => occurrence.date === day);
}

/** No repeat has a longer gap than this between two dates. */
export const LONGEST_GAP_DAYS = 31;
const LONGEST_GAPS = { daily: 1, weekly: 7, monthly: LONGEST_GAP_DAYS };

/** Whether a plan is still going on when it next starts, as happens if its end is taken for the last day of the repeat. */
export function overlapsItself({ repeat, allDay, start, end }) {
  if (!(repeat in LONGEST_GAPS) || !start || !end) return false;
  return Date.parse(end) - Date.parse(start) + (allDay ? DAY : 0) > LONGEST_GAPS[repeat] * DAY;
}

/** The first occurrence on or after a day that `isWanted`. A repeat is searched for two of its longest gaps. */
export function nextOccurrence(entry, day, isWanted = () => true) {
  const { firstDay } = daysCovered(entry);
  const from = firstDay > day ? firstDay : day;
  const step = LONGEST_GAPS[entry.repeat] ?? LONGEST_GAP_DAYS;
  for (let offset = 0; offset < 2 * LONGEST_GAP_DAYS; offset += step) {
    const found = occurrencesBetween(entry, addDays(from, offset), addDays(from, offset + step - 1)).find(isWanted);
    if (found || !repeats(entry)) return found;
  }
}

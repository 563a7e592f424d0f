import { addDays, dayIn, fromWallTime, isDay, laterOf, toWallTime } from '../time/days.js';
import { DAY } from '../time/durations.js';
import { iso } from '../time/iso.js';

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
  return { firstDay, lastDay: laterOf(firstDay, isDated ? end : dayIn(zone, Date.parse(end) - 1)) };
}

/** Keeps the wall-clock times when the clocks change. */
export function timesMovedBy(days, { allDay, timeZone, start, end, due }) {
  function move(time) {
    if (time === null || days === 0) return time;
    if (allDay) return addDays(time, days);
    return iso(fromWallTime(toWallTime(Date.parse(time), timeZone) + days * DAY, timeZone));
  }
  const times = { start: move(start), end: move(end), due: move(due) };
  // A start in an hour that the clocks skip can overtake the end.
  return times.start && times.end && times.end < times.start ? { ...times, end: times.start } : times;
}

/** In milliseconds. An all-day plan lasts through its last day. */
export const lengthOf = ({ start, end }) =>
  start && end ? Date.parse(end) - Date.parse(start) + (isDay(start) ? DAY : 0) : 0;

/** What is wrong with a whole entry's times, as `{path, message}`, if anything is. */
export function findTimeFault({ allDay, start, end, due }) {
  const misfit = Object.entries({ start, end, due }).find(([, time]) => time && isDay(time) !== Boolean(allDay));
  if (misfit) {
    const message = allDay ? 'An all-day entry takes a date with no time' : 'Choose a time, or make it all-day';
    return { path: misfit[0], message };
  }
  if (start && end && end < start) return { path: 'end', message: 'The end must be on or after the start' };
}

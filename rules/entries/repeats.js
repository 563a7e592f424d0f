import { addDays, daysBetween, earlierOf, isDay, laterOf } from '../time/days.js';
import { iso } from '../time/iso.js';
import { DETAIL_FIELDS, pickFields } from './fieldSets.js';
import { FIRST_DAY, LAST_DAY, longestDaysOf, repeats } from './recurrence.js';
import { datesOfPart, isSeries, partOn, partsOf } from './series.js';
import { daysCovered, findTimeFault, timesMovedBy } from './times.js';

// An occurrence is `{date, day, start, end, due, isSkipped, entry}`. Its `date` is its name, which it keeps when it is
// moved to another `day`. Its `entry` has the fields that hold for that date, such as who it was handed on to.

/** Names the only occurrence of an entry that does not repeat. It is not a date, so it lasts through edits. */
export const ONLY_KEY = 'only';

export const occurrenceKeyOf = (entry, date) => (isSeries(entry) ? date : ONLY_KEY);

export const isMoved = (exception) => Boolean(exception?.start ?? exception?.end ?? exception?.due);

function endAfter(start, usual) {
  if (!usual.start || !usual.end || isDay(start) !== isDay(usual.start)) return null;
  const end = iso(Date.parse(start) + Date.parse(usual.end) - Date.parse(usual.start));
  return isDay(start) ? end.slice(0, 10) : end;
}

/** A date with only its own start keeps its length. So does one whose own end no longer fits its start. */
function ownTimes(type, usual, own) {
  if (type === 'todo') return own.due ? { start: null, end: null, due: own.due } : usual;
  const start = own.start ?? usual.start;
  if (!start) return usual;
  const fits = own.end && !findTimeFault({ allDay: isDay(start), start, end: own.end });
  return { start, end: fits ? own.end : endAfter(start, usual), due: null };
}

function occurrenceOf(entry, date, firstDay, exception) {
  const usual = timesMovedBy(daysBetween(firstDay, date), entry);
  if (!exception)
    return { date, day: date, start: usual.start, end: usual.end, due: usual.due, isSkipped: false, entry };
  const times = isMoved(exception) ? ownTimes(entry.type, usual, exception) : usual;
  const allDay = isDay(times.start ?? times.due ?? times.end);
  const own = { ...entry, ...pickFields(exception, DETAIL_FIELDS), allDay };
  const day = times === usual ? date : daysCovered(own, times).firstDay;
  return { date, day, ...times, isSkipped: Boolean(exception.isSkipped), entry: own };
}

/** How many days after its date an occurrence may still be going on. */
function reachOf(entry, { firstDay, lastDay }) {
  const days = daysBetween(firstDay, lastDay);
  return repeats(entry) ? Math.min(days, longestDaysOf(entry)) : days;
}

/** A part's occurrences that touch some days and have not been moved. */
function* unmovedIn(part, from, to) {
  const { entry } = part;
  const covered = daysCovered(entry);
  for (const date of datesOfPart(part, addDays(from, -reachOf(entry, covered)), to, covered.firstDay)) {
    const exception = entry.exceptions[date];
    if (!isMoved(exception)) yield occurrenceOf(entry, date, covered.firstDay, exception);
  }
}

/** The occurrence of a series that is named `date`, if it has one. Any other entry has just one, whatever the date. */
export function occurrenceOn(entry, date) {
  if (!isSeries(entry)) {
    const { firstDay } = daysCovered(entry);
    return occurrenceOf(entry, firstDay, firstDay, entry.exceptions[ONLY_KEY]);
  }
  const part = partOn(entry, date);
  if (!part || datesOfPart(part, date, date).next().done) return undefined;
  return occurrenceOf(part.entry, date, daysCovered(part.entry).firstDay, entry.exceptions[date]);
}

const lastDayOf = (occurrence) => daysCovered(occurrence.entry, occurrence).lastDay;

/** The occurrences that may lie anywhere: those of a series that were moved, or the only one. */
function looseIn(entry, from, to) {
  const dates = isSeries(entry)
    ? Object.keys(entry.exceptions).filter((key) => isMoved(entry.exceptions[key]))
    : [null];
  return dates
    .map((date) => occurrenceOn(entry, date))
    .filter((it) => it && it.day <= to && (it.day >= from || lastDayOf(it) >= from));
}

const positionOf = ({ day, start, due }) => `${day} ${start ?? due}`;
const inOrder = (occurrences) => occurrences.sort((a, b) => (positionOf(a) < positionOf(b) ? -1 : 1));

/** An entry's occurrences that touch the days `from` to `to` in its own zone, oldest first, skipped ones included. */
export function occurrencesBetween(entry, from, to) {
  const loose = looseIn(entry, from, to);
  if (!isSeries(entry)) return loose;
  const unmoved = partsOf(entry).flatMap((part) => [...unmovedIn(part, from, to)]);
  return loose.length > 0 ? inOrder([...unmoved, ...loose]) : unmoved;
}

// Dates with no exception differ only in their times, so a search that so many have failed is hopeless.
const MOST_ALIKE_TRIED = 100;

function firstWantedIn(part, day, isWanted) {
  let alike = 0;
  for (const occurrence of unmovedIn(part, day, LAST_DAY)) {
    if (isWanted(occurrence)) return [occurrence];
    if (!(occurrence.date in part.entry.exceptions) && ++alike >= MOST_ALIKE_TRIED) break;
  }
  const later = Object.keys(part.entry.exceptions).filter(
    (date) => date >= laterOf(day, part.from) && date <= part.until,
  );
  return later.map((date) => occurrenceOn(part.entry, date)).filter((it) => it?.day >= day && isWanted(it));
}

/** The first occurrence that touches a day or any later one, is not skipped and `isWanted`, however far off it is. */
export function nextOccurrence(entry, day, isWanted = () => true) {
  const holds = (occurrence) => !occurrence.isSkipped && isWanted(occurrence);
  const unmoved = isSeries(entry) ? partsOf(entry).flatMap((part) => firstWantedIn(part, day, holds)) : [];
  return inOrder([...unmoved, ...looseIn(entry, day, LAST_DAY).filter(holds)])[0];
}

/** Two days between which all of an entry's occurrences lie. */
export function dayRangeOf(entry) {
  if (!isSeries(entry)) return daysCovered(entry);
  const ofParts = partsOf(entry).flatMap(({ from, until, entry: version }) => {
    const covered = daysCovered(version);
    const lastDate = earlierOf(until, repeats(version) ? (version.repeatUntil ?? LAST_DAY) : covered.firstDay);
    return [laterOf(from, covered.firstDay), addDays(lastDate, reachOf(version, covered))];
  });
  const days = [...ofParts, ...looseIn(entry, FIRST_DAY, LAST_DAY).flatMap((it) => [it.day, lastDayOf(it)])];
  return { firstDay: days.reduce(earlierOf), lastDay: days.reduce(laterOf) };
}

import { addDays, dayIn, startOfDay } from '@family/rules/time/days';
import { DAY } from '@family/rules/time/durations';
import { canBeTicked, findCompletion, statusOf } from '@family/rules/entries/occurrenceStatus';
import { FIRST_DAY, LAST_DAY, repeats } from '@family/rules/entries/recurrence';
import { dayRangeOf, isMoved, nextOccurrence, occurrenceOn, occurrencesBetween } from '@family/rules/entries/repeats';
import { isSeries, someVersion } from '@family/rules/entries/series';
import { anchorOf, daysCovered } from '@family/rules/entries/times';
import { iso } from '@family/rules/time/iso';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { deviceTimeZone } from '../../utils/time';

// The most by which the same moment's date differs between two zones.
const ZONE_SLACK_DAYS = 2;
const DONE_SHOWN_FOR_MS = 30 * DAY;
const MISSED_SHOWN_FOR_DAYS = 31;

function placeOnPhone(occurrence, zone) {
  const { entry, day } = occurrence;
  const anchor = anchorOf({ ...occurrence, type: entry.type });
  if (!anchor) return { firstDay: day, lastDay: day, startsAt: null, endsAt: null, isUndated: !repeats(entry) };
  const days = daysCovered(entry, occurrence, zone);
  const times = entry.allDay
    ? { startsAt: startOfDay(days.firstDay, zone), endsAt: startOfDay(addDays(days.lastDay, 1), zone) }
    : { startsAt: Date.parse(anchor), endsAt: occurrence.end && Date.parse(occurrence.end) };
  return { ...days, ...times, isUndated: false };
}

/** The only occurrence of an entry keeps the state of a tick that was made before it was moved. */
function syncOf(entry, date) {
  const ofDate = isSeries(entry) ? entry.syncByDate[date] : Object.values(entry.syncByDate)[0];
  return ofDate?.status === 'failed' ? ofDate : (entry.sync ?? ofDate ?? null);
}

/** Gives a function that adds all that a screen needs to one of an entry's occurrences, in the phone's own zone. */
export function describer({ completions }, now) {
  const zone = deviceTimeZone();
  return (entry, occurrence) => {
    const { date } = occurrence;
    const completion = findCompletion(entry, date, completions.get(entry.id));
    return {
      ...{ key: `${entry.id}/${date}`, entryId: entry.id, sync: syncOf(entry, date) },
      isMoved: isSeries(entry) && isMoved(entry.exceptions[date]),
      wasEverTicked: Boolean(completion),
      isTooEarly: occurrence.entry.type === 'todo' && !canBeTicked(entry, date, now),
      ...occurrence,
      ...placeOnPhone(occurrence, zone),
      ...statusOf(occurrence, completion, now),
    };
  };
}

const inOrder = (occurrences) => orderBy(occurrences, ['firstDay', 'startsAt', 'entry.title', 'key']);

/** Goes by the text of the times alone, since most of a large calendar is far from any one month. */
function isNear(entry, from, to) {
  if (isSeries(entry)) return true;
  const first = anchorOf(entry) ?? entry.createdAt;
  return first.slice(0, 10) <= to && (first >= from || entry.end >= from);
}

/** The dated occurrences that touch the days `from` to `to` on this phone, in order, skipped ones too. */
export function calendarIn(view, from, to, now) {
  const describe = describer(view, now);
  const around = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  const occurrences = [...view.entries.values()]
    .filter((entry) => isNear(entry, ...around))
    .flatMap((entry) => occurrencesBetween(entry, ...around).map((occurrence) => describe(entry, occurrence)));
  return inOrder(
    occurrences.filter(({ isUndated, firstDay, lastDay }) => !isUndated && firstDay <= to && lastDay >= from),
  );
}

export const occurrencesIn = (view, from, to, now) =>
  calendarIn(view, from, to, now).filter(({ status }) => status !== 'skipped');

function lastOccurrence(entry) {
  const { lastDay } = dayRangeOf(entry);
  // A repeat with no end has come here only if every date within reach is skipped.
  return occurrencesBetween(entry, FIRST_DAY, lastDay < LAST_DAY ? lastDay : daysCovered(entry).firstDay).at(-1);
}

/** The occurrence on `date`. If there is none, as after an edit, the next one, or the last of a repeat that is over. */
export function findOccurrence(view, entryId, date, now) {
  const entry = view.entries.get(entryId);
  if (!entry) return undefined;
  const day = /^[12]\d{3}-\d\d-\d\d$/.test(date) && Date.parse(date) ? date : dayIn(entry.timeZone, now);
  const occurrence = occurrenceOn(entry, day) ?? nextOccurrence(entry, day) ?? lastOccurrence(entry);
  return occurrence && describer(view, now)(entry, occurrence);
}

/** Of a repeat: today's or else the one last missed, and the next that is open. */
function waitingOf(entry, describe, today) {
  const recent = occurrencesBetween(entry, addDays(today, -MISSED_SHOWN_FOR_DAYS), addDays(today, ZONE_SLACK_DAYS))
    .map((occurrence) => describe(entry, occurrence))
    .filter(({ firstDay }) => firstDay <= today);
  const current = recent.filter(({ firstDay, status }) => firstDay === recent.at(-1).firstDay && status !== 'done');
  const next = nextOccurrence(entry, addDays(today, -ZONE_SLACK_DAYS), (occurrence) => {
    const { firstDay, status } = describe(entry, occurrence);
    return firstDay > today && status !== 'done';
  });
  return next ? [...current, describe(entry, next)] : current;
}

/** `today` also holds whatever is overdue or undated, and `done` the last 30 days' ticks, newest first. */
export function todosIn(view, now) {
  const describe = describer(view, now);
  const today = dayIn(deviceTimeZone(), now);
  const since = iso(now - DONE_SHOWN_FOR_MS);
  const isLongDone = (completion) => completion?.status === 'done' && completion.doneAt < since;

  function toList(entry) {
    if (!someVersion(entry, ({ type }) => type === 'todo')) return [];
    const completions = view.completions.get(entry.id) ?? {};
    if (!isSeries(entry)) {
      return isLongDone(findCompletion(entry, null, completions)) ? [] : [describe(entry, occurrenceOn(entry))];
    }
    const ticked = Object.values(completions).filter((it) => it.status === 'done' && !isLongDone(it));
    const done = compact(ticked.map(({ date }) => occurrenceOn(entry, date))).map((it) => describe(entry, it));
    return uniqBy([...done, ...waitingOf(entry, describe, today)], 'key');
  }

  const todos = [...view.entries.values()]
    .flatMap(toList)
    .filter(({ entry, status }) => entry.type === 'todo' && status !== 'skipped');
  const open = todos.filter(({ status }) => status !== 'done');
  const isUpcoming = ({ isUndated, firstDay }) => !isUndated && firstDay > today;
  return {
    today: orderBy(inOrder(open.filter((todo) => !isUpcoming(todo))), 'isUndated'),
    upcoming: inOrder(open.filter(isUpcoming)),
    done: orderBy(
      todos.filter((todo) => todo.status === 'done' && !isLongDone(todo)),
      'doneAt',
      'desc',
    ),
  };
}

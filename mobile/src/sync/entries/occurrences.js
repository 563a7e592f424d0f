import { addDays, dayIn, startOfDay } from '@family/rules/time/days';
import { DAY } from '@family/rules/time/durations';
import { findMark, statusOf } from '@family/rules/entries/occurrenceStatus';
import {
  LONGEST_GAP_DAYS,
  anchorOf,
  daysCovered,
  nextOccurrence,
  occurrenceOn,
  occurrencesBetween,
  repeats,
} from '@family/rules/entries/repeats';
import { iso } from '@family/rules/time/iso';
import orderBy from 'lodash/orderBy';
import { deviceTimeZone } from '../../utils/time';

// The most by which the same moment's date differs between two zones.
const ZONE_SLACK_DAYS = 2;
const DONE_SHOWN_FOR_MS = 30 * DAY;

function placeOnPhone(entry, occurrence, zone) {
  const anchor = anchorOf({ ...occurrence, type: entry.type });
  const { date } = occurrence;
  if (!anchor) return { firstDay: date, lastDay: date, startsAt: null, endsAt: null, isUndated: !repeats(entry) };
  const days = daysCovered(entry, occurrence, zone);
  const times = entry.allDay
    ? { startsAt: startOfDay(days.firstDay, zone), endsAt: startOfDay(addDays(days.lastDay, 1), zone) }
    : { startsAt: Date.parse(anchor), endsAt: occurrence.end && Date.parse(occurrence.end) };
  return { ...days, ...times, isUndated: false };
}

/** Gives a function that adds all that a screen needs to one of an entry's occurrences, in the phone's own zone. */
function describer({ marks }, now) {
  const zone = deviceTimeZone();
  return (entry, occurrence) => {
    const mark = findMark(entry, occurrence.date, marks.get(entry.id));
    return {
      ...{ key: `${entry.id}/${occurrence.date}`, entry, entryId: entry.id, isPending: Boolean(mark?.isPending) },
      wasEverTicked: Boolean(mark),
      ...occurrence,
      ...placeOnPhone(entry, occurrence, zone),
      ...statusOf(entry, occurrence, mark, now),
    };
  };
}

const inOrder = (occurrences) => orderBy(occurrences, ['firstDay', 'startsAt', 'entry.title', 'key']);

/** Goes by the text of the times alone, since most of a large calendar is far from any one month. */
function isNear(entry, from, to) {
  const first = anchorOf(entry) ?? entry.createdAt;
  return first.slice(0, 10) <= to && (repeats(entry) || first >= from || entry.end >= from);
}

/** The dated occurrences that touch the days `from` to `to` on this phone, in order. */
export function occurrencesIn(view, from, to, now) {
  const describe = describer(view, now);
  const around = [addDays(from, -ZONE_SLACK_DAYS), addDays(to, ZONE_SLACK_DAYS)];
  const occurrences = [...view.entries.values()]
    .filter((entry) => isNear(entry, ...around))
    .flatMap((entry) => occurrencesBetween(entry, ...around).map((occurrence) => describe(entry, occurrence)));
  return inOrder(
    occurrences.filter(({ isUndated, firstDay, lastDay }) => !isUndated && firstDay <= to && lastDay >= from),
  );
}

/** The occurrence on `date`. If there is none, as after an edit, the next one. */
export function findOccurrence(view, entryId, date, now) {
  const entry = view.entries.get(entryId);
  if (!entry) return undefined;
  const day = /^[12]\d{3}-\d\d-\d\d$/.test(date) && Date.parse(date) ? date : dayIn(entry.timeZone, now);
  return describer(view, now)(entry, occurrenceOn(entry, day) ?? nextOccurrence(entry, day));
}

/** Of a repeat: its recent ticks, today's or else the one last missed, and the next that is open. */
function repeatsToList(entry, describe, today) {
  const recent = occurrencesBetween(entry, addDays(today, -LONGEST_GAP_DAYS), addDays(today, ZONE_SLACK_DAYS))
    .map((occurrence) => describe(entry, occurrence))
    .filter(({ firstDay, status }) => firstDay <= today || status === 'done');
  const current = recent.findLast(({ firstDay }) => firstDay <= today);
  const next = nextOccurrence(entry, addDays(today, -ZONE_SLACK_DAYS), (occurrence) => {
    const { firstDay, status } = describe(entry, occurrence);
    return firstDay > today && status !== 'done';
  });
  return [...recent.filter((it) => it === current || it.status === 'done'), ...(next ? [describe(entry, next)] : [])];
}

/** `today` also holds whatever is overdue or undated, and `done` the last 30 days' ticks, newest first. */
export function todosIn(view, now) {
  const describe = describer(view, now);
  const today = dayIn(deviceTimeZone(), now);
  const since = iso(now - DONE_SHOWN_FOR_MS);
  const isLongDone = (mark) => mark?.status === 'done' && mark.doneAt < since;

  function toList(entry) {
    if (entry.type !== 'todo') return [];
    if (repeats(entry)) return repeatsToList(entry, describe, today);
    return isLongDone(findMark(entry, null, view.marks.get(entry.id))) ? [] : [describe(entry, occurrenceOn(entry))];
  }

  const todos = [...view.entries.values()].flatMap(toList);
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

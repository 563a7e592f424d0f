import { addDays, daysBetween, isDay } from '@family/rules/time/days';
import { HOUR } from '@family/rules/time/durations';
import { ENTRY_DEFAULTS } from '@family/rules/entries/fieldSets';
import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import { dayOf, localTime } from '../../../utils/time';

// A draft is the form's values: an entry's fields, and `photos`, each with an image's `key` and whether it `isNew`.
// The functions that change its times give only the fields to change.

const FIELDS = ['type', 'title', 'assigneeIds', ...Object.keys(ENTRY_DEFAULTS)];
const USUAL_HOUR = { plan: 9, todo: 18 };

const toInstant = (moment) => new Date(Number(moment)).toISOString();

/** A moment as a draft holds it. */
export const toTime = (moment, { allDay }) => (allDay ? dayOf(moment) : toInstant(moment));

function timesFrom(moment, { type, allDay }) {
  const time = toTime(moment, { allDay });
  if (type === 'todo') return { start: null, end: null, due: time };
  return { start: time, end: allDay ? time : toInstant(moment + HOUR), due: null };
}

/** Times to begin with on `day`: the usual hour, or today, once that has passed, the next full one. */
export function usualTimes(kind, day, now) {
  const usual = localTime(day).set({ hour: USUAL_HOUR[kind.type] }).toMillis();
  const hasPassed = !kind.allDay && day === dayOf(now) && usual <= now;
  return timesFrom(hasPassed ? localTime(now).startOf('hour').toMillis() + HOUR : usual, kind);
}

/** A `date` comes from a link, so it may be anything. */
export const dayOrToday = (date, now) => (isDay(date) && localTime(date).isValid ? date : dayOf(now));

export function blankDraft({ type, date, assigneeId }, now) {
  const kind = { type: type === 'todo' ? type : 'plan' };
  const day = dayOrToday(date, now);
  return {
    ...ENTRY_DEFAULTS,
    ...kind,
    ...usualTimes(kind, day, now),
    title: '',
    assigneeIds: [assigneeId],
    photos: [],
  };
}

export const draftOf = (entry) => ({ ...pick(entry, FIELDS), photos: entry.images.map(({ key }) => ({ key })) });

export const newPhotoKeys = ({ photos }) => photos.filter(({ isNew }) => isNew).map(({ key }) => key);

export const fieldsOf = (draft) => pick(draft, FIELDS);

export const dayOfDraft = ({ start, due }) => (start ?? due) && dayOf(start ?? due);

/** A plan's start and a to-do's due time turn into each other. */
export function withType({ start, due, allDay }, type, now) {
  const kind = { type, allDay };
  const time = start ?? due;
  return { type, ...(time ? timesFrom(localTime(time).toMillis(), kind) : usualTimes(kind, dayOf(now), now)) };
}

function daysOf({ start, end, due }) {
  // A plan that ends at midnight is not on the day that begins then.
  const lastMoment = end && Date.parse(end) - (end > start ? 1 : 0);
  return { start: start && dayOf(start), end: end && dayOf(lastMoment), due: due && dayOf(due) };
}

function hoursOn(days, timed) {
  const keepsItsDays = timed && isMatch(days, daysOf(timed));
  if (keepsItsDays) return pick(timed, 'start', 'end', 'due');
  const on = (day, hour) => day && toInstant(localTime(day).set({ hour }));
  return {
    start: on(days.start, USUAL_HOUR.plan),
    end: on(days.end, USUAL_HOUR.plan + 1),
    due: on(days.due, USUAL_HOUR.todo),
  };
}

/** Switching all-day on and off again restores the hours of the `timed` draft that it came from. */
export const withAllDay = (draft, allDay, timed) => ({ allDay, ...(allDay ? daysOf(draft) : hoursOn(draft, timed)) });

/** Moving the start keeps the plan's length. An end that is before the start stays, as the start may be on its way to it. */
export function withStart(draft, moment) {
  const start = toTime(moment, draft);
  if (!draft.start || !draft.end || draft.end < draft.start) return { start };
  const end = draft.allDay
    ? addDays(start, daysBetween(draft.start, draft.end))
    : toInstant(moment + Date.parse(draft.end) - Date.parse(draft.start));
  return { start, end };
}

import { DateTime } from 'luxon';
import { object } from 'yup';
import { isDay } from '../time/days.js';
import {
  ZONED_INSTANT,
  flag,
  idList,
  latitude,
  longitude,
  name,
  text,
  timeZone,
  verbatim,
  wholeBetween,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { overlapsItself } from './repeats.js';

export const ENTRY_TYPES = ['plan', 'todo'];
export const REPEATS = ['none', 'daily', 'weekly', 'monthly'];
export const MAX_POINTS = 50;
export const TOO_MANY_IMAGES = `An entry can have at most ${LIMITS.imagesPerEntry} images`;
const MAX_ALERT_MINUTES = 28 * 24 * 60;

export const ENTRY_DEFAULTS = {
  note: '',
  start: null,
  end: null,
  due: null,
  allDay: false,
  place: null,
  alertMinutes: null,
  repeat: 'none',
  points: 10,
  lateAlert: false,
};

const isInRange = (value) => value >= '1900' && value < '3000';
const isRealDay = (value) => isDay(value) && isInRange(value) && DateTime.fromISO(value, { zone: 'utc' }).isValid;
const isRealInstant = (value) =>
  typeof value === 'string' && ZONED_INSTANT.test(value) && isInRange(value) && DateTime.fromISO(value).isValid;

export const uuid = (label) =>
  verbatim(label)
    .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i, `${label} must be a UUID`)
    .meta({ format: 'uuid' });

export const day = (label) =>
  verbatim(label).test('day', `${label} must be a date, such as 2030-01-31`, (value) => !value || isRealDay(value));

/** A date, or an instant, which is cast to UTC so that times compare as text. */
const dayOrInstant = (label) =>
  verbatim(label)
    .transform((value) => (isRealInstant(value) ? DateTime.fromISO(value, { zone: 'utc' }).toISO() : value))
    .nullable()
    .test(
      'time',
      `${label} must be a date, or a date and time with an offset`,
      (value) => value == null || isRealDay(value) || isRealInstant(value),
    );

const choice = (label, values) => verbatim(label).oneOf(values, `${label} must be one of ${values.join(', ')}`);

const fields = {
  type: choice('Type', ENTRY_TYPES),
  title: name('Title', 80),
  note: text('Note', 1000).transform((value) => value ?? ''),
  assigneeIds: idList('Assignee').max(LIMITS.membersPerFamily),
  start: dayOrInstant('Start'),
  end: dayOrInstant('End'),
  due: dayOrInstant('Due'),
  allDay: flag('All day'),
  timeZone: timeZone(),
  place: object({
    name: name('Place name', 80).required('Place name is required'),
    lat: latitude().required('Pick a place'),
    lng: longitude().required('Pick a place'),
  })
    .typeError('Pick a place')
    .nullable()
    .default(undefined),
  alertMinutes: wholeBetween('Alert', 0, MAX_ALERT_MINUTES).nullable(),
  repeat: choice('Repeat', REPEATS),
  points: wholeBetween('Points', 0, MAX_POINTS),
  // Tells the family if an assignee has not reached the plan's place.
  lateAlert: flag('Late alert'),
};

/** What is wrong with a whole entry's times, as `{path, message}`, if anything is. */
export function findTimeFault({ allDay, start, end, due }) {
  const misfit = Object.entries({ start, end, due }).find(([, time]) => time && isDay(time) !== Boolean(allDay));
  if (misfit) {
    const message = allDay ? 'An all-day entry takes a date with no time' : 'Choose a time, or make it all-day';
    return { path: misfit[0], message };
  }
  if (start && end && end < start) return { path: 'end', message: 'The end must be on or after the start' };
}

/** Any of an entry's fields. The server checks the times once it has merged them. */
export const entryChangeSchema = object({
  ...fields,
  imageKeys: idList('Image').max(LIMITS.imagesPerEntry, TOO_MANY_IMAGES),
});

// Only the form refuses this. A repeat and an end from two phones may add up to it, and both edits must be kept.
const OVERLAP = { path: 'end', message: 'Choose when the first one ends. It must be before the plan repeats' };

export const entryFormSchema = object({
  ...fields,
  type: fields.type.required('Choose a plan or a to-do'),
  title: fields.title.required('Title is required'),
  start: fields.start.when('type', { is: 'plan', then: (start) => start.required('Choose when it starts') }),
}).test('times', (entry, { createError }) => {
  const fault = findTimeFault(entry) ?? (overlapsItself(entry) && OVERLAP);
  return fault ? createError(fault) : true;
});

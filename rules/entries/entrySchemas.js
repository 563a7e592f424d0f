import { DateTime } from 'luxon';
import { array, object } from 'yup';
import { daysBetween, isDay } from '../time/days.js';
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
import { DETAIL_FIELDS, OWN_TIMES, TIME_FIELDS, pickFields } from './fieldSets.js';
import { REPEATS, findRuleFault } from './recurrence.js';
import { findTimeFault } from './times.js';

export const ENTRY_TYPES = ['plan', 'todo'];
export const MAX_POINTS = 50;
export const TOO_MANY_IMAGES = `An entry can have at most ${LIMITS.imagesPerEntry} images`;
const MAX_ALERT_MINUTES = 28 * 24 * 60;
const MAX_REPEAT_EVERY = 365;
const MAX_GRACE_MINUTES = 120;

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

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const BAD_WEEKDAYS = 'Weekdays must be a list of numbers from 1 for Monday to 7 for Sunday';
const areWeekdays = (days) => days.every((weekday) => WEEKDAYS.includes(weekday));

/** Cast to a sorted set. Null means the weekday of the entry's own times. */
const weekdays = array()
  .typeError(BAD_WEEKDAYS)
  .nullable()
  .transform((days) => (Array.isArray(days) && areWeekdays(days) ? WEEKDAYS.filter((it) => days.includes(it)) : days))
  .min(1, 'Choose at least one day of the week')
  .test('weekdays', BAD_WEEKDAYS, (days) => !days || areWeekdays(days));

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
  repeatEvery: wholeBetween('The gap between repeats', 1, MAX_REPEAT_EVERY),
  repeatDays: weekdays,
  repeatUntil: day('Last date').min(1, 'Last date must be a date, such as 2030-01-31').nullable(),
  points: wholeBetween('Points', 0, MAX_POINTS),
  // Tells the family if an assignee has not reached the plan's place.
  lateAlert: flag('Late alert'),
  lateGraceMinutes: wholeBetween('The minutes to wait', 0, MAX_GRACE_MINUTES),
};

/** Any of an entry's fields. The server checks the times once it has merged them. */
export const entryChangeSchema = object({
  ...fields,
  imageKeys: idList('Image').max(LIMITS.imagesPerEntry, TOO_MANY_IMAGES),
});

export const seenTimesSchema = object(pickFields(fields, TIME_FIELDS)).default(undefined);

/** What one date of a repeat can have of its own. */
export const exceptionSchema = object({
  ...pickFields(fields, [...OWN_TIMES, ...DETAIL_FIELDS]),
  isSkipped: flag('isSkipped'),
});

const countDays = (to, { parent: { from } }) => (typeof from === 'string' ? daysBetween(from, to) + 1 : NaN);

export const dayRangeSchema = object({
  from: day('from').required(),
  to: day('to')
    .required()
    .test('order', 'The last day must not be before the first', (...given) => !(countDays(...given) < 1))
    .test(
      'span',
      `Choose at most ${LIMITS.calendarDays} days`,
      (...given) => !(countDays(...given) > LIMITS.calendarDays),
    ),
});

export const entryFormSchema = object({
  ...fields,
  type: fields.type.required('Choose a plan or a to-do'),
  title: fields.title.required('Title is required'),
  start: fields.start.when('type', { is: 'plan', then: (start) => start.required('Choose when it starts') }),
}).test('times', (entry, { createError }) => {
  // The rule can be judged only once its own fields are sound, and they have messages of their own.
  const isRuleSound = ['repeatEvery', 'repeatDays'].every((field) => fields[field].isValidSync(entry[field]));
  const fault = findTimeFault(entry) ?? (isRuleSound && findRuleFault(entry, { mayOverlap: false }));
  return fault ? createError(fault) : true;
});

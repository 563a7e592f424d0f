import { DateTime, IANAZone } from 'luxon';
import { array, boolean, number, string } from 'yup';
import { MOST_UNITS_PER_CHARACTER, countCharacters, reversesText, tidyName } from './characters.js';

// PostgreSQL cannot store NUL, and half a surrogate pair is not text in any encoding.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
export const ZONED_INSTANT = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d(:?\d\d)?)$/i;

const LONGEST_STRING = 8192;
const LONGEST_INSTANT = 64;
const LONGEST_LIST = 200;

// yup runs all of a field's tests, even after one has failed, unless the value has the wrong type. So a value that is
// too long is swapped for this, and no later pattern, transform or test ever sees it.
const TOO_LONG = Object.freeze({});

const wrongTypeOr = (wrongType, tooLong) => (fault) => (fault.value === TOO_LONG ? tooLong : wrongType);

/** `prepare` gives the string to keep, or `TOO_LONG`. */
const boundedString = (label, tooLong, prepare) =>
  string()
    .transform((_, given) => (typeof given === 'string' ? prepare(given) : given))
    .typeError(wrongTypeOr(`${label} must be text`, tooLong))
    .test('storable', `${label} has a character that cannot be saved`, (value) => !UNSTORABLE.test(value ?? ''));

/** A string exactly as given. Numbers and objects are refused, not turned into one. */
export const verbatim = (label) =>
  boundedString(label, `${label} is too long`, (given) => (given.length > LONGEST_STRING ? TOO_LONG : given));

/** Text as people type it: trimmed, with plain line ends, and measured in characters. */
export function text(label, max, tidy = (value) => value.replace(/\r\n?/g, '\n')) {
  function prepare(given) {
    const trimmed = given.trim();
    if (trimmed.length > max * MOST_UNITS_PER_CHARACTER) return TOO_LONG;
    const value = tidy(trimmed);
    return value.length > max && countCharacters(value) > max ? TOO_LONG : value;
  }
  return boundedString(label, `${label} can have at most ${max} characters`, prepare).meta({ maxLength: max });
}

/** A one-line name that may be left out, but not left empty. */
export const name = (label, max) =>
  text(label, max, tidyName)
    .min(1, `${label} is required`)
    .test('direction', `${label} has a hidden character that reverses text`, (value) => !reversesText(value ?? ''));

export const identifier = (label) => verbatim(label).max(64, `${label} is not an id`);

/** A list whose length is checked before any of its items is. */
export const list = (label, item) =>
  array(item)
    .transform((items) => (Array.isArray(items) && items.length > LONGEST_LIST ? TOO_LONG : items))
    .typeError(wrongTypeOr(`${label} must be a list`, `${label} must be a shorter list`));

export const idList = (label) =>
  list(`${label}s`, identifier(label).required()).transform((ids) => (Array.isArray(ids) ? [...new Set(ids)] : ids));

export const flag = (label) => boolean().typeError(`${label} must be on or off`);

// yup would read "1 3" as 13, and [35] as 35.
const isMisread = (given) => (typeof given === 'string' ? /\S\s+\S/.test(given) : given instanceof Object);

export function between(label, min, max) {
  const message = `${label} must be from ${min} to ${max}`;
  return number()
    .transform((value, given) => (isMisread(given) ? NaN : value))
    .typeError(message)
    .min(min, message)
    .max(max, message);
}

export const wholeBetween = (label, min, max) => between(label, min, max).integer(`${label} must be a whole number`);

export const latitude = () => between('Latitude', -90, 90);
export const longitude = () => between('Longitude', -180, 180);

/** An ISO 8601 instant with any offset. Casting gives epoch milliseconds. */
export const instant = (label) =>
  number()
    .transform((_, given) => {
      if (given === null) return null;
      if (typeof given !== 'string' || given.length > LONGEST_INSTANT) return NaN;
      // A "+" that was not escaped in an address arrives as a space.
      const written = given.replace(/ (?=\d\d:?\d\d$)/, '+');
      return ZONED_INSTANT.test(written) ? DateTime.fromISO(written).toMillis() : NaN;
    })
    .typeError(`${label} must be a date and time with an offset, such as 2030-01-31T18:00:00Z`);

export const timeZone = () =>
  text('Time zone', 64).test(
    'zone',
    'Time zone must be an IANA name, such as Europe/Paris',
    (value) => value == null || IANAZone.isValidZone(value),
  );

/** A position in a list, as an earlier reply gave it. Left empty, it means the start. */
export const cursor = (label = 'cursor') =>
  wholeBetween(label, 0, Number.MAX_SAFE_INTEGER).transform((value, given) => (given === '' ? undefined : value));

import { DateTime, IANAZone } from 'luxon';
import { array, boolean, number, string } from 'yup';

// PostgreSQL cannot store NUL, and half a surrogate pair is not text in any encoding.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const INVISIBLE = /^[\s\p{Cc}\p{Cf}]+$/u;
export const ZONED_INSTANT = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d(:?\d\d)?)$/i;

const lengthOf = (value) => [...value].length;

/** A string exactly as given. Numbers and objects are refused, not turned into one. */
export const verbatim = (label) =>
  string()
    .transform((_, given) => given)
    .typeError(`${label} must be text`)
    .test('storable', `${label} has a character that cannot be saved`, (value) => !UNSTORABLE.test(value ?? ''));

/** Text as people type it: trimmed, with plain line ends, and measured in characters. */
export const text = (label, max) =>
  verbatim(label)
    .transform((value) => (typeof value === 'string' ? value.replace(/\r\n?/g, '\n').trim() : value))
    .test({
      name: 'max',
      params: { max },
      message: `${label} can have at most ${max} characters`,
      test: (value) => !value || lengthOf(value) <= max,
    });

/** A one-line name that may be left out, but not left empty. */
export const name = (label, max) =>
  text(label, max)
    .transform((value) => (typeof value === 'string' ? value.replace(INVISIBLE, '').replace(/\s+/g, ' ') : value))
    .min(1, `${label} is required`);

export const identifier = (label) => verbatim(label).max(64, `${label} is not an id`);

export const idList = (label) =>
  array(identifier(label).required())
    .typeError(`${label}s must be a list`)
    .transform((ids) => (Array.isArray(ids) ? [...new Set(ids)] : ids));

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
      // A "+" that was not escaped in an address arrives as a space.
      const written = typeof given === 'string' ? given.replace(/ (?=\d\d:?\d\d$)/, '+') : '';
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

import fc from 'fast-check';

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀'.repeat(90), 'x'.repeat(5000), "'; --", '"', '%', '*', '\\', '../..'],
  ...['null', 'NaN', 'Infinity', '1e999', '-0', '0x10', '__proto__', 'constructor', 'toString', '${path}', 'everyone'],
  ...['UTC', 'Pacific/Kiritimati', 'Etc/GMT+12', '+09:00', '#FFFFFF', '00000000-0000-0000-0000-000000000000'],
];
const DAYS = [
  '0000-01-01',
  '1900-01-01',
  '1969-12-31',
  '2028-02-29',
  '2030-02-30',
  '2030-01-31',
  '2999-12-31',
  '9999-12-31',
];
const TIMES = ['', 'T00:00:00Z', 'T24:00:00Z', 'T23:59:60Z', 'T23:59:59.999999-23:59', 'T12:00+99:99', 'T12:00'];
const NUMBERS = [0, -1, 0.5, 1e-320, 90, -90, 180, -180, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 2 ** 63, 1e308, -1e308];
const SHAPES = [null, true, false, [], {}, [null], [[]], [{}], { length: 1 }, { toString: 1 }, { valueOf: null }];

const time = fc.tuple(fc.constantFrom(...DAYS), fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
const number = fc.oneof(fc.constantFrom(...NUMBERS), fc.integer({ min: -5, max: 1100 }), fc.double());

/** Values that tend to break servers, mixed with `known` ones such as real ids. */
export function oddValues(known) {
  const text = fc.oneof(fc.constantFrom(...TEXTS), fc.constantFrom(...known), time, fc.string({ unit: 'binary' }));
  const anything = fc.oneof(text, number, fc.constantFrom(...SHAPES), fc.jsonValue({ maxDepth: 2 }));

  /** Mostly of the type that a yup description asks for, so that it gets past the first check. */
  function like({ type, oneOf = [], fields, innerType = { type: 'number' } }) {
    const fitting = {
      string: () => text,
      number: () => fc.oneof(number, time),
      boolean: () => fc.boolean(),
      array: () => fc.array(like(innerType), { maxLength: 5 }),
      object: () => someOf(fields),
    };
    const arbitrary = oneOf.length > 0 ? fc.constantFrom(...oneOf) : (fitting[type]?.() ?? anything);
    return fc.oneof({ arbitrary, weight: 3 }, { arbitrary: anything, weight: 1 });
  }

  /** An object with a few of the fields. */
  const someOf = (fields) =>
    fc
      .subarray(Object.keys(fields), { maxLength: Math.min(3, Object.keys(fields).length) })
      .chain((keys) => fc.record(Object.fromEntries(keys.map((key) => [key, like(fields[key])]))));

  return { text, anything, someOf };
}

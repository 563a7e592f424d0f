// Shorthand for JSON Schema.
import lodash from 'lodash';

export const TEXT = { type: 'string' };
export const NUMBER = { type: 'number' };
export const WHOLE = { type: 'integer' };
export const FLAG = { type: 'boolean' };
export const INSTANT = { ...TEXT, format: 'date-time' };
export const DAY = { ...TEXT, format: 'date' };

export const choiceOf = (...values) => ({ enum: values });
export const listOf = (items) => ({ type: 'array', items });
export const mapOf = (values) => ({ type: 'object', additionalProperties: values });

/** One of `SHAPES`. */
export const named = (name) => ({ $ref: `#/components/schemas/${name}` });

export function orNull(schema) {
  if (schema.enum) return choiceOf(...schema.enum, null);
  return schema.type ? { ...schema, type: [schema.type, 'null'] } : { anyOf: [schema, { type: 'null' }] };
}

export const objectOf = (always, sometimes) => ({
  type: 'object',
  properties: { ...always, ...sometimes },
  required: Object.keys(always),
});

/** The same type for each of these fields. */
export const each = (names, schema) => lodash.zipObject(names, Array(names.length).fill(schema));

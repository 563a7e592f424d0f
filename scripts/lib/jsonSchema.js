import lodash from 'lodash';

const BOUNDS = {
  string: { min: 'minLength', max: 'maxLength' },
  number: { min: 'minimum', max: 'maximum' },
  array: { min: 'minItems', max: 'maxItems' },
};

function keywordsOf(type, { name, params }) {
  if (name === 'integer') return { type: 'integer' };
  if (name === 'day') return { format: 'date' };
  if (name === 'required' && type === 'string') return { minLength: 1 };
  if (name === 'email') return { format: 'email' };
  // A bound may also be a reference to another field, which JSON Schema cannot say.
  return typeof params?.[name] === 'number' && BOUNDS[type]?.[name] ? { [BOUNDS[type][name]]: params[name] } : {};
}

// To yup an instant is the number that it casts to, but a client sends text.
const isInstant = (field) =>
  field.type === 'number' && Number.isFinite(field.cast('2030-01-31T18:00Z', { assert: false }));

export const isRequired = (field) => !field.spec.optional && field.getDefault() === undefined;

function propertiesOf(fields) {
  const required = Object.keys(lodash.pickBy(fields, isRequired));
  return { properties: lodash.mapValues(fields, toJsonSchema), ...(required.length > 0 && { required }) };
}

/** From a yup schema. A test of the schema's own is left out, unless its `meta` gives the keywords for it. */
export function toJsonSchema(field) {
  const { type, meta, tests, oneOf, nullable, default: fallback } = field.describe();
  const schema = Object.assign(
    isInstant(field) ? { type: 'string', format: 'date-time' } : { type },
    ...tests.map((test) => keywordsOf(type, test)),
    oneOf.length > 0 && { enum: nullable ? [...oneOf, null] : oneOf },
    field.fields ? propertiesOf(field.fields) : fallback !== undefined && { default: fallback },
    field.innerType && { items: toJsonSchema(field.innerType) },
    meta,
  );
  return nullable ? { ...schema, type: [schema.type, 'null'] } : schema;
}

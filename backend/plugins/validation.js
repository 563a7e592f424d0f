import { ValidationError } from 'yup';
import { HttpError, invalid, notFound } from '../errors.js';

const MOST_VALUES = 1000;
const MOST_FIELDS_NAMED = 20;
const OPTIONS = { abortEarly: false, stripUnknown: true, disableStackTrace: true };

/** Copies one field for yup. However wide or deep it is, the work stops at `MOST_VALUES`. */
function copyField(value, field) {
  if (typeof value === 'string') return value;
  let count = 0;
  const text = JSON.stringify(value, (key, inner) => {
    if (++count > MOST_VALUES) throw invalid(`${field} holds too much`, field);
    // yup looks each key up among its fields, where these would find members of Object.prototype.
    return key in Object.prototype ? undefined : inner;
  });
  return JSON.parse(text);
}

function check(schema, value) {
  if (typeof value !== 'object' || Array.isArray(value)) return { error: invalid('Send a JSON object') };
  try {
    const given = Object.keys(schema.fields).filter((field) => value?.[field] !== undefined);
    const plain = Object.fromEntries(given.map((field) => [field, copyField(value[field], field)]));
    return { value: schema.validateSync(plain, OPTIONS) };
  } catch (error) {
    if (error instanceof HttpError) return { error };
    if (!ValidationError.isError(error)) throw error;
    const faults = error.inner.length > 0 ? error.inner.slice(0, MOST_FIELDS_NAMED) : [error];
    const fields = Object.fromEntries(faults.toReversed().map(({ path, message }) => [path || 'body', message]));
    return { error: new HttpError(400, 'invalid', faults[0].message, fields) };
  }
}

const compileValidator =
  ({ schema }) =>
  (value) =>
    check(schema, value);

/** A route's `schema.body`, `querystring` and `params` are yup schemas: the same ones that the app's forms use. */
export const compilersFactory = {
  buildValidator: () => compileValidator,
  // Fastify's own serialiser would turn a null that a reply's schema forbids into 0 or "". Tests check the replies.
  buildSerializer: () => () => JSON.stringify,
};

export function readInput(app) {
  app.addHook('onRoute', (route) => {
    if (!route.url.includes(':')) return;
    // No id holds NUL, and PostgreSQL would refuse even to look for one.
    const refuseNul = async ({ params }) => {
      if (Object.values(params).some((value) => value.includes('\0'))) throw notFound();
    };
    route.preValidation = [refuseNul, route.preValidation ?? []].flat();
  });

  // Some clients label every request as JSON, even a DELETE with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

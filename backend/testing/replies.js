import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import lodash from 'lodash';
import { ErrorReply } from '../replies/common.js';
import { nameOf } from './routeTable.js';

const ajv = addFormats(new Ajv({ allowUnionTypes: true }));

/** The published schemas leave room for later fields. Here, a field that they do not name is a fault. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (_, part) => (part?.properties ? { additionalProperties: false, ...part } : part));

const validatorOf = lodash.memoize((schema) => ajv.compile(closed(schema)));

function assertFits(schema, body, what) {
  const validate = validatorOf(schema);
  if (validate(body)) return;
  const faults = validate.errors.map(({ instancePath, message, params }) => [instancePath, message, params]);
  assert.fail(`${what} does not fit its schema: ${JSON.stringify(faults)}\n${JSON.stringify(body).slice(0, 2000)}`);
}

/** Fails unless a reply from the route `'METHOD /path'` is as its `schema.response` says. */
export function assertAsDocumented({ apiRoutes }, name, { status, headers, body }) {
  if (status >= 400) return assertFits(ErrorReply, body, `The ${status} from ${name}`);
  const documented = apiRoutes.find((route) => nameOf(route) === name).schema.response?.[status];
  assert.ok(documented, `${name} has no schema for a ${status}`);
  if (documented.content) {
    const type = headers['content-type'];
    assert.ok(type in documented.content || type.replace(/\/.*/, '/*') in documented.content, `${name} gave ${type}`);
  } else if (status !== 204) assertFits(documented, body, `The reply to ${name}`);
}

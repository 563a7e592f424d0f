import assert from 'node:assert/strict';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import lodash from 'lodash';
import { REPLIES } from '../replies/index.js';
import { SHAPES } from '../replies/shapes.js';
import { named } from '../replies/types.js';

const ajv = addFormats(new Ajv({ keywords: ['components'], allowUnionTypes: true }));

/** The published schemas leave room for later fields. Here, a field that they do not name is a fault. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (_, part) => (part?.properties ? { additionalProperties: false, ...part } : part));

const validatorOf = lodash.memoize((schema) => ajv.compile(closed({ ...schema, components: { schemas: SHAPES } })));
const ERROR = named('Error');

function assertFits(schema, body, what) {
  const validate = validatorOf(schema);
  if (validate(body)) return;
  const faults = validate.errors.map(({ instancePath, message, params }) => [instancePath, message, params]);
  assert.fail(`${what} does not fit replies/: ${JSON.stringify(faults)}\n${JSON.stringify(body).slice(0, 2000)}`);
}

/** Fails unless a reply from the route `'METHOD /path'` is as the OpenAPI document says. */
export function assertAsDocumented(name, { status, headers, body }) {
  if (status >= 400) return assertFits(ERROR, body, `The ${status} from ${name}`);
  const { status: documented, schema, mediaTypes } = REPLIES[name];
  assert.equal(status, documented, `The status of ${name}`);
  if (schema) assertFits(schema, body, `The reply to ${name}`);
  else if (mediaTypes) assert.ok(mediaTypes.includes(headers.get('content-type').replace(/\/.*/, '/*')));
}

import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { join } from 'node:path';
import { LIMITS } from '@family/rules/limits';
import lodash from 'lodash';
import { REPLIES } from '../../backend/replies/index.js';
import { POSITION, SHAPES } from '../../backend/replies/shapes.js';
import { INSTANT, NUMBER, TEXT, listOf, named, objectOf } from '../../backend/replies/types.js';
import { nameOf } from '../../backend/testing/routeTable.js';
import { startTestApp } from '../../backend/testing/testApp.js';
import { isRequired, toJsonSchema } from './jsonSchema.js';
import { ROOT } from './paths.js';

export const OPENAPI_FILE = join(ROOT, 'docs', 'openapi.json');

const asJson = (schema) => ({ 'application/json': { schema } });

const POINT = objectOf({ ...POSITION, recordedAt: INSTANT }, { accuracyM: NUMBER, batteryPct: NUMBER });

// These two routes read their bodies themselves, and so have no schema to go by.
const BODIES = {
  '/api/locations': asJson(objectOf({ points: { ...listOf(POINT), maxItems: LIMITS.pointsPerUpload } })),
  '/api/media': { 'multipart/form-data': { schema: objectOf({ file: { ...TEXT, format: 'binary' } }) } },
};

const AUDIENCES = {
  public: 'Needs no sign-in',
  token: 'Needs a sign-in',
  user: 'Needs a sign-in',
  member: 'Needs a member of a family',
};

function parametersOf({ url, schema }) {
  const pathFields = schema.params?.fields ?? {};
  const inPath = [...url.matchAll(/:(\w+)/g)].map(([, name]) => ({
    ...{ name, in: 'path', required: true },
    schema: pathFields[name] ? toJsonSchema(pathFields[name]) : TEXT,
  }));
  const inQuery = Object.entries(schema.querystring?.fields ?? {}).map(([name, field]) => ({
    ...{ name, in: 'query', required: isRequired(field) },
    schema: toJsonSchema(field),
  }));
  return [...inPath, ...inQuery];
}

function successOf(route) {
  if (!REPLIES[nameOf(route)]) throw new Error(`Add ${nameOf(route)} to backend/replies/index.js`);
  const { status, schema, mediaTypes } = REPLIES[nameOf(route)];
  const content = schema ? asJson(schema) : mediaTypes && Object.fromEntries(mediaTypes.map((type) => [type, {}]));
  return { [status]: { description: STATUS_CODES[status], ...(content && { content }) } };
}

function describeOperation(route) {
  const { url, schema, config: { access = 'member', perMinute } = {} } = route;
  const content = schema.body ? asJson(toJsonSchema(schema.body)) : BODIES[url];
  const parameters = parametersOf(route);
  return {
    tags: [url.split('/')[2]],
    summary: schema.summary,
    description: `${AUDIENCES[access]}.${perMinute ? ` At most ${perMinute} calls a minute.` : ''}`,
    ...(access === 'public' && { security: [] }),
    ...(parameters.length > 0 && { parameters }),
    ...(content && { requestBody: { required: true, content } }),
    responses: { ...successOf(route), default: { $ref: '#/components/responses/Error' } },
  };
}

/** The OpenAPI document, from the routes that the real app registers. */
export async function describeApi() {
  const server = await startTestApp();
  await server.close();
  const paths = {};
  for (const route of lodash.sortBy(server.app.apiRoutes, 'url', 'method')) {
    const path = route.url.replace(/^\/api/, '').replace(/:(\w+)/g, '{$1}');
    lodash.set(paths, [path, route.method.toLowerCase()], describeOperation(route));
  }
  const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  return {
    openapi: '3.1.0',
    info: {
      title: 'Family Location Planner',
      version,
      description: 'api.md has the conventions, error codes and socket events.',
    },
    servers: [{ url: '/api' }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Refused, or failed', content: asJson(named('Error')) } },
      schemas: SHAPES,
    },
  };
}

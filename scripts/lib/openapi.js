import { readFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { join } from 'node:path';
import { LIMITS } from '@family/rules/limits';
import { Type } from '@sinclair/typebox';
import lodash from 'lodash';
import { ErrorReply, Instant, coordinates } from '../../backend/replies/common.js';
import { nameOf } from '../../backend/testing/routeTable.js';
import { startTestApp } from '../../backend/testing/testApp.js';
import { isRequired, toJsonSchema } from './jsonSchema.js';
import { ROOT } from './paths.js';

export const OPENAPI_FILE = join(ROOT, 'docs', 'openapi.json');

const asJson = (schema) => ({ 'application/json': { schema } });

const measure = Type.Optional(Type.Number());
const Point = Type.Object({
  ...coordinates,
  recordedAt: Instant,
  accuracyM: measure,
  batteryPct: measure,
  speedMps: measure,
});

// These two routes read their bodies themselves, and so have no schema to go by.
const BODIES = {
  '/api/locations': asJson(Type.Object({ points: Type.Array(Point, { maxItems: LIMITS.pointsPerUpload }) })),
  '/api/media': { 'multipart/form-data': { schema: Type.Object({ file: Type.String({ format: 'binary' }) }) } },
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
    schema: pathFields[name] ? toJsonSchema(pathFields[name]) : Type.String(),
  }));
  const inQuery = Object.entries(schema.querystring?.fields ?? {}).map(([name, field]) => ({
    ...{ name, in: 'query', required: isRequired(field) },
    schema: toJsonSchema(field),
  }));
  return [...inPath, ...inQuery];
}

function successOf(route) {
  if (!route.schema.response) throw new Error(`Give ${nameOf(route)} a schema.response`);
  return lodash.mapValues(route.schema.response, (schema, status) => ({
    description: STATUS_CODES[status],
    ...(status !== '204' && { content: schema.content ?? asJson(schema) }),
  }));
}

/** Plain JSON, in which each schema with a title has moved into `schemas` and left a reference. */
const withReferences = (value, schemas) =>
  JSON.parse(JSON.stringify(value), (_, part) => {
    if (typeof part?.title !== 'string') return part;
    schemas[part.title] = part;
    return { $ref: `#/components/schemas/${part.title}` };
  });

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
  const schemas = {};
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
    paths: withReferences(paths, schemas),
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'Refused, or failed', content: asJson(withReferences(ErrorReply, schemas)) } },
      schemas,
    },
  };
}

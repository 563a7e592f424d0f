// Sends odd requests to a server of its own. The routes are shared among test files, which then run side by side.
import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, test } from 'node:test';
import fc from 'fast-check';
import lodash from 'lodash';
import pino from 'pino';
import { createHousehold } from './household.js';
import { oddValues } from './oddValues.js';
import { assertAsDocumented } from './replies.js';
import { exampleOf, nameOf, toCall } from './routeTable.js';
import { startTestApp } from './testApp.js';

export const seed = Number(process.env.FUZZ_SEED ?? 1);
export const numRuns = Number(process.env.FUZZ_RUNS ?? 100);

// An odd id can lead a request to another route than the one that it was made for.
let routeTaken;
subscribe('tracing:fastify.request.handler:start', ({ route }) => (routeTaken = nameOf(route)));

const errors = [];
export const server = await startTestApp({}, { log: pino({ level: 'error' }, { write: (line) => errors.push(line) }) });
after(() => server.close());

const RAW_IDS = ['%00', '%ff', '%', '%2e%2e%2f', 'a'.repeat(300)];
const RAW_BODIES = [
  ...['{', '\ufeff{}', '{"__proto__":{"a":1}}', '{"a":1e999}', '['.repeat(50_000) + ']'.repeat(50_000)].map((body) => [
    'application/json',
    body,
  ]),
  ['application/json', `${'{"a":'.repeat(30_000)}1${'}'.repeat(30_000)}`],
  ...['text/plain', 'application/xml', 'multipart/form-data', 'multipart/form-data; boundary=b', ';'].map((type) => [
    type,
    '--b\r\nx',
  ]),
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
];

function knownIds({ organiser, child, removed, stranger, spot, entry, direct, voice, scheduled, ...keys }) {
  const owned = [organiser, child, removed, stranger, spot, entry, direct, scheduled].map(({ id }) => id);
  return [...owned, voice.audioKey, keys.imageKey, keys.looseKey, keys.badgeCode, entry.id.toUpperCase()];
}

/** The route's working example, with some of its parts changed. */
function requestsLike(example, { schema }, odd) {
  const changes = (part) => odd.someOf(schema[part]?.describe().fields ?? {});
  const oddId = fc.oneof(
    odd.text.map((text) => encodeURIComponent(text.toWellFormed())),
    fc.constantFrom(...RAW_IDS),
  );
  const asPairs = (query) =>
    Object.entries(query).flatMap(([key, value]) =>
      [value].flat().map((one) => [key, lodash.isObject(one) ? JSON.stringify(one) : one]),
    );
  const body = changes('body').map((fields) =>
    example.body instanceof FormData ? example.body : { ...example.body, ...fields },
  );
  return fc.record({
    params: fc.record(
      lodash.mapValues(example.params, (id) => fc.oneof(fc.constant(id), fc.uuid({ version: 4 }), oddId)),
    ),
    query: changes('querystring').map((fields) => asPairs({ ...example.query, ...fields })),
    body: fc.oneof({ arbitrary: body, weight: 9 }, { arbitrary: odd.anything, weight: 1 }),
  });
}

export async function expectNoFault(member, [method, path, body]) {
  const reply = await member.call(method, path, method === 'GET' ? undefined : body);
  assert.ok(reply.status < 500, `${reply.status} for ${method} ${path} ${JSON.stringify(body)}\n${errors.splice(0)}`);
  assertAsDocumented(server.app, routeTaken, reply);
}

/** A test for each route whose `'METHOD /path'` is chosen. */
export function fuzzRoutes(isChosen) {
  for (const route of server.app.apiRoutes.filter((it) => isChosen(nameOf(it)))) {
    const name = nameOf(route);
    test(`odd requests to ${name} never give a 500`, async () => {
      const household = await createHousehold(server);
      const caller = name.startsWith('POST /families') ? household.removed : household.child;
      const example = await exampleOf(name, household);
      const [method, path] = toCall(name, example);

      for (const [type, body] of method === 'GET' ? [] : RAW_BODIES) {
        const headers = { 'content-type': type, authorization: `Bearer ${household.third.token}` };
        const { statusCode } = await server.app.inject({ method, url: `/api${path}`, headers, body });
        assert.ok(statusCode < 500, `${statusCode} for ${type} ${body.slice(0, 40)}\n${errors.splice(0)}`);
      }
      const hasInput = example.params || route.schema.body || route.schema.querystring;
      const requests = requestsLike(example, route, oddValues(knownIds(household)));
      for (const request of fc.sample(requests, { seed, numRuns: hasInput ? numRuns : 5 })) {
        await expectNoFault(caller, toCall(name, request));
      }

      // Whatever was accepted must also be readable.
      const days = ['1900-01-01&to=1900-12-31', '2029-06-01&to=2030-06-01', '2999-01-01&to=2999-12-31'];
      for (const readable of [...household.readable, ...days.map((span) => `/occurrences?from=${span}`)]) {
        await expectNoFault(caller, ['GET', readable]);
      }
      assert.deepEqual(errors.splice(0), []);
    });
  }
}

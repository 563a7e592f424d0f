import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LIMITS } from '@family/rules/limits';
import lodash from 'lodash';
import { createHousehold } from '../testing/household.js';
import { exampleOf, nameOf, toCall } from '../testing/routeTable.js';
import { startTestApp } from '../testing/testApp.js';
import { fixAt } from '../testing/walking.js';

// Counted in processor time, which a busy machine does not stretch. A pattern that backtracks takes seconds.
const MOST_CPU_MS = 700;
const LONGEST_ERROR_BYTES = 8000;
const BODY_BYTES = LIMITS.jsonBytes - 4000;
// Node takes 16 KB of address and headers, and a byte may be escaped as three.
const ADDRESS_BYTES = 4500;

const server = await startTestApp();
after(() => server.close());

const RUNS = ['@', 'a.', 'a@a-', ' ', '\r\n', '1', '1 ', '-', 'T+', '\u0301', '👩\u200d', '\ufdfa', '${path}'];

function longTexts(bytes) {
  const fill = (run) => run.repeat((bytes - 40) / (Buffer.byteLength(JSON.stringify(run)) - 2));
  return [...RUNS.map((run) => `a${fill(run)}!`), `2030-01-31T${fill('0')}Z`, `2030-01-31T${fill('+00')}x`];
}

const nest = (depth, wrap) => lodash.times(depth).reduce(wrap, 1);
const LONG_VALUES = [
  ...longTexts(BODY_BYTES),
  // Short enough to pass the first check of size.
  ...['@', 'a.', '\u0301'].flatMap((run) => [run.repeat(2000), run.repeat(4000)]),
  ...[{}, [], 0].flatMap((item) => [Array(80_000).fill(item), Array(190).fill(item)]),
  lodash.times(25_000, String),
  Array(190).fill('x'.repeat(1000)),
  Object.fromEntries(lodash.times(20_000, (index) => [index, 0])),
  nest(900, (inner) => [inner]),
  nest(1500, (inner) => ({ inner })),
];

const pathsOf = (fields = {}) =>
  Object.entries(fields).flatMap(([key, field]) => [[key], ...pathsOf(field.fields).map((path) => [key, ...path])]);

async function expectQuickAnswer(member, call, what) {
  const before = process.cpuUsage();
  const { status, body } = await member.call(...call);
  const cpuMs = lodash.sum(Object.values(process.cpuUsage(before))) / 1000;
  assert.ok(status < 500, `${what}: ${status}`);
  assert.ok(cpuMs < MOST_CPU_MS, `${what} took ${cpuMs} ms`);
  assert.ok(status < 400 || JSON.stringify(body).length < LONGEST_ERROR_BYTES, `${what}: the error is too long`);
}

const household = await createHousehold(server);

for (const route of server.app.apiRoutes) {
  const name = nameOf(route);
  const { body, querystring } = route.schema;
  if (!body?.fields && !querystring && !name.includes(':')) continue;

  test(`long input to ${name} gets a quick, short answer`, async () => {
    // Input is checked before any handler runs, so one member can try every route.
    const example = await exampleOf(name, household);
    for (const [part, paths, values] of [
      ['body', pathsOf(body?.fields), LONG_VALUES],
      ['query', pathsOf(querystring?.fields), longTexts(ADDRESS_BYTES)],
      ['params', pathsOf(example.params), longTexts(ADDRESS_BYTES).map(encodeURIComponent)],
    ]) {
      for (const path of paths) {
        for (const [index, value] of values.entries()) {
          const request = { ...example, [part]: lodash.set(structuredClone(example[part] ?? {}), path, value) };
          await expectQuickAnswer(household.child, toCall(name, request), `${path}, value ${index}`);
        }
      }
    }
    await household.child.ok('GET', '/spots');
  });
}

test('long input in a point gets a quick answer', async () => {
  const point = { ...fixAt(0, server.now()), batteryPct: 50, speedMps: 1 };
  for (const [index, value] of LONG_VALUES.entries()) {
    for (const points of [value, ...Object.keys(point).map((field) => [{ ...point, [field]: value }])]) {
      await expectQuickAnswer(household.child, ['POST', '/locations', { points }], `value ${index}`);
    }
  }
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { OPENAPI_FILE, describeApi } from './openapi.js';

const api = await describeApi();

test('docs/openapi.json is current: if not, run `npm run openapi`', () => {
  assert.deepEqual(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')), api);
});

test('fields are described as a client sends them', () => {
  const { properties, required } = api.paths['/spots'].post.requestBody.content['application/json'].schema;
  assert.deepEqual(required, ['name', 'lat', 'lng']);
  assert.deepEqual(properties.name, { type: 'string', minLength: 1, maxLength: 40 });
  assert.deepEqual(properties.lat, { type: 'number', minimum: -90, maximum: 90 });
  assert.deepEqual(properties.radiusM, { type: 'integer', minimum: 100, maximum: 1000, default: 200 });
  assert.deepEqual(properties.watchedUserIds.type, ['array', 'null']);

  const from = api.paths['/members/{id}/route'].get.parameters.find(({ name }) => name === 'from');
  assert.deepEqual(from, {
    name: 'from',
    in: 'query',
    required: true,
    schema: { type: 'string', format: 'date-time' },
  });
});

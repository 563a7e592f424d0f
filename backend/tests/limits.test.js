import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { LIMITS } from '@family/rules/limits';
import lodash from 'lodash';
import { listFiles, mediaFolder } from '../operations/files.js';
import { addEntry, formWith, picture, uploadImage } from '../testing/entries.js';
import { wav } from '../testing/messages.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { withStoredData } from '../testing/storedData.js';
import { until } from '../testing/until.js';
import { fixAt } from '../testing/walking.js';

const HEAP_CAP_MB = 128;
const MEMORY_CAP_MB = 400;
const TOO_LARGE = [413, 'too_large'];
const MULTIPART = 'multipart/form-data; boundary=edge';
const FILE_START = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

const reporter = new URL('../testing/peakMemory.js', import.meta.url);
const server = await startServerProcess({ NODE_OPTIONS: `--max-old-space-size=${HEAP_CAP_MB} --import=${reporter}` });
after(() => server.close());
const [member] = await server.family('Mum');

/** Gives the status of a request whose body is never finished, which shows that the server did not wait for it. */
async function statusBeforeTheEnd(path, headers, chunks) {
  const call = request(`${server.url}/api${path}`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${member.token}`, ...headers },
  });
  call.flushHeaders();
  Readable.from(chunks).pipe(call, { end: false });
  const [response] = await once(call, 'response');
  call.destroy();
  return response.statusCode;
}

const update = (table, fields, familyId) =>
  withStoredData(server, (db) => db.updateTable(table).set(fields).where('familyId', '=', familyId).execute());

test('500 points an upload', async () => {
  const points = lodash.times(LIMITS.pointsPerUpload + 1, (index) => fixAt(index, server.now() + 1000 + index * 100));
  assert.deepEqual(await member.refusal('POST', '/locations', { points }), TOO_LARGE);
  assert.equal((await member.upload(points.slice(1))).accepted, LIMITS.pointsPerUpload);
});

test('256 KB of JSON, declared or not', async () => {
  const json = { 'content-type': 'application/json' };
  assert.equal(await statusBeforeTheEnd('/locations', { ...json, 'content-length': 2 ** 30 }, []), 413);
  assert.equal(await statusBeforeTheEnd('/spots', json, [' '.repeat(LIMITS.jsonBytes + 1)]), 413);
});

test('an image of 15 MB, declared or not, and thirty at once', async () => {
  assert.equal(await statusBeforeTheEnd('/media', { 'content-type': MULTIPART, 'content-length': 2 ** 30 }, []), 413);
  const megabyte = Buffer.alloc(2 ** 20, 1);
  const chunks = [FILE_START, ...Array(LIMITS.imageBytes / megabyte.length).fill(megabyte), 'x'.repeat(1000)];
  const statuses = await Promise.all(
    lodash.times(30, () => statusBeforeTheEnd('/media', { 'content-type': MULTIPART }, chunks)),
  );
  assert.deepEqual(lodash.uniq(statuses), [413]);
});

test('an image of 50 megapixels, however small its file', async () => {
  const bomb = await picture(7100, 7100).png().toBuffer();
  const replies = await Promise.all(lodash.times(8, () => member.refusal('POST', '/media', formWith(bomb))));
  assert.deepEqual(replies, Array(8).fill(TOO_LARGE));
});

test('a voice clip of 60 s or 2 MB', async () => {
  for (const clip of [wav(LIMITS.voiceSeconds + 2), wav(50, 44_100)]) {
    assert.deepEqual(await member.refusal('POST', '/media', formWith(clip)), TOO_LARGE);
  }
});

test('no refused file is left on disk', async () => {
  assert.deepEqual(await listFiles(mediaFolder(server.env.DATA_DIR)), []);
});

test('30 members a family', async () => {
  const [{ inviteCode }] = await server.family(...lodash.times(LIMITS.membersPerFamily, (index) => `M${index}`));
  const body = { inviteCode, nickname: 'One more', character: 0 };
  assert.deepEqual(await (await server.signUp()).refusal('POST', '/families/join', body), [409, 'family_full']);
});

test('20,000 entries a family', async () => {
  const entry = await addEntry(member, { type: 'todo' });
  await update('calendars', { entryCount: LIMITS.entriesPerFamily }, member.familyId);
  const { body } = await member.call('PUT', `/entries/${randomUUID()}`, { type: 'todo', title: 'One more' });
  assert.match(body.error.message, /20,?000/);
  await member.ok('DELETE', `/entries/${entry.id}`);
  await addEntry(member, { type: 'todo' });
});

test('2 GB of media a family', async () => {
  await uploadImage(member);
  await update('media', { bytes: LIMITS.mediaBytesPerFamily - 1 }, member.familyId);
  assert.deepEqual(await member.refusal('POST', '/media', formWith(wav(1))), TOO_LARGE);
});

test('400 days in a calendar query', async () => {
  await member.ok('GET', '/occurrences?from=2030-01-01&to=2031-02-04');
  for (const to of ['2031-02-05', '2999-12-31']) {
    assert.deepEqual(await member.refusal('GET', `/occurrences?from=2030-01-01&to=${to}`), [400, 'invalid']);
  }
});

test('a flood of sign-ups is served or shed', async () => {
  const signUp = () =>
    server.nobody.call('POST', '/auth/sign-up', { email: `${randomUUID()}@example.com`, password: 'correct horse' });
  const statuses = lodash.map(await Promise.all(lodash.times(200, signUp)), 'status');
  assert.deepEqual(lodash.without(lodash.uniq(statuses), 503), [201]);
});

test('a flood of full uploads and writes is served or shed', async () => {
  const points = lodash.times(LIMITS.pointsPerUpload, (index) => fixAt(index, server.now() + 60_000 + index));
  const statuses = new Set();
  async function phone() {
    for (let round = 0; round < 2; round++) {
      statuses.add((await member.call('POST', '/locations', { points })).status);
      statuses.add((await member.call('PUT', `/messages/${randomUUID()}`, { text: 'x'.repeat(1000) })).status);
    }
  }
  await Promise.all(lodash.times(400, phone));
  assert.deepEqual(lodash.without([...statuses], 503), [200]);
});

test(`through all of that, the server stayed up and within ${MEMORY_CAP_MB} MB`, async (t) => {
  await server.advance(0);
  const [, megabytes] = await until(() => /peak memory: (\d+)/.exec(server.output), 'the report');
  t.diagnostic(`Peak memory: ${megabytes} MB`);
  assert.ok(megabytes < MEMORY_CAP_MB, `it took ${megabytes} MB`);
  assert.doesNotMatch(server.output, /"level":50/);
});

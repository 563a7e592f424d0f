import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { formWith } from '../../testing/entries.js';
import { fromNow, speak, wav } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const statusesFor = ({ audioKey }, ...members) =>
  Promise.all(members.map(async (member) => (await member.call('GET', `/media/${audioKey}`)).status));

test("a voice message has its clip's real length and type, and the family can play it", async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const [stranger] = await server.family('Sam');

  const message = await speak(ann, { durationS: 40, text: 'Not kept' }, wav(3.2));

  assert.deepEqual([message.kind, message.durationS, message.text], ['voice', 3, null]);
  const { headers, body } = await ben.call('GET', `/media/${message.audioKey}`);
  assert.deepEqual([headers['content-type'], body], ['audio/wav', wav(3.2)]);
  assert.equal((await ben.inbox('message'))[0].body, 'Voice message');
  assert.deepEqual(await statusesFor(message, stranger, server.nobody), [404, 401]);
});

test("a direct message's clip reaches only its two people, and nobody else can pass it on", async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const message = await speak(ann, { recipientId: ben.id });

  for (const member of [ben, cat]) {
    const forward = { kind: 'voice', audioKey: message.audioKey };
    assert.deepEqual(await member.refusal('PUT', `/messages/${randomUUID()}`, forward), [400, 'invalid']);
  }
  assert.deepEqual(await statusesFor(message, ann, ben, cat), [200, 200, 404]);

  await ann.ok('DELETE', `/members/${ben.id}`);
  await ben.ok('POST', '/families', { name: 'Next', timeZone: 'UTC', nickname: 'Ben', character: 0 });
  assert.deepEqual(await statusesFor(message, ben), [404]);
});

test("a scheduled clip is its sender's until its time, and goes if it is cancelled", async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const sendAt = fromNow(server, 5 * MINUTE);
  const [kept, cancelled] = [await speak(ann, { sendAt }), await speak(ann, { sendAt })];
  assert.deepEqual(await statusesFor(kept, ann, ben), [200, 404]);

  await ann.ok('DELETE', `/messages/${cancelled.id}`);
  server.advance(5 * MINUTE);
  await ben.ok('GET', '/threads');

  assert.deepEqual(await statusesFor(kept, ann, ben), [200, 200]);
  assert.deepEqual(await statusesFor(cancelled, ann, ben), [404, 404]);
});

test('a clip may be 60 seconds and 2 MB, and must really be sound', async () => {
  const [ann] = await server.family('Ann');
  const upload = (bytes) => ann.refusal('POST', '/media', formWith(bytes, { name: 'clip.m4a', type: 'audio/mp4' }));

  assert.equal((await speak(ann, {}, wav(60.4))).durationS, 60);
  assert.equal((await speak(ann, {}, wav(0.1))).durationS, 1);
  assert.deepEqual(await upload(wav(61)), [413, 'too_large']);
  assert.deepEqual(await upload(wav(50, 44_100)), [413, 'too_large']);
  assert.deepEqual(await upload('<script>alert(1)</script>'), [400, 'invalid']);
  assert.deepEqual(await upload(''), [400, 'invalid']);
});

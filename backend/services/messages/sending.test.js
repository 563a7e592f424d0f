import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { fromNow, payloadsOf, say, textsOf, threadOf } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const put = (member, body, id = randomUUID()) => member.refusal('PUT', `/messages/${id}`, body);

test('a message to everyone reaches the family by thread, socket and push, and no other family', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const [stranger] = await server.family('Sam');
  const heard = await Promise.all([ann, ben, stranger].map(server.listen));

  const message = await say(ann, '  Dinner\r\nat 7 ');

  const { id, sendAt } = message;
  assert.deepEqual(message, {
    ...{ id, familyId: ann.familyId, senderId: ann.id, recipientId: null, kind: 'text', text: 'Dinner\nat 7' },
    ...{ audioKey: null, durationS: null, sendAt, status: 'sent', readBy: [] },
  });
  assert.deepEqual(await threadOf(ben), [message]);
  assert.deepEqual(await threadOf(stranger), []);
  assert.deepEqual(
    heard.map((events) => payloadsOf(events, 'message:new')),
    [[message], [message], []],
  );
  const [{ title, body, data }] = payloadsOf(heard[1], 'push');
  assert.deepEqual([title, body, data.kind, data.with], ['Ann', 'Dinner\nat 7', 'message', 'everyone']);
  assert.deepEqual(await ann.inbox('message'), []);
});

test('a direct message reaches only its two people, by any path', async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const heardByCat = await server.listen(cat);

  const { id } = await say(ann, 'Secret', { recipientId: ben.id });

  assert.deepEqual([await textsOf(ann, ben), await textsOf(ben, ann)], [['Secret'], ['Secret']]);
  assert.equal((await ben.inbox('message'))[0].data.with, ann.id);
  for (const other of [undefined, ann, ben, cat]) assert.deepEqual(await threadOf(cat, other), []);
  assert.deepEqual(await threadOf(ben), []);
  assert.doesNotMatch(JSON.stringify(await cat.ok('GET', '/threads')), /Secret/);
  assert.deepEqual(await put(cat, { text: 'Mine now' }, id), [404, 'not_found']);
  assert.deepEqual(await cat.refusal('POST', `/messages/${id}/read`), [404, 'not_found']);
  assert.deepEqual(await cat.refusal('DELETE', `/messages/${id}`), [404, 'not_found']);
  assert.deepEqual([heardByCat, await cat.inbox('message')], [[], []]);
});

test('a repeated request changes nothing, even when the repeats arrive together', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const path = `/messages/${randomUUID()}`;

  const replies = await Promise.all([1, 2, 3].map(() => ann.ok('PUT', path, { kind: 'text', text: 'Once' })));

  assert.deepEqual(await ann.ok('PUT', path, { kind: 'text', text: 'Changed' }), replies[0]);
  assert.deepEqual(await textsOf(ben), ['Once']);
  assert.equal((await ben.inbox('message')).length, 1);
});

test('a member who turned message alerts off gets the message but no push, and a push holds only the start', async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  await ben.ok('PATCH', '/me', { notify: { messages: false } });

  await say(ann, '🎉'.repeat(1000));

  assert.deepEqual([await textsOf(ben), await ben.inbox('message')], [['🎉'.repeat(1000)], []]);
  assert.equal((await cat.inbox('message'))[0].body, `${'🎉'.repeat(199)}…`);
});

test('a bad message is refused with its field named, and nothing is stored', async () => {
  const [ann] = await server.family('Ann', 'Ben');
  const [stranger] = await server.family('Sam');
  const cases = [
    ['text', { kind: 'text' }],
    ['text', { text: ' \n ' }],
    ['text', { text: 'x'.repeat(1001) }],
    ['text', { text: 7 }],
    ['text', { text: 'a\0b' }],
    ['kind', { kind: 'video', text: 'Hi' }],
    ['audioKey', { kind: 'voice', text: 'Hi' }],
    ['audioKey', { kind: 'voice', audioKey: randomUUID() }],
    ['recipientId', { text: 'Hi', recipientId: '' }],
    ['recipientId', { text: 'Hi', recipientId: ann.id }],
    ['recipientId', { text: 'Hi', recipientId: stranger.id }],
    ['sendAt', { text: 'Hi', sendAt: 'tomorrow' }],
    ['sendAt', { text: 'Hi', sendAt: fromNow(server, 0.9 * MINUTE) }],
  ];

  for (const [field, body] of cases) {
    const reply = await ann.call('PUT', `/messages/${randomUUID()}`, body);
    assert.deepEqual([reply.status, Object.keys(reply.body.error.fields)], [400, [field]], JSON.stringify(body));
  }
  assert.deepEqual(await put(ann, { text: 'Hi' }, 'not-a-uuid'), [400, 'invalid']);
  assert.deepEqual(await ann.refusal('GET', `/messages?with=${stranger.id}`), [404, 'not_found']);
  assert.deepEqual(await threadOf(ann), []);
});

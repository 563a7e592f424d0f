import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { fromNow, payloadsOf, say, speak, textsOf } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

test('a member with no phone has no thread until one is paired', async () => {
  const [mum] = await server.family('Mum');
  const pip = await mum.addMember('Pip');
  const threadIds = async () => (await mum.ok('GET', '/threads')).threads.map((thread) => thread.with);

  const hello = { recipientId: pip.id, text: 'Hello' };
  assert.deepEqual(await mum.refusal('PUT', `/messages/${randomUUID()}`, hello), [400, 'invalid']);
  assert.deepEqual(await threadIds(), ['everyone']);
  await mum.pair(pip);
  assert.deepEqual(await threadIds(), ['everyone', pip.id]);
});

test('a newly paired phone gets no private message from before, by any route', async () => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const oldPhone = await mum.pair(await mum.addMember('Pip'));
  const [toDad, toPip] = [{ recipientId: dad.id }, { recipientId: oldPhone.id }];
  await say(oldPhone, 'For all');
  const earlier = [
    await say(oldPhone, 'Secret sent', toDad),
    await speak(oldPhone, toDad),
    await say(oldPhone, 'Secret scheduled', { ...toDad, sendAt: fromNow(server, 5 * MINUTE) }),
    await speak(dad, toPip),
    await say(dad, 'Secret received', toPip),
  ];

  const phone = await mum.pair(oldPhone);
  const heard = await server.listen(phone);
  assert.deepEqual(await textsOf(phone, dad), []);
  server.advance(5 * MINUTE);

  const { threads } = await phone.ok('GET', '/threads');
  const { lastMessage, unread } = threads.find((thread) => thread.with === dad.id);
  assert.deepEqual([lastMessage, unread, await textsOf(phone, dad)], [null, 0, []]);
  for (const { id, audioKey } of earlier) {
    const calls = [
      ['PUT', `/messages/${id}`, { text: 'Again' }],
      ['POST', `/messages/${id}/read`],
      ['DELETE', `/messages/${id}`],
      ...(audioKey ? ['', '/clip.m4a'].map((form) => ['GET', `/media/${audioKey}${form}`]) : []),
    ];
    for (const call of calls) assert.deepEqual(await phone.refusal(...call), [404, 'not_found'], call[1]);
    if (!audioKey) continue;
    const forward = { kind: 'voice', audioKey };
    assert.deepEqual(await phone.refusal('PUT', `/messages/${randomUUID()}`, forward), [400, 'invalid']);
  }
  assert.doesNotMatch(JSON.stringify(await phone.inbox()), /Secret/);

  await say(dad, 'From now on', toPip);
  assert.deepEqual([await textsOf(phone, dad), await textsOf(phone)], [['From now on'], ['For all']]);
  assert.deepEqual([payloadsOf(heard, 'message:new').length, payloadsOf(heard, 'message:released')], [1, []]);
  assert.equal((await textsOf(dad, phone)).length, earlier.length + 1);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@family/rules/time/durations';
import { fromNow, payloadsOf, say, textsOf, threadOf } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const threadsOf = async (member) => (await member.ok('GET', '/threads')).threads;
const unreadOf = async (member) => (await threadsOf(member)).map(({ unread }) => unread);
const read = (member, { id }) => member.ok('POST', `/messages/${id}/read`);

test('the threads are Everyone and one for each other member, with their last message and unread counts', async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const first = await say(ben, 'One');
  await say(cat, 'Two');
  await say(cat, 'Three');
  const own = await say(ann, 'Four');
  const direct = await say(ben, 'Psst', { recipientId: ann.id });
  await say(cat, 'Later', { recipientId: ann.id, sendAt: fromNow(server, 5 * MINUTE) });

  assert.deepEqual(await threadsOf(ann), [
    {
      with: 'everyone',
      lastMessage: own,
      unread: 3,
      unreadBySender: { [ben.id]: 1, [cat.id]: 2 },
      firstUnreadId: first.id,
    },
    { with: ben.id, lastMessage: direct, unread: 1, unreadBySender: { [ben.id]: 1 }, firstUnreadId: direct.id },
    { with: cat.id, lastMessage: null, unread: 0, unreadBySender: {}, firstUnreadId: null },
  ]);
});

test("reading a message reads all before it in its thread, never moves back, and tells the reader's other devices", async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const [first, second] = [await say(ann, 'One'), await say(ann, 'Two'), await say(ann, 'Three')];
  await say(ann, 'Psst', { recipientId: ben.id });
  const heard = await server.listen(await ben.signInAgain());

  await read(ben, second);
  await read(ben, first);
  await read(ann, second);

  assert.deepEqual(await unreadOf(ben), [1, 1, 0]);
  assert.deepEqual(await unreadOf(cat), [3, 0, 0]);
  assert.deepEqual(
    (await threadOf(ann)).map(({ readBy }) => readBy),
    [[], [ben.id], [ben.id]],
  );
  assert.deepEqual(payloadsOf(heard, 'changed'), [{ topics: ['unread'] }, { topics: ['inbox'] }]);
});

test('someone who joins can read what everyone said before, but it is not unread', async () => {
  const [ann] = await server.family('Ann');
  await say(ann, 'Before');
  const ben = await server.signUp();
  await ben.ok('POST', '/families/join', { inviteCode: ann.inviteCode, nickname: 'Ben', character: 1 });
  await say(ann, 'After');

  assert.deepEqual(await textsOf(ben), ['After', 'Before']);
  assert.deepEqual(await unreadOf(ben), [1, 0]);
});

test('pages hold each message once, newest first, while more arrive and the clock is set back', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const sent = [];
  for (let count = 1; count <= 104; count += 1) {
    if (count === 60) server.advance(-MINUTE);
    sent.unshift((await say(ann, `Message ${count}`)).text);
  }
  server.advance(MINUTE);

  const pages = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await ben.ok('GET', `/messages?with=everyone&cursor=${cursor}`);
    pages.push(page.messages.map(({ text }) => text));
    cursor = page.nextCursor;
    await say(ann, 'Meanwhile');
  }

  assert.deepEqual(pages, [sent.slice(0, 50), sent.slice(50, 100), sent.slice(100)]);
});

test('unread messages are counted past 100, for each sender, and the first of them is named', async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const sent = [];
  for (let count = 0; count < 103; count += 1) sent.push(await say(ann, 'Again'));
  await say(cat, 'Stop it');
  await ben.ok('POST', `/messages/${sent[0].id}/read`);

  const [{ unread, unreadBySender, firstUnreadId }] = (await ben.ok('GET', '/threads')).threads;
  assert.deepEqual([unread, unreadBySender, firstUnreadId], [103, { [ann.id]: 102, [cat.id]: 1 }, sent[1].id]);
});

test("reading a message reads its alert too, and no later one's", async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const [, second] = [await say(ann, 'One'), await say(ann, 'Two'), await say(ann, 'Three')];
  await read(ben, second);
  assert.equal((await ben.ok('GET', '/notifications/unread')).count, 1);
});

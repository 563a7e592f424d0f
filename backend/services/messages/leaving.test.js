import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@family/rules/time/durations';
import { fromNow, say, speak, textsOf, threadOf } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const rowsOf = (table) => server.context.db.read.selectFrom(table).selectAll().execute();
const stored = async () => JSON.stringify(await Promise.all(['messages', 'readMarks', 'media'].map(rowsOf)));

test('leaving cancels what is scheduled by or for the member, and keeps what was said to everyone', async () => {
  const [ann, ben, cat] = await server.family('Ann', 'Ben', 'Cat');
  const sendAt = fromNow(server, 5 * MINUTE);
  await say(ben, 'Goodbye');
  await say(ben, 'From Ben', { sendAt });
  await say(ann, 'For Ben', { sendAt, recipientId: ben.id });
  await say(ann, 'For all', { sendAt });

  await ben.ok('DELETE', `/members/${ben.id}`);
  server.advance(HOUR);

  assert.deepEqual(await textsOf(cat), ['For all', 'Goodbye']);
  assert.deepEqual(
    (await ann.ok('GET', '/threads')).threads.map((thread) => thread.with),
    ['everyone', cat.id],
  );
  assert.deepEqual(await ben.refusal('GET', '/messages?with=everyone'), [403, 'no_family']);
  assert.doesNotMatch(await stored(), /From Ben|For Ben/);
});

test("a member takes nothing of one family's threads into the next", async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const [sam] = await server.family('Sam');
  const { id } = await say(ben, 'Old news');
  await ann.ok('DELETE', `/members/${ben.id}`);
  await ben.ok('POST', '/families/join', { inviteCode: sam.inviteCode, nickname: 'Ben', character: 1 });

  assert.deepEqual(await threadOf(ben), []);
  assert.deepEqual(await ben.refusal('PUT', `/messages/${id}`, { text: 'Old news' }), [404, 'not_found']);
});

for (const when of ['in the family', 'after leaving it']) {
  test(`deleting an account ${when} removes its messages, and both sides of its direct threads`, async () => {
    const [ann, ben] = await server.family('Ann', 'Ben');
    const direct = [await speak(ann, { recipientId: ben.id }), await speak(ben, { recipientId: ann.id })];
    const shared = await speak(ben);
    const kept = await say(ann, 'Kept');
    await ben.ok('POST', `/messages/${kept.id}/read`);
    await ann.ok('POST', `/messages/${direct[1].id}/read`);

    if (when === 'after leaving it') await ben.ok('DELETE', `/members/${ben.id}`);
    await ben.ok('DELETE', '/me');

    assert.deepEqual(await threadOf(ann), [kept]);
    const traces = [ben.id, ...[...direct, shared].map(({ audioKey }) => audioKey)];
    assert.doesNotMatch(await stored(), new RegExp(traces.join('|')));
  });
}

test('the last one out takes the messages with them', async () => {
  const [ann] = await server.family('Ann');
  const { id, audioKey } = await speak(ann);

  await ann.ok('DELETE', `/members/${ann.id}`);

  assert.doesNotMatch(await stored(), new RegExp(`${id}|${audioKey}`));
});

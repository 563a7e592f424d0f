import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { fromNow, payloadsOf, say, textsOf, threadOf } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';
import { until } from '../../testing/until.js';

const server = await startTestApp();
after(() => server.close());

const schedule = (member, text, ms, fields) => say(member, text, { sendAt: fromNow(server, ms), ...fields });

test("a scheduled message is its sender's alone until its time, and then goes out by itself", async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const heard = await server.listen(ben);
  const message = await schedule(ann, 'Dinner at 7', 5 * MINUTE);
  server.advance(4 * MINUTE);

  assert.equal(message.status, 'scheduled');
  assert.deepEqual([await threadOf(ann), await threadOf(ann, ben)], [[message], []]);
  assert.deepEqual([await threadOf(ben), await ben.inbox('message'), heard], [[], [], []]);
  assert.doesNotMatch(JSON.stringify(await ben.ok('GET', '/threads')), /Dinner/);
  assert.deepEqual(await ben.refusal('POST', `/messages/${message.id}/read`), [404, 'not_found']);
  assert.deepEqual(await ben.refusal('DELETE', `/messages/${message.id}`), [404, 'not_found']);

  server.advance(MINUTE);
  await until(() => payloadsOf(heard, 'push').length > 0, 'the push');
  assert.deepEqual(payloadsOf(heard, 'message:released'), [{ ...message, status: 'sent' }]);
  assert.deepEqual(payloadsOf(heard, 'message:new'), []);
});

test('a released message follows what was said meanwhile, is unread, and is in the first read after its time', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  await schedule(ann, 'Second', 3 * MINUTE);
  await schedule(ann, 'First', 2 * MINUTE);
  await ben.ok('POST', `/messages/${(await say(ann, 'Meanwhile')).id}/read`);

  server.advance(3 * MINUTE);

  assert.deepEqual(await textsOf(ben), ['Second', 'First', 'Meanwhile']);
  assert.equal((await ben.ok('GET', '/threads')).threads[0].unread, 2);
});

test('cancelling prevents delivery, and a late repeat of either request changes nothing', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const { id, sendAt } = await schedule(ann, 'Never', 5 * MINUTE);

  await ann.ok('DELETE', `/messages/${id}`);
  server.advance(HOUR);
  await ann.ok('DELETE', `/messages/${id}`);
  const { message } = await ann.ok('PUT', `/messages/${id}`, { text: 'Never', sendAt });

  assert.deepEqual([message.status, message.text], ['cancelled', null]);
  assert.deepEqual([await threadOf(ann), await threadOf(ben), await ben.inbox('message')], [[], [], []]);
});

test('a message cannot be cancelled once it is sent or due', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const messages = [await say(ann, 'Sent'), await schedule(ann, 'Due', 2 * MINUTE)];
  server.advance(2 * MINUTE);

  for (const { id } of messages)
    assert.deepEqual(await ann.refusal('DELETE', `/messages/${id}`), [409, 'already_sent']);
  assert.deepEqual(await textsOf(ben), ['Due', 'Sent']);
});

test('cancels that race the release each either win or are refused', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const sendAt = fromNow(server, 2 * MINUTE);
  const messages = [];
  for (let count = 0; count < 20; count += 1) messages.push(await say(ann, `Message ${count}`, { sendAt }));

  const cancels = messages.map(({ id }) => ann.call('DELETE', `/messages/${id}`));
  await Promise.race(cancels);
  server.advance(2 * MINUTE);
  const [replies] = await Promise.all([Promise.all(cancels), threadOf(ben), threadOf(ben)]);

  const refused = messages.filter((_, index) => replies[index].status === 409).map(({ text }) => text);
  assert.deepEqual((await textsOf(ben)).sort(), refused.sort());
  assert.equal((await ben.inbox('message')).length, refused.length);
});

test('the minute of lead counts from when it was written, and a time that has passed means now', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const refusalOf = (fields) => ann.refusal('PUT', `/messages/${randomUUID()}`, { text: 'Hi', ...fields });

  const waited = await schedule(ann, 'Waited', 50 * SECOND, { writtenAt: fromNow(server, -HOUR) });
  const before = fromNow(server, 0);
  const late = await schedule(ann, 'Late', -HOUR);

  assert.deepEqual([waited.status, late.status, late.sendAt >= before], ['scheduled', 'sent', true]);
  assert.deepEqual(await textsOf(ben), ['Late']);
  const tooSoon = { sendAt: fromNow(server, 50 * SECOND), writtenAt: fromNow(server, -SECOND) };
  assert.deepEqual(await refusalOf(tooSoon), [400, 'invalid']);
});

test('a cancel that overtakes its message still holds', async () => {
  const [ann, ben] = await server.family('Ann', 'Ben');
  const id = randomUUID();
  await ann.ok('POST', `/messages/${id}/cancel`);

  const { message } = await ann.ok('PUT', `/messages/${id}`, {
    text: 'Never mind',
    sendAt: fromNow(server, 5 * MINUTE),
  });
  server.advance(5 * MINUTE);

  assert.deepEqual([message.status, await threadOf(ben), await threadOf(ann)], ['cancelled', [], []]);
});

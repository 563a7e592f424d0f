import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { payloadsOf, say } from '../testing/messages.js';
import { oddValues } from '../testing/oddValues.js';
import { startServerProcess } from '../testing/serverProcess.js';
import { until } from '../testing/until.js';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const EVENTS = ['message:new', 'message:released', 'location:update', 'spot:event', 'todo:done', 'changed', 'push'];

const server = await startServerProcess();
after(() => server.close());
const [parent, child] = await server.family('Mum', 'Kid');
const [stranger] = await server.family('Stranger');
const { anything, text } = oddValues([parent.familyId, `family:${parent.familyId}`, `user:${parent.id}`]);
const isShort = (value) => JSON.stringify(value).length < 1000;

test('odd tokens are refused as signed out', async () => {
  for (const token of fc.sample(anything.filter(isShort), { seed, numRuns: 50 })) {
    await assert.rejects(server.listen({ token }), /signed_out/);
  }
});

test('no event from a client is passed on or gets it into a room', async () => {
  const [atHome, outside] = [await server.listen(child), await server.listen(stranger)];
  const event = fc.tuple(fc.constantFrom(...EVENTS, 'join', 'subscribe', 'error'), anything.filter(isShort));
  for (const [name, payload] of fc.sample(event, { seed, numRuns: 300 })) outside.socket.emit(name, payload);

  await say(parent, 'For us');
  await say(stranger, 'For me');

  await until(() => [atHome, outside].every((heard) => payloadsOf(heard, 'message:new').length > 0), 'both messages');
  const textsIn = (heard) => payloadsOf(heard, 'message:new').map((message) => message.text);
  assert.deepEqual([textsIn(atHome), textsIn(outside)], [['For us'], ['For me']]);
  assert.deepEqual(payloadsOf(atHome, 'location:update'), []);
});

test("broken and oversized packets cost only their sender's connection", async () => {
  const bystander = await server.listen(child);
  const starts = fc.constantFrom('', '0', '0/x,', '1', '2', '21', '3', '4', '51-', '599999999999-', '6', '9');
  const packet = fc.tuple(starts, fc.oneof(text, anything.map(JSON.stringify))).map((parts) => parts.join(''));
  for (const packets of fc.sample(fc.array(packet, { maxLength: 3 }), { seed, numRuns: 100 })) {
    const { socket } = await server.listen(stranger);
    const dropped = once(socket, 'disconnect');
    for (const raw of [...packets, 'x'.repeat(100_000)]) socket.io.engine.write(raw);
    await dropped;
    socket.close();
  }

  await say(parent, 'Still here');
  await until(() => payloadsOf(bystander, 'message:new').length > 0, 'the message');
  assert.doesNotMatch(server.output, /"level":50/);
});

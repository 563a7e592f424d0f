import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DecoderDied, createDecoder } from './decoder.js';

const open = (timeLimitMs = 60_000) =>
  createDecoder(new URL('../testing/moodyDecoder.js', import.meta.url), { timeLimitMs });

test('one process takes file after file, refused ones too, until it has grown large', async () => {
  const decode = open();
  const first = await decode('calm');
  await assert.rejects(decode('refusing'), { status: 400, message: 'Not an image' });
  assert.equal(await decode('greedy'), first);
  assert.notEqual(await decode('calm'), first);
});

test('a crash fails only its own file', async () => {
  const decode = open();
  const [crashed, beside] = await Promise.allSettled([decode('crashing'), decode('calm')]);
  assert.ok(crashed.reason instanceof DecoderDied);
  assert.equal(await decode('calm'), beside.value);
});

test('a file that takes too long is given up', async () => {
  await assert.rejects(open(500)('stuck'), DecoderDied);
});

test('a file is not blamed when the server is being stopped', async () => {
  await assert.rejects(open()('stopped'), (error) => !(error instanceof DecoderDied));
});

import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import fc from 'fast-check';
import { identifyAudio } from './audio.js';

// Two seconds each: Chromium's fake microphone as WebM and as an MP4 in fragments, and a tone that FFmpeg made AAC.
const recording = (name) => readFile(new URL(`../testing/recordings/${name}`, import.meta.url));
const streamed = await recording('streamed.webm');

const indexOf = (bytes, hex) => bytes.indexOf(hex, 0, 'hex');

test("a browser's WebM is measured by its blocks, whether or not it states a duration", async () => {
  for (const bytes of [await recording('whole.webm'), streamed]) {
    const { contentType, seconds } = await identifyAudio(bytes);
    assert.deepEqual([contentType, Math.round(seconds)], ['audio/webm', 2]);
  }
});

test('a later cluster of a streamed WebM counts towards its length', async () => {
  const openClusterAt90Seconds = '1f43b675' + '01ffffffffffffff' + 'e783015f90';
  const blockHalfASecondIn = 'a385' + '81' + '01f4' + '8000';
  const longer = Buffer.concat([streamed, Buffer.from(openClusterAt90Seconds + blockHalfASecondIn, 'hex')]);
  assert.equal((await identifyAudio(longer)).seconds, 90.5);
});

test('a WebM with a video track, or with no sound in it, is not a clip', async () => {
  const video = Buffer.from(streamed);
  video[indexOf(video, '838102') + 2] = 1;
  assert.equal(await identifyAudio(video), undefined);
  assert.equal(await identifyAudio(streamed.subarray(0, indexOf(streamed, '1f43b675'))), undefined);
});

test('an MP4 in fragments is sound of unknown length', async () => {
  const audio = await identifyAudio(await recording('fragmented.mp4'));
  assert.deepEqual(audio, { contentType: 'audio/mp4', seconds: undefined });
});

test("a phone's AAC file is measured", async () => {
  const { contentType, seconds } = await identifyAudio(await recording('plain.m4a'));
  assert.deepEqual([contentType, Math.round(seconds)], ['audio/mp4', 2]);
});

test('a damaged file is either turned down or given a length that is a number', async () => {
  const files = await Promise.all(['streamed.webm', 'plain.m4a'].map(recording));
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 20 });
  const property = fc.asyncProperty(fc.constantFrom(...files), damage, fc.nat(6000), async (file, changes, length) => {
    const bytes = Buffer.from(file);
    for (const [offset, value] of changes) bytes[offset % bytes.length] = value;
    const audio = await identifyAudio(bytes.subarray(0, length));
    assert.ok(audio?.seconds === undefined || audio.seconds >= 0);
  });
  await fc.assert(property, { seed: 5, numRuns: 500 });
});

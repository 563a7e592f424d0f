import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { identifyAudio } from './audio.js';

const folder = await mkdtemp(join(tmpdir(), 'clips-'));
after(() => rm(folder, { recursive: true }));

// Two seconds each: Chromium's fake microphone as WebM and as an MP4 in fragments, and a tone that FFmpeg made AAC.
const recording = (name) => readFile(new URL(`../testing/recordings/${name}`, import.meta.url));

const indexOf = (bytes, hex) => bytes.indexOf(hex, 0, 'hex');

async function identify(...parts) {
  const path = join(folder, randomUUID());
  await writeFile(path, Buffer.concat(parts));
  const audio = await identifyAudio(path);
  return audio && [audio.contentType, Math.round(audio.seconds)];
}

/** An MP4's header, and its first fragment's table and sound. */
async function splitFragmented() {
  const bytes = await recording('fragmented.mp4');
  const [table, sound] = ['moof', 'mdat'].map((box) => bytes.indexOf(box) - 4);
  const end = sound + bytes.readUInt32BE(sound);
  return [bytes.subarray(0, table), bytes.subarray(table, sound), bytes.subarray(sound, end)];
}

test('what phones and browsers record is measured, whether or not it states a duration', async () => {
  for (const name of ['whole.webm', 'streamed.webm']) {
    assert.deepEqual(await identify(await recording(name)), ['audio/webm', 2], name);
  }
  for (const name of ['plain.m4a', 'fragmented.mp4']) {
    assert.deepEqual(await identify(await recording(name)), ['audio/mp4', 2], name);
  }
});

test('a later cluster of a streamed WebM counts towards its length', async () => {
  const openClusterAt90Seconds = '1f43b675' + '01ffffffffffffff' + 'e783015f90';
  const blockOneSecondIn = 'a385' + '81' + '03e8' + '8000';
  const more = Buffer.from(openClusterAt90Seconds + blockOneSecondIn, 'hex');
  assert.deepEqual(await identify(await recording('streamed.webm'), more), ['audio/webm', 91]);
});

test('a later fragment of an MP4 counts towards its length', async () => {
  const [header, table, sound] = await splitFragmented();
  const later = Buffer.from(table);
  later.writeBigUInt64BE(90n * 48_000n, later.indexOf('tfdt') + 8);
  const [, seconds] = await identify(header, table, sound, later, sound);
  assert.ok(seconds > 90, `${seconds} seconds`);
});

test('a file with a video track, with no sound in it, or of another kind is not a clip', async () => {
  const streamed = await recording('streamed.webm');
  const video = await recording('plain.m4a');
  video.write('vide', video.indexOf('soun'));
  assert.equal(await identify(video), null);
  assert.equal(await identify(streamed.subarray(0, indexOf(streamed, '1f43b675'))), null);
  assert.equal(await identify(Buffer.from('Not sound at all')), null);
});

test('a small MP4 that declares hundreds of millions of samples is turned down', async () => {
  const [header, table] = await splitFragmented();
  const noFieldsPerSample = 0;
  table.writeUInt32BE(noFieldsPerSample, table.indexOf('trun') + 4);
  table.writeUInt32BE(1_000_000, table.indexOf('trun') + 8);
  assert.equal(await identify(header, ...Array(200).fill(table)), null);
});

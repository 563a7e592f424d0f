import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { ALL_FORMATS, BufferSource, Input, MP4 } from 'mediabunny';
import { speak, wav } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const server = await startTestApp();
after(() => server.close());

const recording = (name) => readFile(new URL(`../../testing/recordings/${name}`, import.meta.url));
const open = (bytes) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

for (const [name, bytes] of [
  ["a browser's WebM", await recording('streamed.webm')],
  ["a phone's M4A", await recording('plain.m4a')],
  ['a WAV', wav(2)],
]) {
  test(`${name} is served as AAC in MP4, is kept as recorded, and leaves no file behind`, async () => {
    const [ben, ann] = await server.family('Ben', 'Ann');
    const { audioKey } = await speak(ann, {}, bytes);

    const [{ headers, body }, again] = await Promise.all(
      [ben, ann].map((member) => member.call('GET', `/media/${audioKey}/clip.m4a`)),
    );

    const served = open(body);
    const codec = await (await served.getPrimaryAudioTrack()).getCodec();
    assert.deepEqual([headers['content-type'], await served.getFormat(), codec], ['audio/mp4', MP4, 'aac']);
    assert.ok(Math.abs((await served.computeDuration()) - (await open(bytes).computeDuration())) < 0.2);
    assert.deepEqual([again.body, (await ben.call('GET', `/media/${audioKey}`)).body], [body, bytes]);

    await ann.ok('DELETE', '/me');
    assert.deepEqual(await readdir(server.context.media.folderOf(ann.familyId)), []);
  });
}

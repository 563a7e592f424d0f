import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formWith } from '../../testing/entries.js';
import { say, speak, wav } from '../../testing/messages.js';
import { startTestApp } from '../../testing/testApp.js';

const GB = 1024 ** 3;

test('uploads stop while the disk still has room for everything else, and go on once it has more', async (t) => {
  const server = await startTestApp();
  t.after(() => server.close());
  const [ann] = await server.family('Ann');
  const measureDisk = t.mock.method(server.context.media, 'measureDisk');
  const leave = (freeBytes, totalBytes) => measureDisk.mock.mockImplementation(async () => ({ freeBytes, totalBytes }));

  for (const [reserve, totalBytes] of [
    [GB, 500 * GB],
    [0.4 * GB, 4 * GB],
  ]) {
    leave(reserve + 1000, totalBytes);
    assert.deepEqual(await ann.refusal('POST', '/media', formWith(wav(2))), [503, 'storage_full']);
    assert.equal((await say(ann, 'Words still fit')).status, 'sent');
    leave(reserve + 20_000_000, totalBytes);
    assert.equal((await speak(ann)).kind, 'voice');
  }
});

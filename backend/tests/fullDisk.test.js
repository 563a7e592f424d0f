import { test } from 'node:test';
import { startServerProcess } from '../testing/serverProcess.js';
import { assertSurvivesFilling, mountSmallDisk, whyNoSmallDisk } from '../testing/smallDisk.js';
import { tidyUp } from '../testing/tidyUp.js';

const skip = whyNoSmallDisk();

test('when the disk of SQLite and the media fills, it answers 503, recovers and loses nothing', { skip }, async (t) => {
  const disk = await mountSmallDisk();
  tidyUp(t, disk.close);
  const server = await startServerProcess({ DATA_DIR: disk.folder, DATABASE_URL: '' }, disk.launcher);
  tidyUp(t, () => server.close());
  await assertSurvivesFilling(server, disk);
});

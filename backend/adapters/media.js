import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rm, statfs } from 'node:fs/promises';
import { join } from 'node:path';

export const thumbnailOf = (file) => `${file}.thumbnail`;
export const aacCopyOf = (file) => `${file}.m4a`;

async function flush(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

const namesIn = (folder) => readdir(folder).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));

/** Images and voice clips on disk, in a folder for each family. A file's name begins with the time it was made. */
export function createMediaStore({ dataDir }) {
  const root = join(dataDir, 'media');
  const folderOf = (familyId) => join(root, familyId);
  const pathOf = (familyId, file) => join(root, familyId, file);

  return {
    folderOf,
    pathOf,

    async measureDisk() {
      // The media may be on a disk of their own, once their folder exists.
      const { bsize, blocks, bavail } = await statfs(root).catch(() => statfs(dataDir));
      return { totalBytes: blocks * bsize, freeBytes: bavail * bsize };
    },

    /** Gives the name for a new file, with its folder ready. */
    async newFile(familyId) {
      await mkdir(folderOf(familyId), { recursive: true, mode: 0o700 });
      return `${Date.now()}-${randomUUID()}`;
    },

    /** Puts the files, and the folder entries that lead to them, on disk. */
    async persist(familyId, files) {
      for (const file of files) await flush(pathOf(familyId, file), 'r+');
      // Windows cannot open a folder, and journals its entries by itself.
      if (process.platform === 'win32') return;
      for (const folder of [folderOf(familyId), root, dataDir]) await flush(folder, 'r');
    },

    /** Removes a file and what was made from it. */
    async remove(familyId, file) {
      for (const name of [file, thumbnailOf(file), aacCopyOf(file)]) await rm(pathOf(familyId, name), { force: true });
    },

    removeFamily: (familyId) => rm(folderOf(familyId), { recursive: true, force: true }),

    listFamilyIds: () => namesIn(root),

    /** A family's files that were made before a time. A thumbnail or a copy counts as its source. */
    async listFilesBefore(familyId, time) {
      const files = (await namesIn(folderOf(familyId))).map((name) => name.split('.')[0]);
      return [...new Set(files)].filter((file) => Number.parseInt(file, 10) < time);
    },
  };
}

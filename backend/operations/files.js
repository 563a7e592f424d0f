import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, open, readdir, rm } from 'node:fs/promises';
import { dirname, join, resolve, sep } from 'node:path';

export const mediaFolder = (dataDir) => join(dataDir, 'media');

/** The paths, from `folder`, of all files under it. */
export async function listFiles(folder) {
  const entries = await readdir(folder, { withFileTypes: true }).catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    return [];
  });
  const paths = [];
  for (const entry of entries) {
    if (!entry.isDirectory()) paths.push(entry.name);
    else for (const path of await listFiles(join(folder, entry.name))) paths.push(join(entry.name, path));
  }
  return paths;
}

/** Copies the files that `to` lacks. One that a running server deletes in the meantime is left out. */
export async function copyNewFiles(from, to) {
  for (const path of await listFiles(from)) {
    const [source, target] = [join(from, path), join(to, path)];
    if (existsSync(target)) continue;
    await mkdir(dirname(target), { recursive: true, mode: 0o700 });
    await copyFile(source, target, constants.COPYFILE_FICLONE).catch((error) => {
      if (error.code !== 'ENOENT' || existsSync(source)) throw error;
    });
  }
}

async function sync(path, flags) {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** Puts a folder's list of names on disk. Windows cannot open a folder, and does that by itself. */
export const syncFolder = async (folder) => process.platform !== 'win32' && sync(folder, 'r');

export async function syncFiles(folder) {
  const files = (await listFiles(folder)).map((path) => join(folder, path));
  for (const file of files) await sync(file, 'r+');
  const holders = new Set(files.map(dirname));
  for (const holder of holders) await syncFolder(holder);
  if (holders.size > 0) await syncFolder(folder);
}

/** Gives `work` an owner-only folder inside `parent`, from which finished files can be renamed into place. */
export async function withWorkFolder(parent, work) {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(parent, '.unfinished-'));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true }));
}

export const isInside = (path, folder) => (resolve(path) + sep).startsWith(resolve(folder) + sep);

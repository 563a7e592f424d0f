// BACKUP_DIR holds one folder for each backup, named after its time.
import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { iso } from '@family/rules/time/iso';
import { readManifest } from './manifest.js';

const NAME = /^\d{4}-\d\d-\d\dT\d{6}Z$/;
// Backups hold history that the server has since erased, so they are not kept long.
const BACKUPS_KEPT = 7;

export const newBackupFolder = (shelf) => join(shelf, iso(Date.now()).replace(/:|\.\d+/g, ''));

/** Oldest first. A folder of any other name is the operator's own, and is left alone. */
async function listBackups(shelf) {
  const names = existsSync(shelf) ? await readdir(shelf) : [];
  return names
    .filter((name) => NAME.test(name))
    .sort()
    .map((name) => join(shelf, name));
}

/** `newest` stays whatever its name, since a wrong clock may have named it or the others. */
export async function removeOldBackups(shelf, newest) {
  const others = (await listBackups(shelf)).filter((folder) => folder !== newest);
  for (const folder of others.slice(0, 1 - BACKUPS_KEPT)) await rm(folder, { recursive: true });
}

export async function findLastBackupTime(shelf) {
  const last = (await listBackups(shelf)).at(-1);
  return last && Date.parse((await readManifest(last)).createdAt);
}

import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { listFiles } from './files.js';

const MANIFEST = 'backup.json';

async function checksumOf(file) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  return hash.digest('hex');
}

export async function writeManifest(folder, facts) {
  const files = {};
  for (const path of await listFiles(folder)) files[path.replaceAll(sep, '/')] = await checksumOf(join(folder, path));
  const manifest = { createdAt: new Date().toISOString(), ...facts, files };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2));
  return manifest;
}

export async function readManifest(folder) {
  if (!existsSync(join(folder, MANIFEST))) throw new Error(`${folder} is not a backup: it has no ${MANIFEST}.`);
  return JSON.parse(await readFile(join(folder, MANIFEST), 'utf8'));
}

/** Returns the manifest, and throws unless every file that it lists is as it was written. */
export async function verifyBackup(folder) {
  const manifest = await readManifest(folder);
  for (const [path, checksum] of Object.entries(manifest.files)) {
    const file = join(folder, path);
    if (!existsSync(file)) throw new Error(`The backup is damaged: ${path} is missing.`);
    if ((await checksumOf(file)) !== checksum) throw new Error(`The backup is damaged: ${path} has changed.`);
  }
  return manifest;
}

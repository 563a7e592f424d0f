// Who has left a family or deleted their account, kept outside the database so that restoring an older backup does not
// let them back in. Each line is a hash of a random id, which names nobody unless that backup holds them.
import { appendFile, mkdir, readFile, readdir } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { hashToken } from '../services/accounts/tokens.js';

const FILE = 'departures.log';

/** With the backups if it can be, since the data folder may be what is lost. */
export const departuresFile = ({ backupDir, dataDir }) => join(backupDir ?? dataDir, FILE);

/** Someone who leaves and later joins again has a new membership. */
export const membershipOf = ({ id, joinedAt }) => hashToken(`membership ${id} ${joinedAt}`);
export const accountOf = ({ id }) => hashToken(`account ${id}`);

export async function appendDepartures(config, lines) {
  const file = departuresFile(config);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await appendFile(file, `\n${lines.join('\n')}`, { mode: 0o600, flush: true });
}

/** `line` is a `membershipOf` or an `accountOf`. */
export const recordDeparture = ({ context, afterCommit }, line) =>
  afterCommit(() => appendDepartures(context.config, [line]));

const orIfAbsent = (fallback) => (error) => {
  if (!['ENOENT', 'ENOTDIR'].includes(error.code)) throw error;
  return fallback;
};

/** Reads every record that is still to be found. Another installation's would match nobody. */
export async function findDepartures(config, backup, manifest) {
  const parent = dirname(config.dataDir);
  const neighbours = await readdir(parent).catch(orIfAbsent([]));
  const movedAside = neighbours.filter((name) => name.startsWith(basename(config.dataDir)));
  const folders = [dirname(backup), ...movedAside.map((name) => join(parent, name))];
  const files = [departuresFile(config), manifest.departuresFile ?? [], folders.map((folder) => join(folder, FILE))];
  const texts = await Promise.all(files.flat().map((file) => readFile(file, 'utf8').catch(orIfAbsent(''))));
  return new Set(texts.join('\n').split('\n').filter(Boolean));
}

import { readConfig } from '../config.js';
import { restore } from '../operations/restore.js';
import { countOf, givenPath, runCommand } from './runCommand.js';

const usage = `Checks a backup and restores it. It overwrites nothing: DATA_DIR and any DATABASE_URL must hold no data.

  npm run restore -- <folder>

Members may have signed out or stopped sharing since, so everyone signs in and switches sharing on again.

  --keep-sign-ins   Leaves both as they were. Only for a backup made after the server stopped, as when moving it.`;

const options = { 'keep-sign-ins': { type: 'boolean' } };

await runCommand({ usage, argumentCount: 1, options }, async (folder, { 'keep-sign-ins': keepsSignIns }) => {
  const config = readConfig();
  console.log(`Restoring to ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}`);
  const { rows, createdAt, departed } = await restore(config, givenPath(folder), { keepsSignIns });
  console.log(`Restored ${countOf(rows.users, 'account')} as of ${createdAt}. You can start the server.`);
  if (departed > 0) console.log(`Took out ${countOf(departed, 'member')} who had gone since.`);
  if (keepsSignIns) return;
  console.log(`
Everyone is signed out, sharing is off, and invite codes are new. Tell your families:
  1. The organiser signs in first, and removes anyone who should no longer be there.
  2. The others sign in, or have their phone paired again. A password changed since the backup is the old one again.
  3. Each member switches sharing back on.`);
});

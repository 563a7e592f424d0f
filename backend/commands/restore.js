import { readConfig } from '../config.js';
import { restore } from '../operations/restore.js';
import { countOf, givenPath, runCommand } from './runCommand.js';

const usage = `Checks a backup and restores it. It overwrites nothing: DATA_DIR and any DATABASE_URL must hold no data.

  npm run restore -- <folder>`;

await runCommand({ usage, argumentCount: 1 }, async (folder) => {
  const config = readConfig();
  console.log(`Restoring to ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}`);
  const { rows, createdAt } = await restore(config, givenPath(folder));
  console.log(`Restored ${countOf(rows.users, 'account')} as of ${createdAt}. You can start the server.`);
});

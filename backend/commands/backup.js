import { readConfig } from '../config.js';
import { backUp } from '../operations/backup.js';
import { countOf, givenPath, runCommand } from './runCommand.js';

const usage = `Saves the database, the media and the imported places in a new folder. The server can keep running.

  npm run backup -- <folder>

Give it the same DATA_DIR and DATABASE_URL as the server.`;

await runCommand({ usage, argumentCount: 1 }, async (folder) => {
  const config = readConfig();
  console.log(`Backing up ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}`);
  const { rows, files, missingMedia } = await backUp(config, givenPath(folder));
  const contents = `${countOf(rows.users, 'account')} in ${countOf(Object.keys(files).length, 'file')}`;
  console.log(`Saved ${contents} to ${givenPath(folder)}`);
  if (missingMedia > 0)
    throw new Error(`It lacks ${countOf(missingMedia, 'media file')}. Check DATA_DIR, and back up again.`);
});

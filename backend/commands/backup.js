import { readConfig } from '../config.js';
import { backUp } from '../operations/backup.js';
import { newBackupFolder, removeOldBackups } from '../operations/backupShelf.js';
import { countOf, givenPath, runCommand } from './runCommand.js';

const usage = `Saves the database, the media and the imported places in a new folder. The server can keep running.

  npm run backup -- <folder>
  npm run backup               into BACKUP_DIR, where the newest 7 are kept

Give it the same DATA_DIR and DATABASE_URL as the server.`;

await runCommand({ usage, argumentCount: 1, optionalCount: 1 }, async (given) => {
  const config = readConfig();
  if (!given && !config.backupDir) throw new Error(usage);
  const folder = given ? givenPath(given) : newBackupFolder(config.backupDir);
  console.log(`Backing up ${config.databaseUrl ? 'PostgreSQL and ' : ''}${config.dataDir}`);
  const { rows, files, missingMedia } = await backUp(config, folder);
  console.log(`Saved ${countOf(rows.users, 'account')} in ${countOf(Object.keys(files).length, 'file')} to ${folder}`);
  if (missingMedia > 0)
    throw new Error(`It lacks ${countOf(missingMedia, 'media file')}. Check DATA_DIR, and back up again.`);
  if (!given) await removeOldBackups(config.backupDir, folder);
});

import { readConfig } from '../config.js';
import { refuseDamagedData } from '../database/dataFolder.js';
import { sqliteFile } from '../database/sqlite.js';
import { moveToPostgres } from '../operations/databases.js';
import { countOf, runCommand } from './runCommand.js';

const usage = `Copies the SQLite database in DATA_DIR into an empty PostgreSQL database. Stop the server first.

  DATABASE_URL=postgres://user:password@host/database npm run move-to-postgres`;

await runCommand({ usage, argumentCount: 0 }, async () => {
  const config = readConfig();
  if (!config.databaseUrl) throw new Error(`Set DATABASE_URL to the database to move to.\n\n${usage}`);
  await refuseDamagedData({ dataDir: config.dataDir });
  await moveToPostgres(config, (table, rows) => console.log(`${table}: ${countOf(rows, 'row')}`));
  console.log(`
Every table was copied and counted. Start the server with this DATABASE_URL and the same DATA_DIR.
${sqliteFile(config.dataDir)} is no longer used. Delete it once all is well: it still holds everyone's history.`);
});

import { withDatabase } from '../operations/databases.js';

/** Runs `work` on a connection of the test's own to the database of a server process. */
export const withStoredData = ({ env }, work) =>
  withDatabase({ dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL }, work);

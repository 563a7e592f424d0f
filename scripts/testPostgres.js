// npm run test:postgres [-- part-of-a-path ...]: runs the server's tests, or some of them, on a throw-away PostgreSQL.
// A test file from outside the project runs afterwards, with DATABASE_URL naming an empty database.
import { relative } from 'node:path';
import { ensureGazetteer } from './lib/gazetteer.js';
import { importsFile } from './lib/imports.js';
import { ensureInstalled } from './lib/install.js';
import { isTest, ROOT, sourceFiles } from './lib/paths.js';
import { main, step, StepFailed } from './lib/run.js';
import { chooseFiles, runNodeTests } from './lib/testRuns.js';

const isOutside = (path) => relative(ROOT, path).startsWith('..');
// These start a server, but are about map files, SQLite's own file, decoders or HTTP, which no database changes.
const SAME_ON_BOTH =
  /gazetteer|importPlaces\.test|routes\/places|dataFolder|portableClip|fuzz\/media|crossOrigin|proxy/;
const usesDatabase = (file) =>
  file.endsWith('.postgres.js') ||
  (isTest(file) && !SAME_ON_BOTH.test(file) && importsFile(file, 'backend/testing/storage.js'));

await main(async () => {
  const given = process.argv.slice(2);
  const files = chooseFiles(
    sourceFiles('backend').filter(usesDatabase),
    given.filter((it) => !isOutside(it)),
  );
  await ensureInstalled();
  await ensureGazetteer();
  // These need the libraries that may only just have been installed.
  const { PostgresMissing, startPostgres } = await import('../backend/testing/postgresServer.js');
  const { createStorage } = await import('../backend/testing/storage.js');

  const postgres = await step('Starting PostgreSQL', startPostgres).catch((error) => {
    throw error instanceof PostgresMissing ? new StepFailed(error.message) : error;
  });
  // Ctrl-C ends the tests, and this process stays to clear up.
  process.on('SIGINT', () => console.log('\nStopping'));
  process.env.TEST_DATABASE_URL = postgres.url;
  try {
    await step('Server, on PostgreSQL', () => runNodeTests(files));
    for (const file of given.filter(isOutside)) {
      const { env, remove } = await createStorage();
      await step(file, () => runNodeTests([file], { DATABASE_URL: env.DATABASE_URL })).finally(remove);
    }
  } finally {
    await postgres.close();
  }
  console.log('\nEverything passed.');
});

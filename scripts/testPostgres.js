// npm run test:postgres [-- file ...]: runs the server's tests on a throw-away PostgreSQL.
// Each further file runs afterwards, with DATABASE_URL naming an empty database.
import { availableParallelism } from 'node:os';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { isTest, sourceFiles } from './lib/paths.js';
import { main, runNode, step, StepFailed } from './lib/run.js';

const workers = Math.max(1, Math.floor(availableParallelism() / 2));
const nodeTest = (files, env) =>
  runNode(['--test', '--test-reporter=spec', `--test-concurrency=${workers}`, '--test-timeout=900000', ...files], {
    env,
  });

await main(async () => {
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
    const files = sourceFiles('backend').filter((file) => isTest(file) || file.endsWith('.postgres.js'));
    await step('Server, on PostgreSQL', () => nodeTest(files));
    for (const file of process.argv.slice(2)) {
      const { env, remove } = await createStorage();
      await step(file, () => nodeTest([file], { DATABASE_URL: env.DATABASE_URL })).finally(remove);
    }
  } finally {
    await postgres.close();
  }
  console.log('\nEverything passed.');
});

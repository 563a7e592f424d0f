// npm run openapi: rewrites docs/openapi.json from the server's routes.
import { writeFile } from 'node:fs/promises';
import { ensureInstalled } from './lib/install.js';
import { main } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  const { OPENAPI_FILE, describeApi } = await import('./lib/openapi.js');
  await writeFile(OPENAPI_FILE, `${JSON.stringify(await describeApi(), null, 2)}\n`);
  console.log(`Wrote ${OPENAPI_FILE}`);
});

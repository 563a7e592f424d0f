// npm run openapi: rewrites docs/openapi.json from the server's routes.
import { writeFile } from 'node:fs/promises';
import { ensureInstalled } from './lib/install.js';
import { main } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  const { OPENAPI_FILE, describeApi } = await import('./lib/openapi.js');
  const { format } = await import('prettier');
  // From one line, so that whatever fits on a line stays on one.
  await writeFile(OPENAPI_FILE, await format(JSON.stringify(await describeApi()), { parser: 'json', printWidth: 120 }));
  console.log(`Wrote ${OPENAPI_FILE}`);
});

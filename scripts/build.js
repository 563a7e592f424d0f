import { ensureWebBuild } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { main } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  if (!(await ensureWebBuild())) console.log('The browser version is up to date.');
});

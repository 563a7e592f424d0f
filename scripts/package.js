import { join } from 'node:path';
import { ensureWebBuild } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/paths.js';
import { main, step } from './lib/run.js';
import { makeTarball } from './lib/tarball.js';

await main(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  const tarball = await step('Packing', () => makeTarball(join(ROOT, 'dist')));
  console.log(`
In an empty folder on the server:

  npm install ${tarball}
  npx family-location-planner
`);
});

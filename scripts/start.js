import { ensureWebBuild } from './lib/expo.js';
import { ensureGazetteer } from './lib/gazetteer.js';
import { ensureInstalled } from './lib/install.js';
import { main } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  await ensureGazetteer();
  console.log();
  await import('../backend/cli.js');
});

import { join } from 'node:path';
import { ensureWebBuild } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { ROOT } from './lib/paths.js';
import { main, step } from './lib/run.js';
import { installCommands, makeTarball } from './lib/tarball.js';

await main(async () => {
  await ensureInstalled();
  await ensureWebBuild();
  const tarball = await step('Packing', () => makeTarball(join(ROOT, 'dist')));
  const commands = installCommands(tarball).map((args) => `npm ${args.join(' ')}`);
  console.log(`
In an empty folder on the server:

  ${commands.join('\n  ')}
  npx family-location-planner
`);
});

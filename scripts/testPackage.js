import { ensureChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { main, step } from './lib/run.js';
import { runNodeTests } from './lib/testRuns.js';

await main(async () => {
  await ensureInstalled();
  await ensureChromium();
  await ensureWebBuild();
  await step('Installing and trying the package', () => runNodeTests(['e2e/package.check.js']));
});

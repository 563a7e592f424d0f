import { ensureChromium } from './lib/chromium.js';
import { ensureWebBuild } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { main, runNode, step } from './lib/run.js';

await main(async () => {
  await ensureInstalled();
  await ensureChromium();
  await ensureWebBuild();
  await step('Installing and trying the package', () =>
    runNode(['--test', '--test-reporter=spec', 'e2e/package.check.js']),
  );
});

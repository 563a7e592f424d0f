// Bundles the app for both phones, which catches an import that only the web accepts. It needs no phone SDK.
import { join } from 'node:path';
import { exportApp } from './lib/expo.js';
import { ensureInstalled } from './lib/install.js';
import { CACHE } from './lib/paths.js';
import { main, step } from './lib/run.js';

// The Hermes compiler ships for Linux only as an x64 program.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

await main(async () => {
  await ensureInstalled();
  await step('Bundling for iOS and Android', () =>
    exportApp(['--platform', 'ios', '--platform', 'android', '--output-dir', join(CACHE, 'bundles'), ...bytecode]),
  );
});

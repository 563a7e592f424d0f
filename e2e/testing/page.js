import assert from 'node:assert/strict';
import { join } from 'node:path';
import axe from 'axe-core';
import { tap } from '../../scripts/lib/page.js';

export { SIZES, fill, see, seeNo, shown, tap } from '../../scripts/lib/page.js';

/** Taps a button that closes its screen. The address follows a moment later, and would cancel a `goto` or a reload. */
export async function tapToLeave(page, name) {
  const left = page.url();
  await tap(page, name);
  await page.waitForURL(({ href }) => href !== left);
}

export const moveTo = (page, { lat, lng, accuracyM = 10 }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy: accuracyM });

export const goOffline = (page) => page.context().setOffline(true);
export const goOnline = (page) => page.context().setOffline(false);

/** Saves `e2e/screenshots/<name>.png`, and returns its path. */
export async function screenshot(page, name) {
  const path = join(import.meta.dirname, '../screenshots', `${name.trim().replace(/\W+/g, '-').slice(0, 120)}.png`);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path, animations: 'disabled' });
  return path;
}

/** Fails if axe finds a serious or critical fault in what the page now shows. */
export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`));
  assert.deepEqual(faults, []);
}

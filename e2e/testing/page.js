import assert from 'node:assert/strict';
import { join } from 'node:path';
import axe from 'axe-core';

export const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};

/** Screens lower in the stack stay in the page, hidden, so these look only at what shows. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const see = (page, text) => shown(page, text).first().waitFor();
export const seeNo = (page, text) => shown(page, text).first().waitFor({ state: 'detached' });

export const tap = (page, name, role = 'button') => page.getByRole(role, { name }).click();

/** Taps a button that closes its screen. The address follows a moment later, and would cancel a `goto` or a reload. */
export async function tapToLeave(page, name) {
  const left = page.url();
  await tap(page, name);
  await page.waitForURL(({ href }) => href !== left);
}

// A sheet that is sliding away still shows its fields.
const usable = (page) => page.locator(':not([aria-hidden=true] *)').filter({ visible: true });
export const fill = (page, label, value) => page.getByLabel(label, { exact: true }).and(usable(page)).fill(value);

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

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, see, seeNo, shown, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();

/** The sheet is in the page a moment before it starts to rise. */
async function openInvite(page) {
  await tap(page, 'Invite someone');
  await page.getByRole('button', { name: 'Copy code' }).click({ trial: true });
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`a sheet closes by its button, its scrim and Escape, and opens again (motion: ${reducedMotion})`, async (t) => {
    const [ann] = await server.family('Ann', 'Ben');
    const page = await open(t, ann, { reducedMotion });
    const ways = [
      () => page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click(),
      () =>
        page
          .getByRole('dialog')
          .getByRole('button', { name: 'Close' })
          .first()
          .click({ position: { x: 20, y: 200 } }),
      () => page.keyboard.press('Escape'),
    ];
    for (const close of ways) {
      await openInvite(page);
      await close();
      await seeNo(page, ann.inviteCode);
    }
    await openInvite(page);
    await assertAccessible(page);
  });
}

test('a sheet that is closed before it has risen does not stay', async (t) => {
  const [ann] = await server.family('Ann', 'Ben');
  const page = await open(t, ann);
  await page.getByRole('button', { name: 'Invite someone' }).evaluate(
    (button) =>
      new Promise((resolve) => {
        const watcher = new MutationObserver(() => {
          if (!document.querySelector('[aria-label="Close"]')) return;
          watcher.disconnect();
          resolve(document.body.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape', bubbles: true })));
        });
        watcher.observe(document.body, { childList: true, subtree: true });
        button.click();
      }),
  );
  await seeNo(page, 'They scan this');
  await tap(page, 'Spots');
});

test('the space bar works a switch', async (t) => {
  const [ann] = await server.family('Ann');
  const page = await open(t, ann);
  await page.getByRole('switch', { name: 'Share my location', checked: true }).press('Space');
  await see(page, 'Location hidden');
});

test("text follows the browser's size setting, up to twice its usual size", async (t) => {
  const sizes = [];
  for (const textScale of [1, 1.5, 3]) {
    const page = await open(t, null, { textScale });
    await see(page, 'One map');
    sizes.push(await shown(page, 'One map').evaluate((text) => getComputedStyle(text).fontSize));
  }
  assert.deepEqual(sizes, ['15px', '22.5px', '30px']);
});

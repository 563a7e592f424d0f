import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { until } from '../backend/testing/until.js';
import {
  choosePhotos,
  march,
  openEntry,
  openTab,
  picture,
  rowOf,
  seePicture,
  setClock,
  storedEntries,
} from './testing/entries.js';
import { assertAccessible, fill, goOffline, goOnline, see, seeNo, tap } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
beforeEach(() => setClock(server, march(12, '08:00')));

async function storedImages(member, count) {
  const keys = async () => (await storedEntries(member))[0]?.imageKeys;
  await until(async () => (await keys())?.length === count, `${count} images`);
  return Promise.all((await keys()).map(async (key) => sharp(await member.ok('GET', `/media/${key}`)).metadata()));
}

async function startPlan(page, title, files) {
  await tap(page, 'Add a plan');
  await fill(page, 'Title', title);
  await choosePhotos(page, files);
}

test('acceptance 10: an entry made offline with an image is pending, outlasts a reload, and syncs', async (t) => {
  const [mum, kid] = await server.family('Mum', 'Kid');
  const page = await openTab(await open(t, mum, { keepsOfflineCopy: true }), 'Calendar');
  const kids = await openTab(await open(t, kid), 'Calendar');
  await see(page, 'Nothing planned');

  await goOffline(page);
  await see(page, 'Offline');
  await startPlan(page, 'School play', [await picture('teal', { width: 3000, height: 1500 })]);
  await see(page, 'Photos · 1 of 4');
  await tap(page, 'Save');
  await rowOf(page, 'School play').getByText('Pending').waitFor();

  await page.reload();
  await rowOf(page, 'School play').getByText('Pending').waitFor();
  await seePicture(rowOf(page, 'School play'));
  assert.deepEqual(await storedEntries(kid), []);

  await goOnline(page);
  await seeNo(page, 'Pending');
  await seePicture(rowOf(kids, 'School play'));
  const [{ format, width, height }] = await storedImages(kid, 1);
  assert.deepEqual([format, width, height], ['jpeg', 2048, 1024]);
  assert.equal((await storedEntries(kid)).length, 1);
});

test('a failed upload leaves the entry saved, with a retry chip that outlasts a reload', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  const error = { code: 'media_full', message: 'The family has no room for more photos' };
  await page.route('**/api/media?key=*', (route) => route.fulfill({ status: 413, json: { error } }));
  await startPlan(page, 'Zoo', [await picture('orange')]);
  await see(page, 'Photos · 1 of 4');
  await tap(page, 'Save');

  await see(page, 'Retry upload');
  await storedImages(mum, 0);
  await page.reload();
  await openEntry(page, 'Zoo');
  await see(page, error.message);
  await page.unroute('**/api/media?key=*');
  await tap(page, 'Retry upload');
  await storedImages(mum, 1);
  await seeNo(page, 'Retry upload');
});

test('an entry takes four photos and no damaged file, and shows them in the gallery', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  await startPlan(page, 'Holiday', [{ name: 'torn.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('no picture') }]);
  await see(page, 'One file is not a picture that can be read');

  const widths = [300, 400, 500, 600, 700];
  await choosePhotos(page, await Promise.all(widths.map((width) => picture('plum', { width }))));
  await see(page, 'There is room for 4 photos');
  await seeNo(page, 'Add photos');
  await tap(page, 'Save');
  await storedImages(mum, 4);

  await openEntry(page, 'Holiday');
  await tap(page, 'Edit');
  await tap(page, 'Remove photo 2');
  await tap(page, 'Save');
  const kept = await storedImages(mum, 3);
  assert.deepEqual(
    kept.map(({ width }) => width),
    [300, 500, 600],
  );

  await tap(page, 'Photo 2 of 3');
  const gallery = page.getByRole('dialog');
  const isOnScreen = async (name) => Math.abs((await gallery.getByRole('img', { name }).boundingBox()).x) < 1;
  await until(() => isOnScreen('Photo 2 of 3'), 'the second photo');
  await assertAccessible(page);
  await tap(page, 'Next photo');
  await until(() => isOnScreen('Photo 3 of 3'), 'the third photo');
  await tap(page, 'Close');
  await gallery.waitFor({ state: 'detached' });
});

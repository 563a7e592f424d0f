import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { until } from '../backend/testing/until.js';
import {
  addEntry,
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
import { assertAccessible, fill, goOffline, goOnline, see, seeNo, tap, tapToLeave } from './testing/page.js';
import { startWorld } from './testing/world.js';

const { server, open } = await startWorld();
beforeEach(() => setClock(server, march(12, '08:00')));

async function storedImages(member, count) {
  const keys = async () => (await storedEntries(member))[0]?.imageKeys;
  await until(async () => (await keys())?.length === count, `${count} images`);
  return Promise.all((await keys()).map(async (key) => sharp(await member.ok('GET', `/media/${key}`)).metadata()));
}

async function upload(member, color) {
  const form = new FormData();
  form.append('file', new Blob([(await picture(color)).buffer]), 'photo.png');
  return (await member.ok('POST', '/media', form)).key;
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
  await tapToLeave(page, 'Save');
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

test('an image that is refused leaves the entry saved, with a retry chip that outlasts a reload', async (t) => {
  const [mum, dad] = await server.family('Mum', 'Dad');
  const { id } = await addEntry(mum, { title: 'Zoo', start: march(12, '10:00') });
  const page = await openTab(await open(t, mum), 'Calendar');
  await openEntry(page, 'Zoo');
  await tap(page, 'Edit');
  await goOffline(page);
  await fill(page, 'Note', 'Penguins at noon');
  await choosePhotos(page, [await picture('orange', { width: 123 })]);
  await see(page, 'Photos · 1 of 4');
  await tapToLeave(page, 'Save');
  await see(page, 'Pending');

  const imageKeys = await Promise.all(['red', 'green', 'blue', 'grey'].map((color) => upload(dad, color)));
  await dad.ok('PUT', `/entries/${id}`, { imageKeys });
  await goOnline(page);
  await see(page, 'An entry can have at most 4 images');
  assert.equal((await storedEntries(dad))[0].note, 'Penguins at noon');

  await page.goto('/calendar');
  await see(page, 'Retry upload');
  await dad.ok('PUT', `/entries/${id}`, { imageKeys: imageKeys.slice(1) });
  await tap(page, 'Retry upload');
  assert.equal((await storedImages(dad, 4)).at(-1).width, 123);
  await seeNo(page, 'Retry upload');
});

test('a photo shows its progress until the server has it, and what was transparent is white', async (t) => {
  const [mum] = await server.family('Mum');
  const page = await openTab(await open(t, mum), 'Calendar');
  let held;
  await page.route(/api\/media\?/, (route) => (held = route));
  const clear = sharp({ create: { width: 40, height: 40, channels: 4, background: '#00000000' } });
  await startPlan(page, 'Ticket', [
    { name: 'ticket.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() },
  ]);
  await see(page, 'Photos · 1 of 4');
  await tap(page, 'Save');
  const progress = rowOf(page, 'Ticket').getByRole('progressbar', { name: 'Uploading' });
  await progress.waitFor();

  await (await until(() => held, 'the upload')).continue();
  await progress.waitFor({ state: 'detached' });
  const [{ imageKeys }] = await storedEntries(mum);
  const { channels } = await sharp(await mum.ok('GET', `/media/${imageKeys[0]}`)).stats();
  assert.deepEqual(
    channels.map(({ min }) => min),
    [255, 255, 255],
  );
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
  const isOnScreen = async (name) => Math.abs((await gallery.getByRole('img', { name }).boundingBox())?.x) < 1;
  await until(() => isOnScreen('Photo 2 of 3'), 'the second photo');
  await assertAccessible(page);
  await tap(page, 'Next photo');
  await until(() => isOnScreen('Photo 3 of 3'), 'the third photo');
  await tap(page, 'Close');
  await gallery.waitFor({ state: 'detached' });
});

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { see, tap } from './page.js';

/** An instant on a day of March 2031 in Tokyo, where the test browsers are. The 12th is a Wednesday. */
export const march = (day, clock) => new Date(`2031-03-${String(day).padStart(2, '0')}T${clock}+09:00`).toISOString();

/** The app takes its time from the server, so this sets every phone's too. */
export const setClock = (server, instant) => server.advance(Date.parse(instant) - server.now());

export async function addEntry(member, fields) {
  const entry = { type: fields.start ? 'plan' : 'todo', assigneeIds: [member.id], ...fields };
  return (await member.ok('PUT', `/entries/${randomUUID()}`, entry)).entry;
}

/** Every entry that has an occurrence in March 2031, as the server holds it. */
export async function storedEntries(member) {
  const { occurrences } = await member.ok('GET', '/occurrences?from=2031-03-01&to=2031-03-31');
  const ids = [...new Set(occurrences.map(({ entryId }) => entryId))];
  return Promise.all(ids.map(async (id) => (await member.ok('GET', `/entries/${id}`)).entry));
}

/** Opens a tab once the app has heard from the server, and so knows the time. */
export async function openTab(page, name) {
  await see(page, 'You');
  await tap(page, name, 'tab');
  return page;
}

export const rowOf = (page, title) => page.getByRole('group', { name: title, exact: true });
export const openEntry = (page, title) => rowOf(page, title).first().getByText(title, { exact: true }).click();

/** A plain picture, as Playwright's file chooser takes it. */
export async function picture(background, { width = 800, height = 600 } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background } })
    .png()
    .toBuffer();
  return { name: `${background}.png`, mimeType: 'image/png', buffer };
}

export async function choosePhotos(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles(files);
}

/** Waits until a picture has really been drawn inside `locator`. */
export async function seePicture(locator) {
  await locator
    .locator('img')
    .first()
    .evaluate((image) => image.decode());
}

import { randomUUID } from 'node:crypto';
import { until } from './until';

/** For `createPhone`: the entry actions and view. */
export const loadEntries = () => ({
  ...require('../src/api/media'),
  ...require('../src/sync/entries/actions'),
  ...require('../src/sync/entries/occurrences'),
  ...require('../src/sync/entries/replica'),
  ...require('../src/sync/entries/view'),
  fileSystem: require('expo-file-system'),
});

// An 8 by 8 grey JPEG.
export const JPEG = Buffer.from(
  '/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAR' +
    'EA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

/** Puts a file in the phone's cache, as the picker does, and gives its URI. */
export function pickFile({ app: { fileSystem } }, bytes = JPEG) {
  const file = new fileSystem.File(fileSystem.Paths.cache, `${randomUUID()}.jpg`);
  file.write(bytes);
  return file.uri;
}

/** Adds a picked file to an entry, as the editor does, and gives its key. */
export async function addPhoto(phone, entryId, uri = pickFile(phone)) {
  const key = await phone.app.keepUpload(uri);
  await phone.app.addImage(entryId, key);
  return key;
}

export const filesIn = (phone, folder) =>
  [...phone.parts.files.files.keys()].filter((uri) => uri.startsWith(`file:///app/${folder}`));

export const entryOn = (phone, id) => phone.app.getView().entries.get(id);

export const occurrencesOn = ({ app }, from, to = from) => app.occurrencesIn(app.getView(), from, to, app.serverNow());

export async function restart(phone) {
  phone.kill();
  await phone.launch();
  await phone.app.loadReplica();
}

/** Sends all that can be sent, and then fetches what has changed. */
export const settle = (phone) =>
  until(async () => {
    await phone.app.flushQueue();
    expect(phone.app.getOperations().filter(({ status }) => status !== 'failed')).toEqual([]);
    await phone.app.pullChanges();
  });

import { logFailure } from '../utils/logFailure';
import { readBlob, removeFolder, writeBlob } from './files.web';

const DOWNLOADS = 'downloads';

export async function fileRequest(path) {
  const data = new FormData();
  data.append('file', await readBlob(path));
  return { data };
}

const sourceOf = (blob) => ({ uri: URL.createObjectURL(blob) });

export const fileSource = async (path) => sourceOf(await readBlob(path));

/** An `<img>` or `<audio>` cannot send the token, so the file is downloaded first. `keepAs` keeps it for offline use. */
export async function serverSource({ download, keepAs }) {
  const path = `${DOWNLOADS}/${keepAs}`;
  const kept = keepAs && (await readBlob(path).catch(logFailure('read a saved image')));
  if (kept) return sourceOf(kept);
  const blob = await download();
  if (keepAs) await writeBlob(path, blob).catch(logFailure('save an image'));
  return sourceOf(blob);
}

/** Some builds of Chromium and Firefox lack it. */
export const playsAac = () => Boolean(new Audio().canPlayType('audio/mp4; codecs="mp4a.40.2"'));

export const releaseSource = ({ uri }) => URL.revokeObjectURL(uri);

export const forgetDownloads = () => removeFolder(DOWNLOADS);

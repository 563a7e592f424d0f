import { MINUTE } from '@family/rules/time/durations';
import { copyFile, listFolder, removeFile, removeFolder } from '../device/files';
import { newId } from '../device/ids';
import { fileRequest, fileSource, forgetDownloads, playsAac, releaseSource, serverSource } from '../device/media';
import { useSession } from '../stores/session';
import { folderName } from '../utils/folderName';
import { apiUrl, authHeaders, http } from './client';
import { queryClient } from './queryClient';

const MEDIA = 'media';
const TRANSFER_TIMEOUT_MS = 5 * MINUTE;

const uploadsFolder = (userId = useSession.getState().userId) => `uploads/${folderName(userId)}`;

async function findUpload(key) {
  const folder = uploadsFolder();
  const name = (await listFolder(folder)).find((candidate) => candidate.split('.')[0] === key);
  return name && `${folder}/${name}`;
}

/** Copies a file out of the cache, which the system may clear. Gives the key that it will have on the server too. */
export async function keepUpload(uri) {
  const key = newId();
  // iOS tells a sound's format by its extension.
  const [extension = ''] = /\.\w{1,4}$/.exec(uri) ?? [];
  await copyFile(uri, `${uploadsFolder()}/${key}${extension}`);
  return key;
}

/** Can be repeated, also once the copy has been released. `onProgress` is given a number from 0 to 1. */
export async function sendUpload(key, { signal, onProgress } = {}) {
  const path = await findUpload(key);
  if (!path) return;
  await http.request({
    method: 'post',
    url: `/media?key=${key}`,
    timeout: TRANSFER_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ loaded, total }) => total > 0 && onProgress?.(loaded / total),
    ...(await fileRequest(path)),
  });
}

export async function releaseUpload(key) {
  const path = await findUpload(key);
  if (!path) return;
  await removeFile(path);
  // Whatever showed the copy now asks the server.
  queryClient.resetQueries({ queryKey: [MEDIA, key] });
}

async function findSource(key, { thumbnail, clip }) {
  const path = await findUpload(key);
  if (path) return fileSource(path);
  const url = `/media/${key}${thumbnail ? '/thumbnail' : ''}${clip && playsAac() ? '/clip.m4a' : ''}`;
  return serverSource({
    uri: apiUrl(url),
    headers: await authHeaders(),
    download: async () => (await http.get(url, { responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS })).data,
    keepAs: thumbnail ? key : undefined,
  });
}

export const mediaSourceQuery = (key, { thumbnail = false, clip = false } = {}) => ({
  queryKey: [MEDIA, key, thumbnail],
  queryFn: () => findSource(key, { thumbnail, clip }),
  enabled: Boolean(key),
  // A file never changes, so catching up asks again only for those that failed.
  staleTime: ({ state }) => (state.data ? 'static' : 0),
  // In a browser each source holds its file in memory.
  gcTime: 5 * MINUTE,
});

export const releaseDroppedSources = () =>
  queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
    if (type === 'removed' && queryKey[0] === MEDIA && state.data) releaseSource(state.data);
  });

export const forgetMedia = ({ userId, keepsQueue }) =>
  Promise.all([forgetDownloads(), keepsQueue || removeFolder(uploadsFolder(userId))]);

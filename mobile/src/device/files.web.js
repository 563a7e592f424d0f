import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

// IndexedDB, keyed by path: localStorage holds only 5 MB, and only text.
const store = once(() => createStore('family-files', 'files'));

export const readText = (path) => get(path, store());

export const writeText = (path, text) => set(path, text, store());

// Safari's private windows store bytes, but not a Blob.
export const writeBlob = async (path, blob) => set(path, { type: blob.type, bytes: await blob.arrayBuffer() }, store());

export async function readBlob(path) {
  const file = await get(path, store());
  return file && new Blob([file.bytes], { type: file.type });
}

export const copyFile = async (uri, path) => writeBlob(path, await (await fetch(uri)).blob());

const pathsIn = async (folder) => (await keys(store())).filter((path) => path.startsWith(`${folder}/`));

export const listFolder = async (folder) =>
  uniq((await pathsIn(folder)).map((path) => path.slice(folder.length + 1).split('/')[0]));

export const removeFile = (path) => del(path, store());

export const removeFolder = async (folder) => delMany(await pathsIn(folder), store());

import { nativeCalls, phonePart } from '../../hardware';

// Android's limits: the whole database, and what one row may be read into.
const TOTAL_BYTES = 6 * 1024 * 1024;
const ITEM_BYTES = 2 * 1024 * 1024;

const disk = phonePart('disk', () => ({ items: new Map(), isFull: false }));
const native = nativeCalls();

function read(key) {
  const value = disk.items.get(key) ?? null;
  if (value?.length > ITEM_BYTES) throw new Error('Row too big to fit into CursorWindow');
  return value;
}

function write(pairs) {
  const items = new Map([...disk.items, ...pairs]);
  if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('[AsyncStorage] The value is not a string');
  const bytes = [...items].reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  if (disk.isFull || bytes > TOTAL_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  disk.items = items;
}

function remove(keys) {
  if (keys.length === 0) throw new Error('[AsyncStorage] Expected a non-empty array');
  keys.forEach((key) => disk.items.delete(key));
}

export default {
  getItem: native(read),
  multiGet: native((keys) => keys.map((key) => [key, read(key)])),
  setItem: native((key, value) => write([[key, value]])),
  multiSet: native(write),
  removeItem: native((key) => remove([key])),
  multiRemove: native(remove),
  getAllKeys: native(() => [...disk.items.keys()]),
  clear: native(() => disk.items.clear()),
};

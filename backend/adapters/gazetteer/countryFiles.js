import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { placeIndex } from './search/placeIndex.js';

function openIfReady(file) {
  if (!file || !existsSync(file)) return null;
  const db = new Database(file, { readonly: true, fileMustExist: true });
  if (db.prepare("SELECT 1 FROM sqlite_master WHERE name = 'words'").get()) {
    return { ...placeIndex(db), version: db.prepare('PRAGMA data_version').pluck() };
  }
  db.close();
  return null;
}

/** The places imported from GeoNames. `current()` gives null until there are any, and a new object after each import. */
export function watchCountryFiles(file) {
  let [index, version] = [null, undefined];
  return {
    current() {
      index ??= openIfReady(file);
      const latest = index?.version.get();
      if (latest !== version) [index, version] = [{ ...index }, latest];
      return index;
    },
    close: () => index?.db.close(),
  };
}

// Collections that last for one import and may outgrow memory. Each is a SQLite file of its own.
import { rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

const MOST_WAITING = 20_000;

/** A file that is thrown away if anything fails needs no journal. Its one transaction is left open. */
export function openDraft(file, tables, cacheMb = 8) {
  const db = new Database(file);
  // better-sqlite3 keeps the journal on without this.
  db.unsafeMode();
  db.exec(`PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -${cacheMb * 1000}; BEGIN`);
  return db.exec(tables);
}

function openScratch(folder, name, columns) {
  const file = path.join(folder, `${name}.scratch`);
  const db = openDraft(file, `CREATE TABLE items ${columns}`);
  const insert = db.prepare('INSERT OR REPLACE INTO items VALUES (?, ?)');
  function discard() {
    db.close();
    rmSync(file);
  }
  return { db, insert, discard };
}

/** Text or bytes by a key of `keyType`. */
export function scratchMap(folder, name, keyType = 'INTEGER') {
  const { db, insert, discard } = openScratch(folder, name, `(key ${keyType} PRIMARY KEY, value)`);
  const select = db.prepare('SELECT value FROM items WHERE key = ?').pluck();
  return { set: (key, value) => insert.run(key, value), get: (key) => select.get(key), discard };
}

/** Takes objects in any order. `drain` gives them back as groups, one for each key, and ends the collection. */
export function scratchGroups(folder, name) {
  const { db, insert, discard } = openScratch(folder, name, '(key, value)');
  const waiting = new Map();
  let count = 0;

  function flush() {
    for (const [key, values] of waiting) insert.run(key, `[${values.join()}]`);
    waiting.clear();
  }

  return {
    add(key, value) {
      if (!waiting.has(key)) waiting.set(key, []);
      waiting.get(key).push(JSON.stringify(value));
      if ((count += 1) % MOST_WAITING === 0) flush();
    },
    *drain(onProgress) {
      flush();
      const read = db
        .exec('CREATE INDEX byKey ON items (key)')
        .prepare('SELECT value FROM items WHERE key = ?')
        .pluck();
      let done = 0;
      for (const key of db.prepare('SELECT DISTINCT key FROM items ORDER BY key').pluck().iterate()) {
        const group = read.all(key).flatMap((values) => JSON.parse(values));
        yield group;
        onProgress?.((done += group.length) / count);
      }
      discard();
    },
  };
}

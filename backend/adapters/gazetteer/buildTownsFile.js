// Run by `ensureTownsFile` as `node buildTownsFile.js <file>`.
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { MINUTE } from '@family/rules/time/durations';
import Database from 'better-sqlite3';
import KDBush from 'kdbush';
import { readBundledTowns } from './bundledTowns.js';
import { compactIndex, placeWriter } from './placeWriter.js';
import { edition, isUpToDate } from './townsFile.js';

function buildTree(towns) {
  const tree = new KDBush(towns.length, 16, Float32Array);
  for (const { lng, lat } of towns) tree.add(lng, lat);
  return Buffer.from(tree.finish().data);
}

function write(file, towns) {
  const db = new Database(file);
  // Few towns share a longer prefix, and each length that is indexed delays the server's first start.
  const save = placeWriter(db, { longestPrefix: 2 });
  db.transaction(() => {
    // A town's id is its rank by population, here and in the tree, so "lowest id" always means "largest".
    towns.forEach((town, rank) => save({ ...town, id: rank }));
    compactIndex(db);
    db.exec('CREATE TABLE tree (data BLOB NOT NULL)');
    db.prepare('INSERT INTO tree VALUES (?)').run(buildTree(towns));
    db.pragma(`user_version = ${edition()}`);
  })();
  db.close();
}

const file = process.argv[2];
mkdirSync(path.dirname(file), { recursive: true });

// Processes that start together wait here for the first. The system frees this lock even if its holder is killed.
const lock = new Database(`${file}.lock`, { timeout: 10 * MINUTE });
lock.exec('BEGIN EXCLUSIVE');
if (!isUpToDate(file)) {
  const draft = `${file}.draft`;
  for (const leftover of [draft, `${draft}-journal`]) rmSync(leftover, { force: true });
  write(draft, await readBundledTowns());
  renameSync(draft, file);
}
lock.close();

import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { readGeoNames } from './geonames.js';
import { ImportError } from './ImportError.js';
import { compactIndex, placeWriter } from './placeWriter.js';

// In one country's file, long words such as "school" and the country's own name are shared by a great many places.
const LONGEST_PREFIX = 12;

/**
 * Adds the places of a GeoNames file to `placesFile`: all of them, or none if any line is wrong. A place keeps its
 * GeoNames id, so importing it again replaces it. Gives how many were `read`, and the `total` now held.
 */
export async function importCountryFile({ source, placesFile, onProgress, signal }) {
  mkdirSync(path.dirname(placesFile), { recursive: true, mode: 0o700 });
  const db = new Database(placesFile);
  try {
    // A running server keeps searching while the import is written.
    db.pragma('journal_mode = WAL');
    const save = placeWriter(db, { longestPrefix: LONGEST_PREFIX });
    let read = 0;
    db.exec('BEGIN IMMEDIATE');
    for await (const { places, fraction } of readGeoNames(source)) {
      signal?.throwIfAborted();
      places.forEach(save);
      read += places.length;
      onProgress?.({ fraction });
    }
    if (read === 0) throw new ImportError('It lists no places.');
    compactIndex(db);
    db.exec('COMMIT');
    db.pragma('wal_checkpoint(TRUNCATE)');
    return { read, total: db.prepare('SELECT count(*) FROM places').pluck().get() };
  } finally {
    // Closing rolls back an import that did not reach its commit.
    db.close();
  }
}

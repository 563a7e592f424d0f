import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { listTables } from '../database/catalog.js';
import { rowsInTail } from '../models/location/tails.js';
import { findTrack } from '../models/location/tracks.js';
import { listFiles } from '../operations/files.js';

/** The rows of `points` include those that still wait in a track's tail. */
export async function readTable(context, table) {
  const waiting = table === 'points' ? (await readTable(context, 'tracks')).flatMap(rowsInTail) : [];
  return [...(await context.db.read.selectFrom(table).selectAll().execute()), ...waiting];
}

export async function readPointsOf(context, { id: userId }) {
  const track = await findTrack(context.db.read, userId);
  return (await readTable(context, 'points')).filter(({ trackId }) => trackId === track?.id);
}

/** The text of every table, and of every file in the data folder other than the database's own. */
export async function readEverything(context) {
  const { db, config } = context;
  const stored = {};
  for (const table of await listTables(db.read)) stored[table] = JSON.stringify(await readTable(context, table));
  for (const file of (await listFiles(config.dataDir)).filter((name) => !name.startsWith('family.db'))) {
    stored[file] = await readFile(join(config.dataDir, file), 'latin1');
  }
  return stored;
}

/** Gives `[table or file, trace]` for each that is found. */
export const findTraces = (stored, traces) =>
  Object.entries(stored).flatMap(([place, text]) =>
    traces.filter((trace) => text.includes(trace)).map((trace) => [place, trace]),
  );

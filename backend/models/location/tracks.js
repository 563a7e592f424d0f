import { bulkQuery } from '../../database/prepared.js';

// The marker is nearly always the last usable point too, and is then stored once.
const encodeState = (state) =>
  JSON.stringify(state.lastUsable === state.marker ? { ...state, lastUsable: undefined } : state);

export function decodeState(text) {
  const state = JSON.parse(text);
  if (state.lastUsable === undefined) state.lastUsable = state.marker;
  return state;
}

const toTrack = (row) => row && { ...row, state: decodeState(row.state) };

export const insertTrack = (tx, userId, state) =>
  tx
    .insertInto('tracks')
    .values({ userId, state: encodeState(state) })
    .execute();

export const findTrack = async (db, userId) =>
  toTrack(await db.selectFrom('tracks').selectAll().where('userId', '=', userId).executeTakeFirst());

export async function listTracks(db, familyId) {
  const rows = await db
    .selectFrom('users')
    .innerJoin('tracks', 'tracks.userId', 'users.id')
    .selectAll('tracks')
    .where('familyId', '=', familyId)
    .execute();
  return rows.map(toTrack);
}

function saving(...columns) {
  const given = (row) => Object.fromEntries(columns.map((column) => [column, row.ref(`excluded.${column}`)]));
  const upsert = bulkQuery((db, rows) =>
    db
      .insertInto('tracks')
      .values(rows)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(given)),
  );
  return (tx, tracks) =>
    upsert(
      tx,
      tracks.map(({ id, userId, state, tail }) => ({ id, userId, state: encodeState(state), tail })),
    );
}

export const saveTracks = saving('state');
export const saveTracksWithTails = saving('state', 'tail');

/** The member's points go with it. */
export const deleteTrack = (tx, userId) => tx.deleteFrom('tracks').where('userId', '=', userId).execute();

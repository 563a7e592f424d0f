import lodash from 'lodash';
import { bulkQuery, preparedQuery } from '../../database/prepared.js';
import { rowsInTail } from './tails.js';

// Seven decimals of a degree are about a centimetre.
const E7 = 10_000_000;

export const toPointRow = (trackId, { lat, lng, accuracyM, speedMps, recordedAt }, retentionMs) => ({
  trackId,
  recordedAt,
  latE7: Math.round(lat * E7),
  lngE7: Math.round(lng * E7),
  accuracyM: accuracyM && Math.ceil(accuracyM),
  speedCmps: speedMps ? Math.round(speedMps * 100) : null,
  afterHidden: null,
  expiresAt: recordedAt + retentionMs,
});

const insert = bulkQuery((db, rows) =>
  db
    .insertInto('points')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing()),
);

/** Skips repeats, and returns how many rows were new. */
export const insertPoints = async (tx, rows) => (await insert(tx, rows)).count;

const selectTail = preparedQuery((db, { trackId }) =>
  db.selectFrom('tracks').select(['id', 'tail']).where('id', '=', trackId),
);

const readTail = async (db, trackId) => (await selectTail(db, { trackId })).flatMap(rowsInTail);

/** Moves a track's tail to the table. Whatever changes or deletes points does this first. */
export async function flushTail(tx, trackId) {
  const rows = await readTail(tx, trackId);
  if (rows.length === 0) return;
  await insertPoints(tx, rows);
  await tx.updateTable('tracks').set({ tail: '' }).where('id', '=', trackId).execute();
}

export async function listPoints(db, trackId, { from, to, now, limit }) {
  // The tail first: a point that moves meanwhile is then read twice, rather than missed.
  const newest = (await readTail(db, trackId)).filter(
    ({ recordedAt, expiresAt }) => recordedAt >= from && recordedAt <= to && expiresAt > now,
  );
  const older = await db
    .selectFrom('points')
    .select(['latE7', 'lngE7', 'accuracyM', 'speedCmps', 'afterHidden', 'recordedAt'])
    .where('trackId', '=', trackId)
    .where('recordedAt', '>=', from)
    .where('recordedAt', '<=', to)
    .where('expiresAt', '>', now)
    .orderBy('recordedAt')
    .limit(limit)
    .execute();
  const merged = [...older, ...newest].sort((a, b) => a.recordedAt - b.recordedAt);
  const rows = lodash.sortedUniqBy(merged, 'recordedAt').slice(0, limit);
  return rows.map(({ latE7, lngE7, accuracyM, speedCmps, afterHidden, recordedAt }) => ({
    lat: latE7 / E7,
    lng: lngE7 / E7,
    accuracyM,
    speedMps: speedCmps && speedCmps / 100,
    afterHidden: Boolean(afterHidden),
    recordedAt,
  }));
}

/** Deletes up to `limit` of a track's points recorded by `time`, and returns how many went. */
export async function deletePointsUntil(tx, trackId, time, limit) {
  if (limit === 0) return 0;
  await flushTail(tx, trackId);
  const lastOfBatch = tx
    .selectFrom('points')
    .select('recordedAt')
    .where('trackId', '=', trackId)
    .where('recordedAt', '<=', time)
    .orderBy('recordedAt')
    .offset(limit - 1)
    .limit(1);
  const { numDeletedRows } = await tx
    .deleteFrom('points')
    .where('trackId', '=', trackId)
    .where('recordedAt', '<=', ({ fn, val }) => fn.coalesce(lastOfBatch, val(time)))
    .executeTakeFirst();
  return Number(numDeletedRows);
}

import { bulkQuery } from '../../database/prepared.js';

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

export async function listPoints(db, trackId, { from, to, now, limit }) {
  const rows = await db
    .selectFrom('points')
    .select(['latE7', 'lngE7', 'accuracyM', 'speedCmps', 'afterHidden', 'recordedAt'])
    .where('trackId', '=', trackId)
    .where('recordedAt', '>=', from)
    .where('recordedAt', '<=', to)
    .where('expiresAt', '>', now)
    .orderBy('recordedAt')
    .limit(limit)
    .execute();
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
  const oldest = tx
    .selectFrom('points')
    .select('recordedAt')
    .where('trackId', '=', trackId)
    .where('recordedAt', '<=', time)
    .orderBy('recordedAt')
    .limit(limit);
  const { numDeletedRows } = await tx
    .deleteFrom('points')
    .where('trackId', '=', trackId)
    .where('recordedAt', 'in', oldest)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

import { mendClockJump } from '@family/rules/capture';
import { DAY } from '@family/rules/durations';
import { LIMITS } from '@family/rules/limits';
import chunk from 'lodash/chunk';
import round from 'lodash/round';
import { readClock } from '../clock';
import { loadOperations, removeOperations } from '../operations';
import { discardOperation, getOperations, saveOperation } from '../queue';

// The buffer is the queue's operations of this kind, each one upload: `{rows, clock}`, with the clock that stamped them.
export const POINTS = 'sharing.points';

// 60,000 points, a day at 125 km/h, in 2.5 of the 6 MB that AsyncStorage has on Android.
const MOST_BATCHES = 120;

const toRow = ({ recordedAt, lat, lng, accuracyM, batteryPct }) => [
  recordedAt,
  round(lat, 5),
  round(lng, 5),
  accuracyM && Math.ceil(accuracyM),
  batteryPct,
];

export const toPoint = ([time, lat, lng, accuracyM, batteryPct]) => ({
  lat,
  lng,
  accuracyM,
  recordedAt: new Date(time).toISOString(),
  batteryPct: batteryPct ?? undefined,
});

/**
 * A batch is never changed, as it may be on its way: its successor is saved first and it is removed after. A kill or an
 * upload in between only repeats points, which the server ignores.
 */
async function replaceBatches(batches, rows, clock) {
  for (const part of chunk(rows, LIMITS.pointsPerUpload)) await saveOperation(POINTS, { rows: part, clock });
  await removeOperations(batches);
}

function dropExpired(now) {
  const batches = getOperations(POINTS);
  const isExpired = ({ payload }, index) => payload.rows.at(-1)[0] < now - DAY || index < batches.length - MOST_BATCHES;
  return removeOperations(batches.filter(isExpired));
}

export async function bufferPoints(points) {
  await loadOperations();
  await dropExpired(points.at(-1).recordedAt);
  const clock = readClock();
  const newest = getOperations(POINTS).at(-1);
  const { rows, clock: stampedBy } = newest?.payload ?? {};
  const hasRoom =
    newest?.status === 'pending' && rows.length < LIMITS.pointsPerUpload && stampedBy.offset === clock.offset;
  if (hasRoom) await replaceBatches([newest], [...rows, ...points.map(toRow)], stampedBy);
  else await replaceBatches([], points.map(toRow), clock);
}

/** Call on finding that the phone's clock has been set since `stampedBy`. */
export async function restampBuffer(stampedBy) {
  const clock = readClock();
  const batches = getOperations(POINTS);
  const rowsWhere = (isStale) =>
    batches.flatMap(({ payload }) => ((payload.clock.offset === stampedBy.offset) === isStale ? payload.rows : []));
  const stale = rowsWhere(true);
  const times = mendClockJump(
    stale.map(([time]) => time),
    { from: stampedBy.checkedAt, to: Date.now() + stampedBy.offset, correction: clock.offset - stampedBy.offset },
  );
  const mended = stale.map(([, ...rest], index) => [times[index], ...rest]);
  await replaceBatches(batches, [...mended, ...rowsWhere(false)], clock);
}

export const discardBuffer = () => Promise.all(getOperations(POINTS).map(({ id }) => discardOperation(id)));

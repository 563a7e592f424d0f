import { journeyStart } from '@family/rules/location/capture';
import { CLOCK_SLACK_MS, countExpired, mendTimes, runsBackwards } from '@family/rules/location/clockErrors';
import { LIMITS } from '@family/rules/limits';
import { iso } from '@family/rules/time/iso';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isClockSetBack, readClock, serverNow } from '../clock';
import { removeOperations } from '../operations';
import { discardOperation, getOperations, saveOperation } from '../queue';

// The buffer is the queue's operations of this kind, each one upload: `{rows, clock}`, with the clock that stamped them.
export const POINTS = 'sharing.points';

// 60,000 points, a day at 125 km/h, in 3 of the 6 MB that AsyncStorage has on Android.
const MOST_BATCHES = 120;

const toRow = ({ recordedAt, lat, lng, accuracyM, batteryPct, speedMps }) => [
  recordedAt,
  round(lat, 5),
  round(lng, 5),
  accuracyM && Math.ceil(accuracyM),
  batteryPct,
  ...(speedMps ? [round(speedMps, 1)] : []),
];

export const toPoint = ([time, lat, lng, accuracyM, batteryPct, speedMps]) => ({
  lat,
  lng,
  accuracyM,
  recordedAt: iso(time),
  batteryPct: batteryPct ?? undefined,
  speedMps,
});

const timeOf = ([time]) => time;
const rowsOf = (batches) => batches.flatMap(({ payload }) => payload.rows);

/** A fix may come late, from before the clock was last checked. That must not pass for a clock set back. */
function clockFor([first]) {
  const { offset, checkedAt } = readClock();
  return { offset, checkedAt: first && !isClockSetBack() ? Math.min(checkedAt, timeOf(first)) : checkedAt };
}

/**
 * A batch is never changed, as it may be on its way: its successor is saved first and it is removed after. A kill or an
 * upload in between only repeats points, which the server ignores.
 */
async function replaceBatches(batches, rows, clock = clockFor(rows)) {
  for (const part of chunk(rows, LIMITS.pointsPerUpload)) await saveOperation(POINTS, { rows: part, clock });
  await removeOperations(batches);
}

function dropExpired(now) {
  const batches = getOperations(POINTS);
  let expiredRows = countExpired([...rowsOf(batches).map(timeOf), now]);
  const isExpired = ({ payload }, index) =>
    (expiredRows -= payload.rows.length) >= 0 || index < batches.length - MOST_BATCHES;
  return removeOperations(batches.filter(isExpired));
}

export async function bufferPoints(points) {
  await dropExpired(points.at(-1).recordedAt);
  const newest = getOperations(POINTS).at(-1);
  const { rows, clock } = newest?.payload ?? {};
  const hasRoom =
    newest?.status === 'pending' && rows.length < LIMITS.pointsPerUpload && clock.offset === readClock().offset;
  if (hasRoom) await replaceBatches([newest], [...rows, ...points.map(toRow)], clock);
  else await replaceBatches([], points.map(toRow));
}

/** Whether the phone's clock was set while points waited. The clock must have just been checked. */
export function isBufferMistimed() {
  const batches = getOperations(POINTS);
  const clocks = batches.map(({ payload }) => payload.clock);
  return (
    clocks.some(({ offset }) => offset !== readClock().offset) ||
    runsBackwards([clocks[0]?.checkedAt, ...rowsOf(batches).map(timeOf), serverNow()])
  );
}

function mendedRows(batches) {
  const { offset, checkedAt } = batches[0].payload.clock;
  const rows = uniqBy(rowsOf(batches), timeOf);
  const change = { from: checkedAt, to: Date.now() + offset, correction: readClock().offset - offset };
  return mendTimes(rows.map(timeOf), change).map((time, index) => [time, ...rows[index].slice(1)]);
}

export function restampBuffer() {
  const batches = getOperations(POINTS);
  const rows = Object.values(groupBy(batches, 'payload.clock.offset')).flatMap(mendedRows);
  const possible = rows.filter((row) => timeOf(row) <= serverNow() + CLOCK_SLACK_MS);
  return replaceBatches(batches, sortBy(possible, timeOf));
}

/** When the journey began that waits to be sent, or null if the buffer holds none. */
export const unsentJourneyStart = () =>
  journeyStart(rowsOf(getOperations(POINTS)).map((row) => ({ ...toPoint(row), recordedAt: timeOf(row) })));

export const discardBuffer = () => Promise.all(getOperations(POINTS).map(({ id }) => discardOperation(id)));

import { DAY } from '../time/durations.js';
import { ZONED_INSTANT } from '../fields.js';
import { isFromTheFuture } from '../stamps.js';
import { isOnGlobe } from './geo.js';

export const POINT_MAX_AGE_MS = DAY;
const WORST_ACCURACY_M = 20_000_000;
const FASTEST_MPS = 1000;
const LONGEST_INSTANT = 64;

const timeOf = (given) =>
  typeof given?.recordedAt === 'string' &&
  given.recordedAt.length <= LONGEST_INSTANT &&
  ZONED_INSTANT.test(given.recordedAt)
    ? Date.parse(given.recordedAt)
    : NaN;

function readPoint(given, now) {
  const recordedAt = timeOf(given);
  const isTimely = recordedAt >= now - POINT_MAX_AGE_MS && !isFromTheFuture(recordedAt, now);
  if (!isTimely || !isOnGlobe(given)) return null;
  const { lat, lng, accuracyM, batteryPct, speedMps } = given;
  // Receivers without a fix report exactly 0,0.
  if (lat === 0 && lng === 0) return null;
  return {
    lat,
    lng,
    accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? Math.min(accuracyM, WORST_ACCURACY_M) : null,
    recordedAt,
    batteryPct: Number.isFinite(batteryPct) && batteryPct >= 0 && batteryPct <= 100 ? Math.round(batteryPct) : null,
    // With no speed to give, Android says 0 and iOS says -1.
    speedMps: Number.isFinite(speedMps) && speedMps > 0 ? Math.min(speedMps, FASTEST_MPS) : null,
  };
}

/** The sound points of an upload, oldest first and one for each instant. A bad point costs only itself. */
export function readPoints(given, now) {
  return given
    .map((point) => readPoint(point, now))
    .filter(Boolean)
    .sort((a, b) => a.recordedAt - b.recordedAt)
    .filter((point, index, sorted) => index === 0 || point.recordedAt !== sorted[index - 1].recordedAt);
}

/** The newest time among an upload's points, those that `readPoints` drops included. */
export const newestTimeOf = (given) => Math.max(0, ...given.map(timeOf).filter(Number.isFinite));

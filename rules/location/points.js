import { DAY, MINUTE } from '../time/durations.js';
import { ZONED_INSTANT } from '../fields.js';
import { isOnGlobe } from './geo.js';

export const POINT_MAX_AGE_MS = DAY;
const MAX_AHEAD_MS = 5 * MINUTE;
const WORST_ACCURACY_M = 20_000_000;

function readPoint(given, now) {
  if (typeof given?.recordedAt !== 'string' || !ZONED_INSTANT.test(given.recordedAt)) return null;
  const { lat, lng, accuracyM, batteryPct } = given;
  const recordedAt = Date.parse(given.recordedAt);
  const isTimely = recordedAt >= now - POINT_MAX_AGE_MS && recordedAt <= now + MAX_AHEAD_MS;
  // Receivers without a fix report exactly 0,0.
  if (!isTimely || !isOnGlobe(given) || (lat === 0 && lng === 0)) return null;
  return {
    lat,
    lng,
    accuracyM: Number.isFinite(accuracyM) && accuracyM > 0 ? Math.min(accuracyM, WORST_ACCURACY_M) : null,
    recordedAt,
    batteryPct: Number.isFinite(batteryPct) && batteryPct >= 0 && batteryPct <= 100 ? Math.round(batteryPct) : null,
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

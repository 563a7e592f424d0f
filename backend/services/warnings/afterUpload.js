import { isStale } from '@family/rules/location/position';
import { currentSpot } from '@family/rules/location/track';
import { MINUTE } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { LOW_BATTERY_PCT, RECHARGED_PCT } from '@family/rules/warnings/battery';
import { FIX_ASKED_BEFORE_MS, SILENT_AFTER_MS, lastTravelAt, wasTravelling } from '@family/rules/warnings/silence';
import { listWarningsAbout } from '../../models/warnings/warnings.js';
import { setTimer } from '../timers/timers.js';
import { closeWarning, openWarning } from './warnings.js';

const isLow = ({ batteryPct }) => (batteryPct ?? Infinity) <= LOW_BATTERY_PCT;

async function checkBattery(transaction, { userId, track, points, spots }, warning) {
  const charged = warning && points.findLast(({ batteryPct }) => batteryPct >= RECHARGED_PCT);
  if (charged) await closeWarning(transaction, warning, { type: 'charged', batteryPct: charged.batteryPct });
  if (warning && !charged) return;

  const newest = points.at(-1);
  // The rest of a backlog may well show it charged again.
  if (!isLow(newest) || isStale(newest, transaction.now)) return;
  await openWarning(transaction, {
    key: [userId, newest.recordedAt].join(),
    data: {
      kind: 'battery',
      type: currentSpot(track, spots) ? 'lowAtSpot' : 'low',
      userId,
      batteryPct: newest.batteryPct,
    },
  });
}

/** A timer that is already set looks again when it runs, so a journey sets one only every half hour. */
async function watchForSilence(transaction, { userId, before, track, points }) {
  const { now } = transaction;
  const travelledAt = lastTravelAt(before.marker, points) ?? before.warnings?.travelledAt;
  // The track is written with every upload, so it keeps only what a check would need.
  const heardAt = Math.abs(now - track.newestAt) > MINUTE ? now : undefined;
  if (!wasTravelling(track.newestAt, travelledAt)) return heardAt && { heardAt };

  let checkAt = before.warnings?.checkAt;
  if (!(checkAt > now && checkAt <= now + SILENT_AFTER_MS)) {
    checkAt = now + SILENT_AFTER_MS - FIX_ASKED_BEFORE_MS;
    await setTimer(transaction, { kind: 'silence', key: userId, userId, dueAt: checkAt });
  }
  return { heardAt, travelledAt, checkAt };
}

/**
 * Runs on the upload thread for each upload with new `points`, between the track `before` and after it, and as a rule
 * needs no SQL. Returns what to keep as the track's `warnings`.
 */
export async function afterUpload(transaction, upload) {
  const { tx, now } = transaction;
  const { userId, hasWarnings } = upload;
  // One that was opened earlier in this batch is not in `hasWarnings` yet.
  const mayBeWarned = hasWarnings || isLow(upload.points.at(-1));
  const open = mayBeWarned ? await listWarningsAbout(tx, userId, now) : [];
  const ofKind = (wanted) => open.filter(({ kind }) => kind === wanted);

  for (const warning of ofKind('silence')) await closeWarning(transaction, warning, { type: 'back', at: iso(now) });
  // These points are not written yet, so a timer looks at them.
  if (ofKind('late').length > 0) await setTimer(transaction, { kind: 'lateReview', key: userId, userId, dueAt: now });
  await checkBattery(transaction, upload, ofKind('battery')[0]);
  return watchForSilence(transaction, upload);
}

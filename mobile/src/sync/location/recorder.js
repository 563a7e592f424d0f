import { filterFixes } from '@family/rules/location/capture';
import { correctFixTime } from '@family/rules/location/clockErrors';
import { readBatteryPct } from '../../device/battery';
import { takeFix } from '../../device/location';
import { logFailure } from '../../utils/logFailure';
import { noteClockRunning, readClock, serverNow } from '../clock';
import { loadOperations } from '../operations';
import { nudgeQueue } from '../queue';
import { bufferPoints } from './buffer';
import { changeCaptureState } from './captureState';
import { isSharingHere } from './choice';
import { readSpotCircles } from './fences';

/** Passes the device's fixes through the capture rule, and resolves once the points that it keeps are on disk. */
export async function recordFixes(fixes, options) {
  noteClockRunning();
  const timed = fixes.map(({ stamp, ...place }) => ({
    ...place,
    recordedAt: correctFixTime(stamp, Date.now(), readClock().offset),
  }));
  await changeCaptureState(async (before) => {
    // Another tab may have just changed the switch or the buffer.
    await loadOperations();
    if (!isSharingHere()) return;
    const { points, state } = filterFixes(before, timed, serverNow(), { ...options, spots: await readSpotCircles() });
    if (points.length > 0) {
      const batteryPct = await readBatteryPct().catch(logFailure('read the battery'));
      await bufferPoints(points.map((point) => ({ ...point, batteryPct })));
    }
    return state;
  });
}

const MOST_UNSAVED = 5000;

// The system hands over each fix once, so those that could not reach the disk wait here for the next run.
let unsaved = [];

export const forgetUnsavedFixes = () => void (unsaved = []);

/** Records a background task's fixes once the app has `started`, or holds them if either fails. */
export async function recordOrHold(fixes, started) {
  const batch = [...unsaved.splice(0), ...fixes];
  try {
    await started;
    await recordFixes(batch);
  } catch (error) {
    unsaved = [...batch, ...unsaved].slice(-MOST_UNSAVED);
    logFailure('save fixes')(error);
  }
}

let taking;

/** Takes a sharp fix and sends it, however near the last point. Callers that arrive meanwhile share it. Never rejects. */
export async function sendFreshFix() {
  if (!isSharingHere()) return;
  taking ??= takeFix().finally(() => (taking = undefined));
  await taking.then((fix) => recordFixes([fix], { keepAll: true })).catch(logFailure('take a fix'));
  await nudgeQueue();
}

import { DAY, HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { iso } from '@family/rules/time/iso';
import { onForeground } from '../../device/appState';
import { stopAll } from '../../utils/listeners';
import { logFailure } from '../../utils/logFailure';
import { localTime } from '../../utils/time';
import { serverNow } from '../clock';
import { getSharingChoice, isSharingHere, onSharingChange } from './choice';
import { flipSwitch } from './sharingSwitch';

const MORNING_HOUR = 7;
// The server ignores a return that comes early, and our idea of its time may be this far out.
const CLOCK_MARGIN_MS = 3 * SECOND;

function nextMorning(now) {
  const today = localTime(now).startOf('day').set({ hour: MORNING_HOUR });
  const morning = today.toMillis() > now ? today : today.plus({ days: 1 });
  // A pause lasts a day at most, and the night on which the clocks go back is longer.
  return Math.min(morning.toMillis(), now + DAY);
}

/** When each length of pause that is on offer would end. */
export const pauseEnds = (now) => ({ hour: now + HOUR, morning: nextMorning(now) });

export const pauseSharing = (until) =>
  flipSwitch({ shareLocation: false, hiddenUntil: iso(until), resumesHere: isSharingHere() });

const timeLeft = () => (getSharingChoice().resumesAt ?? Infinity) + CLOCK_MARGIN_MS - serverNow();

let triedAt = 0;

/** The server takes this as a return, not a new "on": it changes nothing if the member has switched off meanwhile. */
export async function resumeIfDue() {
  if (timeLeft() > 0 || Math.abs(Date.now() - triedAt) < MINUTE) return;
  triedAt = Date.now();
  await flipSwitch({ shareLocation: true, resume: true });
}

/** Ends a pause on time, until the returned function is called. */
export function resumeOnTime() {
  let timer;
  function look() {
    clearTimeout(timer);
    const left = timeLeft();
    // A timer stands still while the device sleeps, so none is left to run for long.
    if (left < Infinity) timer = setTimeout(look, left > 0 ? Math.min(left, MINUTE) : MINUTE);
    resumeIfDue().catch(logFailure('resume sharing'));
  }
  look();
  return stopAll([() => clearTimeout(timer), onSharingChange(look), onForeground(look)]);
}

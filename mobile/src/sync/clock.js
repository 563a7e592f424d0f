import { isServerBehind } from '@family/rules/location/clockErrors';
import { HOUR, MINUTE, SECOND } from '@family/rules/time/durations';
import { readStored, writeStored } from '../device/storage';
import { useConnection } from '../stores/connection';
import { createListeners } from '../utils/listeners';
import { logFailure } from '../utils/logFailure';

const KEY = 'clock';
// A steady offset gives a write the same time each time it is sent.
const TOLERANCE_MS = 2 * SECOND;
// Under the 5 minutes by which the server lets a point run ahead.
const TRUSTED_FOR_MS = 4 * MINUTE;
const CHECKED_EVERY_MS = HOUR;

let clock = { offset: 0, checkedAt: null };
// The last time, by the server's clock, up to which the phone's is known to have run without a leap.
let steadyAt = null;

const corrections = createListeners('a change of the clock');

/** Called whenever `serverNow` leaps, until the returned function is called. */
export const onClockChange = corrections.add;

function setClock(next) {
  const hasLeapt = next.offset !== clock.offset;
  clock = next;
  steadyAt = next.checkedAt;
  if (hasLeapt) corrections.notify();
}

/** The server's time in epoch milliseconds, however wrong the phone's clock is. */
export const serverNow = () => Date.now() + clock.offset;

/** `offset` turns the phone's time into the server's; `checkedAt` is the server's time when that was last confirmed. */
export const readClock = () => clock;

export const isClockSetBack = () => serverNow() < clock.checkedAt - TOLERANCE_MS;

const isSteadySince = (time) => serverNow() >= time - TOLERANCE_MS && serverNow() < time + TRUSTED_FOR_MS;

/** False after a silence, and when either clock has been set since the last reply. */
export const isClockTrusted = () =>
  isSteadySince(steadyAt) &&
  serverNow() < clock.checkedAt + CHECKED_EVERY_MS &&
  !useConnection.getState().isServerClockBehind;

/** Called with each fix. A leap would show as a gap between two calls, so without one the server need not be asked. */
export function noteClockRunning() {
  if (isClockTrusted()) steadyAt = serverNow();
}

export async function restoreClock() {
  const stored = await readStored(KEY);
  if (stored && clock.checkedAt === null) setClock(stored);
}

/** The server stamped its reply at some moment between `sentAt` and now, by the phone's clock. */
export function noteServerTime(serverTime, sentAt) {
  const isServerClockBehind = isServerBehind(serverTime, Date.now(), clock);
  if (isServerClockBehind !== useConnection.getState().isServerClockBehind)
    useConnection.setState({ isServerClockBehind });
  if (isServerClockBehind) return;

  const [least, most] = [serverTime - Date.now(), serverTime - sentAt];
  const holds = clock.offset >= least - TOLERANCE_MS && clock.offset <= most + TOLERANCE_MS;
  const isWorthSaving = !holds || !isSteadySince(clock.checkedAt);
  setClock({ offset: holds ? clock.offset : least, checkedAt: serverTime });
  if (isWorthSaving) writeStored(KEY, clock).catch(logFailure("save the server's time"));
}
